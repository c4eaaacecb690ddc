import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import { ageInMonths } from '../../../domain/children';
import type { Day } from '../../../domain/dates';
import { countOf } from '../../../domain/text';
import { backed, card, middle, tappable, together } from '../../flow/boxes';
import { drawing, space, type Flow } from '../../flow/flow';
import { column, grid, row } from '../../flow/stacks';
import { headline, paragraph, textIn } from '../../flow/text';
import { inset, WHITE, type Box, type Item } from '../../page';
import { circle, rectangle, shape } from '../../shapes';
import { graphemesOf } from '../../text/measure';
import { stamp } from '../../themes/art';
import { swatchAt } from '../../themes/theme';
import { quoted, takeFirst, type Content, type Person, type Section } from '../content';
import { dateLine, title, writeOn } from '../elements';
import { centred, type Kit, type Sheet } from '../kit';
import { polkaDots } from '../patterns';
import { artIn, portrait, sprig, wreathed } from '../pictures';
import { withRemainder } from '../remainder';

/** Labels inside dashed cutting lines. Blank ones fill the last sheet, for children who join later. */
function labelSheets(
  children: Person[],
  down: number,
  label: (kit: Kit, index: number, child?: Person) => Flow,
  heading?: (kit: Kit) => Flow,
): Sheet[] {
  const groups = children.length > 0 ? chunk(children, 2 * down) : [[]];
  return groups.map((group) => ({
    frame: 'bare',
    largestText: 14,
    compose: (kit) => {
      const height = (heading ? 730 : 768) / down - 16;
      const cells = Array.from({ length: 2 * down }, (_, index) => {
        const sized = row([label(kit, index, group[index]), { flow: space(height), width: 0 }]);
        return together(card(sized, 8, { stroke: kit.theme.line, strokeWidth: 0.6, dash: '4 4' }));
      });
      return column([heading?.(kit), grid(cells, 2, 0)], 8);
    },
  }));
}

function note(kit: Kit, section: Section | undefined): Flow | undefined {
  return section && tappable(section.id, section.text, paragraph(section.text, kit.text.caption));
}

function ageOf(dob: Day, date: Day): string {
  const months = ageInMonths(dob, date);
  return `aged ${months < 24 ? countOf(months, 'month') : Math.floor(months / 12)}`;
}

function artworkLabels({ children, sections }: Content): Sheet[] {
  const [medium, others] = takeFirst(sections, 'heading', 80);
  const [statements, rest] = partition(
    others,
    ({ role, child }) => child && (role === 'child' || role === 'voice'),
  );
  const label = (plain: Kit, index: number, child?: Person): Flow => {
    const kit = centred(plain);
    const { bright, deep } = swatchAt(kit.theme, index);
    const words = statements.filter((section) => section.child === child);
    const artist = column([
      paragraph(child?.dob ? `Artist, ${ageOf(child.dob, kit.date)}` : 'Artist', {
        ...kit.text.script,
        size: 17,
        colour: kit.theme.muted,
      }),
      child
        ? headline(child.name, { ...kit.text.title, size: kit.grow(20, 30), colour: deep }, 38)
        : writeOn(kit, 34),
    ]);
    const work = paragraph(kit.title, { ...kit.text.body, font: kit.theme.fonts.strong });
    const parts = [
      tappable('children', 'children', artist),
      sprig(kit, kit.grow(20, 30)),
      column([tappable('title', 'title', work), note(kit, medium), dateLine(kit)]),
      ...words.map(({ id, text }) =>
        tappable(id, 'the artist’s words', paragraph(quoted(text), { ...kit.text.hand, colour: deep })),
      ),
    ];
    return backed(column(parts, 5, { loose: 4, middle: true }), [14, 18], (box) => [
      rectangle(box, { fill: bright }, 3),
      rectangle(inset(box, 6), { fill: kit.theme.paper }, 1),
    ]);
  };
  return withRemainder(labelSheets(children, 3, label), rest);
}

function nameLabels({ children, sections }: Content): Sheet[] {
  const [underName, rest] = takeFirst(sections, 'heading', 40);
  const label = (plain: Kit, index: number, child?: Person): Flow => {
    const kit = centred(plain);
    const { bright, deep } = swatchAt(kit.theme, index);
    const face = child
      ? portrait(kit, child, index, 100)
      : drawing(100, (box) => artIn(box, kit.ornaments.emblem, 56));
    const name = child
      ? headline(child.firstName, { ...kit.text.title, size: 44, colour: deep }, 56)
      : writeOn(kit, 44);
    const words = column(
      [tappable('children', 'children', name), note(kit, underName), child && sprig(kit, 28)],
      4,
      {
        middle: true,
      },
    );
    return backed(row([{ flow: middle(face), width: 94 }, words], 9), [22, 17], (box) => [
      ...polkaDots(box, bright, kit.theme.radius),
      rectangle(inset(box, 8, 22), { fill: WHITE }, 40),
    ]);
  };
  return withRemainder(
    labelSheets(children, 4, label, (kit) => title(centred(kit), 20, 1)),
    rest,
  );
}

/** Scripts whose letters stand alone. Others, such as Arabic and Hindi, get a word on each flag. */
const SEPARATE_LETTERS = /^[^\u0590-\u1cff]*$/;
const MOST_LETTER_FLAGS = 40;

/** A swallow-tailed flag with holes for the string. A space between words is a flag with a wreath. */
function flag(kit: Kit, box: Box, letters: string, index: number): Item[] {
  const { x, y, width, height } = box;
  const { soft, bright, deep } = swatchAt(kit.theme, index);
  const face = { x: x + 24, y: y + 50, width: width - 48, height: 336 };
  return [
    shape(`M0 0H${width}V${height}L${width / 2} ${height - 76}L0 ${height}Z`, { fill: bright }, x, y),
    shape(
      `M18 44V${height - 27}L${width / 2} ${height - 95}L${width - 18} ${height - 27}V44Z`,
      { fill: soft, stroke: soft, strokeWidth: 16, dash: '0.01 17' },
      x,
      y,
    ),
    ...[36, width - 36].map((across) => circle(x + across, y + 19, 7, { fill: WHITE })),
    ...(letters.trim()
      ? [
          ...textIn(face, letters, {
            ...kit.text.title,
            size: 330,
            spacing: graphemesOf(letters).length > 1 ? 1.16 : 1,
            colour: deep,
            align: 'center',
          }),
          ...stamp(kit.ornaments.sprig, x + width / 2, y + 394, 1.3),
        ]
      : wreathed(kit, inset(face, 14))),
  ];
}

function banner({ title: words, sections }: Content): Sheet[] {
  const letters = graphemesOf(words.toUpperCase());
  const flags =
    letters.length <= MOST_LETTER_FLAGS && SEPARATE_LETTERS.test(words) ? letters : words.split(' ');
  const sheets = chunk(flags, 2).map(([left = '', right = ''], page): Sheet => ({
    frame: 'bare',
    largestText: 11,
    compose: (kit) =>
      tappable(
        'title',
        'title',
        row(
          [left, right].map((each, side) => drawing(520, (box) => flag(kit, box, each, 2 * page + side))),
          16,
        ),
      ),
  }));
  return withRemainder(sheets, sections);
}

export const CUT_OUTS = {
  'display-artwork-labels': artworkLabels,
  'display-name-labels': nameLabels,
  'display-banner': banner,
};
