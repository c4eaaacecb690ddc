import { format } from 'date-fns/format';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { fromDay } from '../../../domain/dates';
import { card, headed, middle, tappable, together } from '../../flow/boxes';
import { drawing, space, type Flow } from '../../flow/flow';
import { beside, column, grid, row } from '../../flow/stacks';
import { headline, paragraph } from '../../flow/text';
import { inset, WHITE } from '../../page';
import { squareIn } from '../../shapes';
import { swatchAt } from '../../themes/theme';
import { takeAll, takeFirst, type Content, type Person, type Shot } from '../content';
import { byline, dateLine, eyebrow, spread, title } from '../elements';
import { centred, restyled, type Kit, type Layout, type Sheet } from '../kit';
import { artIn, flourish, pictureIn, portrait, ROUND, snapshotRow, sprig } from '../pictures';
import { cake } from '../props';
import { withRemainder } from '../remainder';
import { panel, sectionColumn, sectionFlows, tagLine } from '../sections';

function collage(plain: Kit): Flow {
  const kit = centred(plain);
  const [pictures, others] = takeAll(kit.sections, 'photos');
  const [blurb, rest] = takeFirst(others, 'text', 140);
  const entries: (Shot | Flow)[] = pictures.flatMap((section) => section.shots);
  const count = entries.length + 1;
  const rows = count <= 3 ? 1 : Math.max(2, Math.ceil(count / 4.4));
  const across = Math.ceil(count / rows);
  const heading = column(
    [
      sprig(kit, kit.grow(22, 44)),
      title(kit, kit.grow(26, 54)),
      dateLine(kit),
      rows < 3 && blurb && sectionColumn(kit, [blurb]),
    ],
    3,
  );
  // The title goes in the middle of the first page.
  entries.splice((rows > 2 ? across : 0) + Math.floor((across - 1) / 2), 0, middle(heading));
  const lines = range(rows).map((index) =>
    entries.slice(Math.ceil((index * count) / rows), Math.ceil(((index + 1) * count) / rows)),
  );
  return spread(kit, [
    ...(count > 1
      ? lines.map((line, index) => snapshotRow(kit, line, kit.grow(84, rows > 1 ? 220 : 340), index * across))
      : [heading]),
    ...sectionFlows(kit, rows > 2 && blurb ? [blurb, ...rest] : rest),
    flourish(kit),
  ]);
}

function project(kit: Kit): Flow {
  const [pictures, others] = takeAll(kit.sections, 'photos');
  const [question, rest] = takeFirst(others, 'text', 520);
  const white = restyled(kit, { colour: WHITE });
  const cover = column(
    [
      eyebrow(white, 'We are exploring'),
      title(white, kit.grow(28, 42), 4),
      question && sectionColumn(white, [question]),
      drawing(
        0,
        (box) =>
          pictures.length > 0 && box.height > 80
            ? pictureIn(kit, squareIn(inset(box, 24, 8)), undefined, ROUND)
            : [],
        400,
      ),
      byline(white),
    ],
    9,
  );
  const gallery =
    flourish(kit) ||
    sectionColumn(kit, pictures, { photoHeight: kit.grow(300, 370) / Math.min(2, pictures.length) });
  const findings = column(
    [...sectionFlows(kit, rest, { titles: { learning: 'What we found out' } }), tagLine(kit)],
    10,
    { loose: 14, middle: true },
  );
  return beside(
    [
      { flow: panel(kit, cover, kit.main.deep) },
      { flow: middle(gallery), share: 1.3 },
      { flow: findings, share: 1.05 },
    ],
    14,
    1.1,
  );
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
  'display-collage': { frame: 'quiet', largestText: 18, compose: collage },
  'display-project': { frame: 'quiet', largestText: 16, compose: project },
  'display-birthdays': birthdays,
} satisfies Record<string, Layout>;
