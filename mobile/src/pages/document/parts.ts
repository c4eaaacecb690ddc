import chunk from 'lodash/chunk';

import { backed, card, headed, headedThroughout, leading, middle, padded, together } from '../flow/boxes';
import { drawing, space, type Flow } from '../flow/flow';
import { gallery } from '../flow/gallery';
import { photoIn, type Picture } from '../flow/photo';
import { column, row } from '../flow/stacks';
import { chips, lineHeight, paragraph, type TextStyle } from '../flow/text';
import { circle, rectangle, rule } from '../shapes';
import { DOCUMENT_COLOURS, DOCUMENT_TEXT } from './style';

type Fact = { label: string; value: string };
type Bar = { label: string; value: number; /** Shown in place of the number. */ note?: string };
type Table = { columns: { title: string; share?: number }[]; rows: (string | Flow)[][] };

/** A part with nothing in it is left out, along with its `heading`. */
export type ContentPart = { heading?: string } & (
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; text: string }
  | { kind: 'facts'; facts: Fact[] }
  | { kind: 'list'; items: string[] }
  | ({ kind: 'table' } & Table)
  | { kind: 'tags'; tags: string[] }
  | { kind: 'photos'; photos: Picture[] }
  | { kind: 'bars'; bars: Bar[] }
  | { kind: 'flow'; flow: Flow }
);

const { accent, tint, line, ink, muted } = DOCUMENT_COLOURS;
const { body, cell, strong, label, heading } = DOCUMENT_TEXT;

function facts(all: Fact[]): Flow {
  const given = all.filter((fact) => fact.value.trim());
  const across = given.length === 4 || given.some((fact) => fact.value.length > 60) ? 2 : 3;
  const cells = given.map((fact) => column([paragraph(fact.label, label), paragraph(fact.value, cell)], 1));
  const rows = chunk(cells, across).map((some) =>
    together(
      row(
        Array.from({ length: Math.min(across, cells.length) }, (_, index) => some[index] ?? space(0)),
        16,
      ),
      120,
    ),
  );
  return card(column(rows, 10), [11, 16], { stroke: line, strokeWidth: 0.8 }, 10);
}

function bullet(text: string, style: TextStyle): Flow {
  const dot = drawing(lineHeight(style), ({ x, y, height }) => [
    circle(x + 4, y + height / 2, 2, { fill: accent }),
  ]);
  return row([{ flow: dot, width: 15 }, paragraph(text, style)]);
}

function table({ columns, rows }: Table): Flow {
  const across = (cells: (string | Flow)[], style: TextStyle): Flow =>
    row(
      columns.map(({ share }, index) => {
        const content = cells[index] ?? '';
        return { flow: typeof content === 'string' ? paragraph(content, style) : content, share };
      }),
      12,
    );
  const ruled = (cells: (string | Flow)[]): Flow =>
    backed(across(cells, cell), [7, 10], ({ x, y, width, height }) => [
      rule(x, y + height, width, 0, { stroke: line, strokeWidth: 0.7 }),
    ]);
  const titles = across(
    columns.map(({ title }) => title),
    label,
  );
  return headedThroughout(
    card(titles, [6, 10], { fill: tint }, 6),
    column(rows.map((cells) => together(ruled(cells), 200))),
  );
}

function bars(all: Bar[]): Flow {
  const most = Math.max(1, ...all.map((bar) => bar.value));
  const rows = all.map((bar) => {
    const track = drawing(9, (box) => [
      rectangle(box, { fill: tint }, 5),
      ...(bar.value > 0
        ? [rectangle({ ...box, width: (box.width * bar.value) / most }, { fill: accent }, 5)]
        : []),
    ]);
    const amount = paragraph(bar.note ?? String(bar.value), { ...strong, align: 'right' });
    const share = all.some((each) => each.note) ? 0.5 : 0.16;
    return together(row([paragraph(bar.label, cell), middle(track), { flow: middle(amount), share }], 12));
  });
  return column(rows, 7);
}

/** Words and photos grow with the `roominess`, which runs from 0 to 1. */
function contentOf(part: ContentPart, roominess: number): Flow {
  const words = { ...body, size: body.size + 2.5 * roominess };
  switch (part.kind) {
    case 'heading':
      return leading(padded(paragraph(part.text, { ...heading, size: 18, colour: ink }), [6, 0, -6]));
    case 'paragraph':
      return paragraph(part.text, words);
    case 'facts':
      return facts(part.facts);
    case 'list':
      return column(
        part.items.filter((item) => item.trim()).map((item) => bullet(item, words)),
        3,
      );
    case 'table':
      return table(part);
    case 'tags':
      return chips(part.tags, cell, { fill: tint });
    case 'photos':
      return gallery(part.photos, {
        height: Math.min(420, 220 + 20 * part.photos.length) + 150 * roominess,
        caption: { ...cell, colour: muted },
        paint: (frame, picture) => [rectangle(frame, { fill: tint }, 8), photoIn(frame, picture, 8)],
      });
    case 'bars':
      return bars(part.bars);
    case 'flow':
      return part.flow;
  }
}

export function partFlow(part: ContentPart, roominess = 0): Flow {
  return headed(paragraph(part.heading ?? '', heading), contentOf(part, roominess), 6);
}
