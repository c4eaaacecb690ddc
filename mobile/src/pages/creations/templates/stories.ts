import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { joinWords } from '../../../domain/text';
import { backed, card, leading, middle, padded, tappable, together } from '../../flow/boxes';
import { drawing, type Flow } from '../../flow/flow';
import { frameAspect } from '../../flow/gallery';
import { beside, column, narrowed, row } from '../../flow/stacks';
import { paragraph } from '../../flow/text';
import { inset, WHITE, type Box, type Item } from '../../page';
import { rule } from '../../shapes';
import { swatchAt } from '../../themes/theme';
import { takeFirst, takeShot, type Person, type Section, type Shot } from '../content';
import { badge, byline, cornerTitle, dateLine, spread, title, titleBlock } from '../elements';
import { centred, restyled, type Kit, type Sheet } from '../kit';
import {
  captioned,
  flourish,
  lineUp,
  photos,
  pictureIn,
  portrait,
  ROUND,
  snapshotRow,
  shapedFrame,
  sprig,
} from '../pictures';
import { airmail, postage } from '../props';
import { sectionColumn, sectionFlows, speech, tagLine } from '../sections';
import { stepCards } from '../stepCards';

function classic(kit: Kit): Flow {
  return spread(kit, [
    cornerTitle(kit, 'Learning story'),
    ...sectionFlows(kit, kit.sections, { titles: { text: 'What happened' } }),
    tagLine(kit),
    flourish(kit),
  ]);
}

function letter(kit: Kit): Flow {
  const { children, theme, educatorName } = kit;
  const hand = { ...kit.text.hand, size: kit.size * 1.25, spacing: 1.42, ruled: theme.line };
  const written = { ...kit, text: { ...kit.text, body: hand, hand } };
  const flourished = { ...kit.text.hand, size: kit.size * 1.8, colour: kit.second.deep };
  const stampArt = (box: Box): Item[] => [
    ...postage(box, theme),
    ...pictureIn(kit, inset(box, 7), children.length === 1 ? children[0]?.picture : undefined, 0),
  ];
  const heading = middle(column([dateLine(kit), title(kit, kit.grow(26, 40))], 4));
  const opening = kit.sections.find((section) => section.role === 'text')?.text ?? '';
  const greeting = `Dear ${joinWords(children.map((child) => child.firstName))},`;
  const snapshots = ({ shots }: Section): Flow =>
    column(
      chunk(shots, shots.length === 4 ? 2 : 3).map((some, index) =>
        snapshotRow(kit, some, kit.grow(90, shots.length > 1 ? 230 : 290), index * 3),
      ),
      10,
    );
  const page = spread(kit, [
    leading(row([heading, { flow: drawing(92, stampArt), width: 78 }], 42)),
    children.length > 0 &&
      !/^(dear|hi|hello)\b/i.test(opening) &&
      leading(tappable('children', 'children', paragraph(greeting, flourished))),
    ...sectionFlows(written, kit.sections, {
      open: true,
      titles: { learning: 'What you are learning' },
      draw: { photos: snapshots },
    }),
    educatorName !== '' && paragraph(`From ${educatorName}`, { ...flourished, align: 'right' }),
    tagLine(kit),
    flourish(kit),
  ]);
  return backed(page, [26, 26], (box) => airmail(box, theme));
}

function moment(plain: Kit): Flow {
  const kit = centred(plain);
  const [shot, rest] = takeShot(kit.sections);
  const aspect = shot ? frameAspect(shot) : 0.9;
  const { radius } = kit.theme;
  const hero = shapedFrame(aspect, kit.grow(220, 500), (box) =>
    pictureIn(kit, box, shot, aspect < 1 ? ROUND : radius, radius),
  );
  const isBrief = rest.every((section) => section.text.length < 420);
  return spread(kit, [
    captioned(kit, shot, hero),
    leading(column([sprig(kit, kit.grow(30, 44)), title(kit), byline(kit)], 5)),
    ...sectionFlows(
      isBrief ? kit : plain,
      sortBy(rest, ({ role }) => role === 'photos'),
      { open: true, photoHeight: kit.grow(90, 220) },
    ).map((flow) => padded(flow, [0, 16])),
    tagLine(kit),
  ]);
}

/** Photos on alternate sides of a dotted path, each facing its caption. */
function path(kit: Kit, shots: Shot[], firstIndex: number): Flow {
  const height = kit.grow(124, 220);
  // Neighbouring photos are on opposite sides, so they can overlap in height and each be larger.
  const overlap = kit.grow(30, 10);
  const stops = shots.map((shot, offset) => {
    const index = firstIndex + offset;
    const swatch = swatchAt(kit.theme, index);
    const style = { ...kit.text.hand, size: kit.size * 1.5, colour: swatch.deep, balanced: true };
    const words = paragraph(shot.caption ?? '', { ...style, align: index % 2 ? 'right' : 'left' });
    const cells = [
      shapedFrame(frameAspect(shot), frameAspect(shot) < 1 ? height * 1.45 : height, (box) =>
        pictureIn(kit, box, shot),
      ),
      { flow: middle(drawing(30, (box) => badge(kit, box, index + 1, swatch))), width: 30 },
      padded(middle(words), [overlap + 4, 0]),
    ];
    return together(row(index % 2 ? cells.reverse() : cells, 14));
  });
  return backed(
    narrowed(column(stops, -overlap), kit.grow(440, 600)),
    0,
    ({ x, y, width, height: length }) => [
      rule(x + width / 2, y, 0, length, { stroke: kit.main.bright, strokeWidth: 2.5, dash: '0.1 7' }),
    ],
  );
}

function sequence(kit: Kit): Flow {
  const all = kit.sections.flatMap((section) => section.shots);
  const isNarrated = all.filter((shot) => shot.caption).length * 2 >= all.length;
  const numbered = ({ shots }: Section): Flow => {
    const first = all.findIndex((shot) => shots.includes(shot));
    if (all.length === 1) return photos(kit, shots, kit.grow(170, 360));
    return isNarrated
      ? path(kit, shots, first)
      : stepCards(
          kit,
          shots.map((shot) => ({ shot })),
          first,
        );
  };
  return spread(kit, [
    cornerTitle(kit, 'A story in pictures'),
    ...sectionFlows(kit, kit.sections, { draw: { photos: numbered } }),
    tagLine(kit),
    flourish(kit),
  ]);
}

function group(kit: Kit): Flow {
  const middled = centred(kit);
  const hasCard = (child: Person): boolean =>
    kit.sections.some((section) => section.role === 'child' && section.child === child);
  const showsFaces = kit.children.length > 1 && !kit.children.every(hasCard);
  return spread(kit, [
    column([title(middled), showsFaces ? dateLine(middled) : byline(middled)], 3),
    showsFaces && lineUp(kit, kit.grow(40, 66)),
    ...sectionFlows(kit, kit.sections),
    tagLine(middled),
    flourish(kit),
  ]);
}

function inMyWords(kit: Kit): Flow {
  const [pictures, others] = takeFirst(kit.sections, 'photos');
  // A heading just before the child's words is the question that they answer.
  const [interview, rest] = partition(
    others,
    (section) =>
      (section.role === 'heading' ? others[others.indexOf(section) + 1] : section)?.role === 'voice',
  );
  const [author] = kit.children;
  const size = kit.grow(76, 110);
  const masthead = row(
    [
      middle(titleBlock(restyled(kit, { colour: WHITE }), 'In my words')),
      author && kit.children.length === 1 && { flow: middle(portrait(kit, author, 1, size)), width: size },
    ],
    14,
  );
  const look = {
    titles: { next: 'My next challenge' },
    draw: {
      voice: (section: Section) => speech(kit, section, swatchAt(kit.theme, others.indexOf(section) + 1)),
    },
  };
  const picture = pictures
    ? sectionColumn(kit, [pictures], { photoHeight: kit.grow(200, 370) })
    : shapedFrame(1, kit.grow(110, 330), (box) => pictureIn(kit, box));
  const isWide = pictures?.shots.every((shot) => frameAspect(shot) > 1);
  const talk = column(sectionFlows(kit, interview, look), kit.size * 0.8, { loose: 14, middle: true });
  return spread(kit, [
    leading(card(masthead, [18, 22], { fill: kit.main.deep }, kit.theme.radius)),
    beside([{ flow: middle(picture), share: isWide ? 1.6 : 1 }, { flow: talk }], 16),
    ...sectionFlows(kit, rest, look),
    tagLine(kit),
  ]);
}

export const STORIES = {
  'story-classic': { frame: 'corner', largestText: 18, compose: classic },
  'story-letter': { frame: 'quiet', largestText: 18, compose: letter },
  'story-moment': { frame: 'quiet', largestText: 17, compose: moment },
  'story-sequence': { frame: 'corner', largestText: 18, compose: sequence },
  'story-group': { frame: 'garland', largestText: 16, compose: group },
  'story-in-my-words': { frame: 'quiet', largestText: 16, compose: inMyWords },
} satisfies Record<string, Sheet>;
