import { format } from 'date-fns/format';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { fromDay } from '../../../domain/dates';
import { backed, card, headed, middle, tappable, together } from '../../flow/boxes';
import { drawing, NOTHING, space, type Flow, type MaybeFlow } from '../../flow/flow';
import { evenRows } from '../../flow/gallery';
import { beside, column, grid, narrowed, row } from '../../flow/stacks';
import { headline, paragraph } from '../../flow/text';
import { inset, WHITE, type Box, type Item } from '../../page';
import { rectangle } from '../../shapes';
import { stamp } from '../../themes/art';
import { swatchAt } from '../../themes/theme';
import { takeAll, takeFirst, type Content, type Person, type Shot } from '../content';
import { byline, dateLine, eyebrow, panelAbove, spread, title } from '../elements';
import { centred, restyled, type Kit, type Layout, type Sheet } from '../kit';
import { tagLine } from '../outcomes';
import { artIn, flourish, illustration, portrait, sprig } from '../pictures';
import { cake } from '../props';
import { withRemainder } from '../remainder';
import { panel, sectionColumn, sectionFlows } from '../sections';
import { snapshotRow } from '../snapshots';

function collage(plain: Kit): Flow {
  const kit = centred(plain);
  const [pictures, others] = takeAll(kit.sections, 'photos');
  const entries: (Shot | Flow)[] = pictures.flatMap((section) => section.shots);
  const rows = entries.length <= 3 ? Math.min(1, entries.length) : Math.ceil((entries.length + 1) / 4.4);
  const [blurb, rest] = takeFirst(others, 'text', rows > 2 ? 0 : 140);
  const isAmongPhotos = entries.length === 1 || rows > 1;
  const words = column(
    [
      isAmongPhotos && sprig(kit, kit.grow(22, 44)),
      title(kit, kit.grow(26, 54)),
      dateLine(kit),
      blurb && sectionColumn(kit, [blurb]),
    ],
    4,
  );
  const { paper, radius } = kit.theme;
  const heading = card(words, [12, 16], { fill: paper, stroke: kit.main.bright, strokeWidth: 2 }, radius);
  if (isAmongPhotos) {
    // The title goes in the middle of the first page.
    const across = Math.ceil((entries.length + 1) / rows);
    entries.splice((rows > 2 ? across : 0) + Math.floor((across - 1) / 2), 0, middle(heading));
  }
  return spread(kit, [
    !isAmongPhotos && narrowed(heading, 520),
    ...evenRows(entries, rows).map((line, index) =>
      snapshotRow(kit, line, kit.grow(84, rows > 1 ? 220 : 370), index * 5),
    ),
    panel(kit, sectionColumn(kit, rest), WHITE),
    flourish(kit),
  ]);
}

function project(kit: Kit): Flow {
  const [pictures, others] = takeAll(kit.sections, 'photos');
  const [question, rest] = takeFirst(others, 'text', 520);
  const white = restyled(kit, { colour: WHITE });
  const isDownSide = (width: number): boolean => width < kit.panel.width / 2;
  const foot = kit.panel.y + kit.panel.height;
  const tailArt = drawing(
    0,
    ({ y }) => stamp(kit.ornaments.corner(), kit.panel.x, foot, Math.min(1.15, (foot - y) / 135), 180),
    400,
  );
  const cover = column(
    [
      eyebrow(white, 'We are exploring'),
      title(white, kit.grow(28, 42), 4),
      byline(white),
      question && sectionColumn(white, [question]),
      (width) => (isDownSide(width) ? tailArt(width) : NOTHING),
    ],
    9,
  );
  // It runs down the whole side of the page or, when the lanes are stacked, right across the top.
  const spine = ({ x, y, width, height }: Box): Item[] => {
    const side = { ...inset(kit.panel, -2), width: x + width - kit.panel.x };
    return [rectangle(isDownSide(width) ? side : panelAbove(kit, y + height), { fill: kit.main.deep })];
  };
  const gallery = illustration(kit, pictures, kit.grow(300, 390));
  const notes = [...sectionFlows(kit, rest, { titles: { learning: 'What we found out' } }), tagLine(kit)];
  const lane = (flows: MaybeFlow[]): Flow => column(flows, 10, { loose: 14, middle: true });
  // Outcomes alone are too slight for a column of their own.
  const lanes = rest.some(({ role }) => role !== 'outcomes')
    ? [
        { flow: lane([gallery]), share: 1.5 },
        { flow: lane(notes), share: 1.15 },
      ]
    : [{ flow: lane([gallery, ...notes]), share: 1.9 }];
  return beside([{ flow: backed(cover, [6, 22, 10, 0], spine) }, ...lanes], 16, 1.1);
}

/** A year in which every birthday falls. */
const LEAP_YEAR = 2000;

function birthday(kit: Kit, child: Person, month: number, isAlone: boolean): Flow {
  const align = isAlone ? 'center' : 'left';
  const day = format(fromDay(`${LEAP_YEAR}-${child.birthday}`), 'do');
  const name = headline(
    `${child.firstName}, ${day}`,
    { ...kit.text.body, font: kit.theme.fonts.strong, align },
    kit.size * 1.3,
  );
  const size = isAlone ? kit.grow(40, 76) : kit.grow(24, 40);
  const face = portrait(kit, child, month, size);
  return together(isAlone ? column([face, name], 3) : row([{ flow: face, width: size }, middle(name)], 6));
}

function months(kit: Kit): Flow {
  const tiles = range(12).map((month) => {
    const number = String(month + 1).padStart(2, '0');
    const born = sortBy(
      kit.children.filter((child) => child.birthday?.startsWith(number)),
      'birthday',
    );
    const { soft, deep } = swatchAt(kit.theme, month);
    const name = format(new Date(LEAP_YEAR, month), 'MMMM');
    const names =
      born.length > 0
        ? column(
            born.map((child) => birthday(kit, child, month, born.length === 1)),
            4,
          )
        : drawing(kit.grow(44, 70), (box) => artIn(box, cake(kit.theme, month), 30));
    const body = row([middle(names), { flow: space(kit.grow(50, 96), 30), width: 0 }]);
    const heading = paragraph(name, {
      ...kit.text.heading,
      size: kit.grow(14, 18),
      colour: deep,
      align: 'center',
    });
    return together(card(headed(heading, body, 3), 8, { fill: soft }, kit.theme.radius));
  });
  return tappable('children', 'children', grid(tiles, 3, 9));
}

function birthdays({ sections }: Content): Sheet[] {
  const [note, rest] = takeFirst(sections, 'text', 200);
  const compose = (kit: Kit): Flow =>
    spread(kit, [
      title(centred(kit), kit.grow(34, 54), 1),
      months(kit),
      note && sectionColumn(centred(kit), [note]),
    ]);
  return withRemainder([{ frame: 'garland', largestText: 16, compose }], rest);
}

export const DISPLAYS = {
  'display-collage': { frame: 'pinboard', largestText: 18, compose: collage },
  'display-project': { frame: 'spine', largestText: 16, compose: project },
  'display-birthdays': birthdays,
} satisfies Record<string, Layout>;
