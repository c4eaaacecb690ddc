import zip from 'lodash/zip';

import { backed, card, decorated, middle, together } from '../../flow/boxes';
import { drawing, type Flow } from '../../flow/flow';
import { column, row } from '../../flow/stacks';
import { chips, headline, paragraph, textWidth } from '../../flow/text';
import { WHITE, type Box, type Item } from '../../page';
import { centreOf, circle, rule, tilted } from '../../shapes';
import { filled, oval, stamp, star } from '../../themes/art';
import { swatchAt } from '../../themes/theme';
import { itemsOf, takeAll, type Section } from '../content';
import { panelAbove, ribbon, spread, title } from '../elements';
import { centred, type Kit, type Sheet } from '../kit';
import { polkaDots } from '../patterns';
import { artIn, flourish, lineUp, sprig } from '../pictures';
import { clock, cloud, handprint, rainbow } from '../props';
import { sectionFlows } from '../sections';
import { stepCards } from '../stepCards';

function isSparse(kit: Kit): boolean {
  return kit.sections.flatMap(itemsOf).length < 5;
}

function notice(plain: Kit): Flow {
  const kit = centred(plain);
  const strong = {
    ...kit.text.body,
    font: kit.theme.fonts.strong,
    size: Math.max(11, kit.size * 0.85),
    colour: kit.main.deep,
  };
  const draw = {
    heading: ({ text }: Section) =>
      together(ribbon(text, { ...kit.text.heading, size: kit.size * 1.05 }, kit.second)),
    list: (section: Section) =>
      chips(itemsOf(section), strong, { fill: WHITE, stroke: kit.main.bright, strokeWidth: 2 }),
  };
  return spread(kit, [
    title(kit, kit.grow(44, 92), kit.title.length > 12 ? 2.4 : 1),
    flourish(kit),
    ...sectionFlows(kit, kit.sections, { draw }),
  ]);
}

function welcome(plain: Kit): Flow {
  const kit = centred(plain);
  const emblem = drawing(kit.grow(56, 96), (box) => artIn(box, kit.ornaments.emblem, 50), 70);
  const doorway = column(
    [
      emblem,
      title(kit, kit.grow(44, 70)),
      headline(kit.serviceName, { ...kit.text.label, size: kit.grow(13, 19) }, 48),
    ],
    6,
    { middle: true, loose: 16 },
  );
  const sky = (room: Box): Item[] => {
    const arch = { ...room, height: room.height - 16 };
    const puff = cloud(kit.theme.line);
    return [
      ...polkaDots(panelAbove(kit, arch.y + arch.height), kit.theme.swatches[3].bright),
      ...rainbow(arch, kit.theme, 16),
      ...[26, arch.width - 26].flatMap((x) => stamp(puff, arch.x + x, room.y + room.height, 0.85)),
    ];
  };
  return spread(kit, [
    together(backed(doorway, [84, 84, 28], sky)),
    ...sectionFlows(kit, kit.sections, { open: true }),
    kit.children.length > 0 ? lineUp(kit, kit.grow(52, 104)) : sprig(kit, 48),
  ]);
}

const CLOCK_TIME = String.raw`\d{1,2}(?:[:.]\d\d)?(?: ?[ap]\.?m\b\.?)?`;
const STARTS_WITH_TIME = new RegExp(
  String.raw`^(${CLOCK_TIME}(?: ?(?:-|–|to) ?${CLOCK_TIME})?)[ :,–-]+(\D.*)$`,
  'i',
);

/** Splits "9.30am - Morning tea" into its time and the rest. A bare number, as in "3 stories", is no time. */
function readTime(item: string): { time: string; words: string } {
  const [, time = '', words = ''] = STARTS_WITH_TIME.exec(item) ?? [];
  return /\D/.test(time) ? { time, words } : { time: '', words: item };
}

function timeline(kit: Kit, section: Section): Flow {
  const entries = itemsOf(section).map(readTime);
  const dial = kit.size * 2.7;
  const timeStyle = { ...kit.text.heading, size: kit.size };
  const timeWidth = Math.min(150, Math.max(...entries.map(({ time }) => textWidth(time, timeStyle) + 1)));
  const stops = entries.map(({ time, words }, index) => {
    const swatch = swatchAt(kit.theme, index);
    const [, hours, minutes = 0] = /^(\d+)(?:[:.](\d\d))?/.exec(time) ?? [];
    const art = time ? clock(Number(hours), Number(minutes), swatch) : filled(star(17), swatch.bright);
    const when = time !== '' && {
      flow: middle(paragraph(time, { ...timeStyle, colour: swatch.deep })),
      width: timeWidth,
    };
    const what = row([when, middle(paragraph(words, { ...kit.text.body, spacing: 1.2 }))], kit.size * 0.8);
    const face = middle(drawing(dial, (box) => artIn(box, art, 20)));
    return together(
      row([{ flow: face, width: dial }, card(what, [4, 16], { fill: swatch.soft }, kit.theme.radius)], 12),
    );
  });
  return backed(column(stops, kit.size * 0.45, { loose: 14 }), 0, ({ x, y, height }) => [
    rule(x + dial / 2, y + dial / 2, 0, height - dial, { stroke: kit.theme.line, strokeWidth: 2 }),
  ]);
}

function routine(kit: Kit): Flow {
  const draw = (section: Section): Flow => timeline(kit, section);
  return spread(kit, [
    title(centred(kit), kit.grow(40, 66), 1.4),
    ...sectionFlows(centred(kit), kit.sections, { draw: { list: draw, steps: draw } }),
    isSparse(kit) && flourish(kit),
  ]);
}

function pictureSteps(plain: Kit): Flow {
  const kit = centred(plain);
  const [stepped, rest] = takeAll(kit.sections, 'steps', 'list', 'photos');
  const words = stepped.flatMap((section) =>
    section.text ? itemsOf(section).map((text) => ({ part: section.id, text })) : [],
  );
  const steps = zip(
    stepped.flatMap((section) => section.shots),
    words,
  ).map(([shot, each]) => ({ shot, words: each }));
  return spread(kit, [
    title(kit, kit.grow(36, 60), 1.6),
    stepCards(kit, steps),
    ...sectionFlows(kit, rest),
    isSparse(kit) && flourish(kit),
  ]);
}

function promises(kit: Kit, section: Section): Flow {
  const strips = itemsOf(section).map((item, index) => {
    const { soft, bright, deep } = swatchAt(kit.theme, index);
    const size = kit.size * 2.5;
    const mark = middle(
      drawing(size, (box) => artIn(box, [...filled(oval(0, 0, 15), bright), ...handprint(WHITE)], 15)),
    );
    const words = middle(paragraph(item, { ...kit.text.hand, colour: deep, spacing: 1.1, balanced: true }));
    const strip = card(
      row([{ flow: mark, width: size }, words], 12),
      [kit.size * 0.35, 16, kit.size * 0.35, kit.size * 0.4],
      { fill: soft },
      kit.size * 1.6,
    );
    return together(decorated(strip, [3, 8], (box, items) => tilted(items, box, index % 2 ? 0.8 : -0.8)));
  });
  return column(strips, kit.size * 0.45, { loose: 12 });
}

function agreements(kit: Kit): Flow {
  const middled = centred(kit);
  const draw = (section: Section): Flow => promises(kit, section);
  const thumbprint = (_child: unknown, index: number, size: number): Flow =>
    drawing(size, (box) => [
      circle(...centreOf(box), size / 2 - 1, {
        fill: WHITE,
        stroke: swatchAt(kit.theme, index).bright,
        strokeWidth: 1.5,
        dash: '4 4',
      }),
    ]);
  const marks = column(
    [
      paragraph('We all agree, and here are our marks', middled.text.label),
      lineUp(kit, kit.grow(46, 58), thumbprint),
    ],
    8,
  );
  return spread(kit, [
    title(middled, kit.grow(40, 62), 1.6),
    ...sectionFlows(middled, kit.sections, { draw: { list: draw, steps: draw } }),
    isSparse(kit) && flourish(kit),
    kit.children.length > 0 && together(marks),
  ]);
}

export const POSTERS = {
  'poster-notice': { frame: 'sunburst', largestText: 26, compose: notice },
  'poster-welcome': { frame: 'quiet', largestText: 23, compose: welcome },
  'poster-routine': { frame: 'garland', largestText: 26, compose: routine },
  'poster-steps': { frame: 'awning', largestText: 26, compose: pictureSteps },
  'poster-agreements': { frame: 'garland', largestText: 24, compose: agreements },
} satisfies Record<string, Sheet>;
