import { backed, leading } from '../flow/boxes';
import { drawing, paginate, type Flow } from '../flow/flow';
import { logoSize, photoIn } from '../flow/photo';
import { column, row } from '../flow/stacks';
import { headline, paragraph, textIn } from '../flow/text';
import {
  A4,
  CLEAR_EDGE,
  inset,
  type Box,
  type Item,
  type Letterhead,
  type Orientation,
  type Page,
} from '../page';
import { rectangle, rule } from '../shapes';
import { partFlow, type ContentPart } from './parts';
import { DOCUMENT_COLOURS, DOCUMENT_TEXT } from './style';

export type DocumentPart = ContentPart | { kind: 'pageBreak' };

export type PlainDocument = {
  /** What sort of document it is, in small capitals over the title. */
  label?: string;
  title: string;
  subtitle?: string;
  orientation?: Orientation;
  parts: DocumentPart[];
};

const FOOTER_HEIGHT = 22;

function masthead({ label = '', title, subtitle = '' }: PlainDocument, { logo }: Letterhead): Flow {
  const words = column(
    [
      paragraph(label.toUpperCase(), DOCUMENT_TEXT.label),
      headline(title, DOCUMENT_TEXT.title, 66),
      paragraph(subtitle, DOCUMENT_TEXT.subtitle),
    ],
    3,
  );
  const size = logo && logoSize(logo, 46);
  const mark = size && {
    width: size.width,
    flow: drawing(size.height, (box) => [photoIn(box, { photo: logo }, 4)]),
  };
  return backed(row([words, mark], 18), [0, 0, 13], ({ x, y, height }) => [
    rectangle({ x, y: y + height - 3, width: 44, height: 3 }, { fill: DOCUMENT_COLOURS.accent }, 2),
  ]);
}

function footer(box: Box, credit: string, number: string): Item[] {
  const { small } = DOCUMENT_TEXT;
  return [
    rule(box.x, box.y, box.width, 0, { stroke: DOCUMENT_COLOURS.line, strokeWidth: 0.7 }),
    ...textIn({ ...box, width: box.width - 90 }, credit, { ...small, align: 'left' }),
    ...textIn({ ...box, x: box.x + box.width - 80, width: 80 }, number, { ...small, align: 'right' }),
  ];
}

/** A record or report on plain, numbered A4 pages. */
export function layOutDocument(document: PlainDocument, letterhead: Letterhead): Page[] {
  const paper = A4[document.orientation ?? 'portrait'];
  const { x, y, width } = inset(paper, document.orientation === 'landscape' ? 40 : 52, 44);
  const foot = { x, y: paper.height - CLEAR_EDGE - FOOTER_HEIGHT, width, height: FOOTER_HEIGHT };

  const runs: Flow[][] = [[leading(masthead(document, letterhead))]];
  for (const part of document.parts) {
    if (part.kind === 'pageBreak') runs.push([]);
    else runs.at(-1)?.push(partFlow(part));
  }
  const pieces = runs
    .flatMap((flows) => paginate(column(flows, 17)(width), foot.y - 12 - y))
    .filter((piece, index) => index === 0 || piece.height > 0);

  return pieces.map((piece, index) => {
    const credit = [index > 0 && document.title, letterhead.serviceName, letterhead.educatorName];
    const number = `Page ${index + 1} of ${pieces.length}`;
    return {
      ...paper,
      items: [...piece.draw(x, y, piece.height), ...footer(foot, credit.filter(Boolean).join(' · '), number)],
    };
  });
}
