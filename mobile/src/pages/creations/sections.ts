import inRange from 'lodash/inRange';
import truncate from 'lodash/truncate';

import { itemsOf, quoted, type Role, type Section, type Shot } from './content';
import { badge } from './elements';
import type { Kit } from './kit';
import { outcomeList } from './outcomes';
import { photos, portrait } from './pictures';
import { heart } from './props';
import { backed, card, headed, leading, padded, tappable, together } from '../flow/boxes';
import { drawing, type Flow } from '../flow/flow';
import { aspectOf } from '../flow/photo';
import { beside, column, row, twoColumns } from '../flow/stacks';
import { lineHeight, oneLine, paragraph } from '../flow/text';
import { WHITE, type Box, type Item } from '../page';
import { centreOf, circle, rule, shape } from '../shapes';
import { isRightToLeft } from '../text/wrap';
import { filled, stamp, type Art } from '../themes/art';
import { swatchAt, type Swatch } from '../themes/theme';

/** How a template wants its sections to differ from the usual. */
type Look = {
  /** Titled sections sit straight on the page instead of on tinted cards. */
  open?: boolean;
  titles?: Partial<Record<Role, string>>;
  photoHeight?: number;
  /** Its own way to draw the sections of a role. */
  draw?: Partial<Record<Role, (section: Section) => Flow>>;
};

const TITLES: Partial<Record<Role, string>> = {
  learning: 'The learning I noticed',
  next: 'What’s next',
  family: 'From your family',
};

/** Each lies within 10 of the origin. */
const ICONS: Partial<Record<Role, (colour: string) => Art>> = {
  learning: (colour) =>
    filled(
      'M-2 -7Q-1 1 7 2Q-1 3 -2 11Q-3 3 -11 2Q-3 1 -2 -7ZM6 -11Q6.5 -7 10.5 -6.5Q6.5 -6 6 -2Q5.5 -6 1.5 -6.5Q5.5 -7 6 -11Z',
      colour,
    ),
  next: (colour) =>
    filled('M-1 10L-1 3C-8 3 -11 -1 -10 -6C-5 -6 -1 -4 0 -1C0 -7 4 -10 10 -10C11 -3 7 1 1 1L1 10Z', colour),
  family: heart,
};

/** Past this many characters, centred text is hard to read. */
export const BRIEF = 420;
/** In ems. The eye loses its way back along a longer line. */
const LONGEST_LINE = 46;

function prose(text: string, kit: Kit): Flow {
  const { body } = kit.text;
  if (text.length <= BRIEF) return paragraph(text, body);
  const words = paragraph(text, { ...body, align: undefined, balanced: false });
  return (width) => (width > body.size * LONGEST_LINE ? twoColumns(words, 24) : words)(width);
}

export function panel(kit: Kit, flow: Flow, fill: string): Flow {
  const edge = fill === WHITE ? { stroke: kit.theme.line, strokeWidth: 0.7 } : {};
  return card(flow, [kit.grow(10, 16), kit.grow(12, 18)], { fill, ...edge }, kit.theme.radius);
}

function writingLines(kit: Kit): Flow {
  const draw = ({ x, y, width, height }: Box): Item[] => {
    const count = Math.round(height / 25);
    return Array.from({ length: count }, (_, index) =>
      rule(x, y + ((index + 1) * (height - 4)) / count, width, 0, {
        stroke: kit.theme.line,
        strokeWidth: 0.7,
      }),
    );
  };
  return drawing(kit.grow(46, 76), draw, 50);
}

/** The child's words in a speech bubble. */
export function speech(kit: Kit, { text, child }: Section, swatch: Swatch): Flow {
  const style = {
    ...kit.text.hand,
    size: kit.size * (text.length > 240 ? 1.3 : 1.6),
    colour: swatch.deep,
    ruled: undefined,
  };
  const words = column(
    [
      paragraph(quoted(text), { ...style, align: 'center', balanced: true }),
      child && paragraph(child.firstName, { ...kit.text.label, colour: kit.theme.muted, align: 'center' }),
    ],
    2,
    { middle: true },
  );
  const paint = { fill: WHITE, stroke: swatch.bright, strokeWidth: 1.6 };
  const outline = ({ x, y, width, height }: Box): Item[] => {
    const path = `M16 0H${width - 16}q16 0 16 16V${height - 25}q0 16 -16 16H50l-20 10l4 -10H16q-16 0 -16 -16V16q0 -16 16 -16Z`;
    return [shape(path, { fill: swatch.bright, opacity: 0.6 }, x + 3, y + 3), shape(path, paint, x, y)];
  };
  const bubble = backed(words, [kit.size * 0.8, 16, kit.size * 0.8 + 9], outline);
  return together(bubble, 220);
}

/** A list whose items each have a mark in the margin. */
export function markedList(
  kit: Kit,
  section: Section,
  mark: (box: Box, index: number) => Item[],
  gap = kit.size * 0.55,
): Flow {
  const style = { ...kit.text.body, align: undefined, balanced: false };
  const size = lineHeight(style);
  const items = itemsOf(section).map((item, index) => {
    const cells = [{ flow: drawing(size, (box) => mark(box, index)), width: size }, paragraph(item, style)];
    return row(isRightToLeft(item) ? cells.reverse() : cells, gap);
  });
  return column(items, kit.size * 0.5);
}

function usualHeight(kit: Kit, shots: Shot[]): number {
  if (shots.length > 3) return kit.grow(230, 430);
  return shots.every((shot) => aspectOf(shot) < 1) ? kit.grow(190, 430) : kit.grow(150, 330);
}

export function sectionFlow(kit: Kit, section: Section, look: Look = {}): Flow {
  const { role, text, child } = section;
  const { heading } = kit.text;
  const words = prose(text, kit);
  const icon = look.open ? undefined : ICONS[role];
  const titled = (
    flow: Flow,
    colour = heading.colour,
    name = look.titles?.[role] ?? TITLES[role] ?? '',
  ): Flow => {
    const line = backed(
      (icon ? oneLine : paragraph)(name, { ...heading, colour }),
      [0, 0, 0, icon ? heading.size * 1.3 : 0],
      ({ x, y }) =>
        stamp(icon?.(colour) ?? [], x + heading.size / 2, y + heading.size * 0.6, heading.size / 22),
    );
    return headed(line, flow, kit.size * 0.35);
  };
  const boxed = (flow: Flow, fill: string): Flow =>
    look.open ? flow : together(panel(kit, flow, fill), 190);

  switch (role) {
    case 'heading':
      return leading(padded(paragraph(text, { ...heading, size: kit.size * 1.45 }), [2, 0, -4]));
    case 'text':
      return titled(words);
    case 'photos':
      return photos(kit, section.shots, look.photoHeight ?? usualHeight(kit, section.shots));
    case 'voice':
      return speech(kit, section, kit.second);
    case 'learning':
      return boxed(titled(words), kit.main.soft);
    case 'next':
      return boxed(titled(words, kit.second.deep), kit.second.soft);
    case 'family':
      return boxed(titled(text ? paragraph(text, kit.text.hand) : writingLines(kit)), WHITE);
    case 'outcomes':
      return titled(column([words, outcomeList(kit)], 6));
    case 'list':
      return titled(
        markedList(
          kit,
          section,
          (box) => [circle(...centreOf(box), kit.size * 0.22, { fill: kit.second.deep })],
          0,
        ),
      );
    case 'steps':
      return titled(markedList(kit, section, (box, index) => badge(kit, box, index + 1, kit.main)));
    case 'child': {
      const index = child ? kit.children.indexOf(child) : 0;
      const { deep, soft } = swatchAt(kit.theme, index);
      const size = kit.grow(36, 58);
      const face = child && !look.open && { flow: portrait(kit, child, index, size), width: size };
      return boxed(row([face, titled(words, deep, child?.firstName)], 10), soft);
    }
  }
}

/** Whether two neighbouring sections look well in one row. */
function arePartners(first: Section, second: Section): boolean {
  const roles = [first.role, second.role].sort().join(' ');
  if (roles !== 'photos text') return roles === 'learning next' || roles === 'child child';
  const shots = [...first.shots, ...second.shots];
  return (
    shots.length === 1 &&
    shots.every((shot) => aspectOf(shot) < 1) &&
    inRange((first.text + second.text).length, 200, 1100)
  );
}

/** Sections in her order. Every role prints here, so a template only draws those it has ideas about. */
export function sectionFlows(kit: Kit, sections: Section[], look: Look = {}): Flow[] {
  const rows: Flow[][] = [];
  sections.forEach((section, index) => {
    const { id, role, text } = section;
    const previous = sections[index - 1];
    // A template's own title is said once, and not at all under a heading of hers.
    const isTitled =
      previous?.role !== 'heading' && sections.find((other) => other.role === role) === section;
    const drawn =
      look.draw?.[role]?.(section) ?? sectionFlow(kit, section, isTitled ? look : { ...look, titles: {} });
    const flow = tappable(id, truncate(text || role, { length: 40, separator: ' ' }), drawn);
    const last = rows.at(-1);
    const isUsual = !look.open && !look.draw?.[role] && previous && !look.draw?.[previous.role];
    if (isUsual && last?.length === 1 && arePartners(previous, section)) last.push(flow);
    else rows.push([flow]);
  });
  return rows.map((flows) => (width) => {
    const hasRoom = flows.length > 1 && width > kit.size * 26;
    return (
      hasRoom
        ? beside(
            flows.map((flow) => ({ flow })),
            kit.grow(12, 18),
            1.15,
          )
        : column(flows, 13)
    )(width);
  });
}

export function sectionColumn(kit: Kit, sections: Section[], look?: Look): Flow {
  return column(sectionFlows(kit, sections, look), kit.size, { loose: 10 });
}
