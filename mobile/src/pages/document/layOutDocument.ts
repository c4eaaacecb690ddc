import { partFlow, type ContentPart } from './parts';
import { DOCUMENT_COLOURS, DOCUMENT_TEXT } from './style';
import { backed, leading, middle } from '../flow/boxes';
import { drawing, paginate, type Flow, type Piece } from '../flow/flow';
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
import { centreOf, rectangle, rule } from '../shapes';
import { stamp } from '../themes/art';
import { gumLeaf } from '../themes/gumLeaf';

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

export function masthead({ label = '', title, subtitle = '' }: PlainDocument, { logo }: Letterhead): Flow {
  const words = column(
    [
      paragraph(label.toUpperCase(), DOCUMENT_TEXT.label),
      headline(title, DOCUMENT_TEXT.title, 66),
      paragraph(subtitle, DOCUMENT_TEXT.subtitle),
    ],
    3,
  );
  const size = logo ? logoSize(logo, 56) : { width: 64, height: 64 };
  const mark = drawing(size.height, (box) =>
    logo ? [photoIn(box, { photo: logo }, 4)] : stamp(gumLeaf.ornaments().emblem, ...centreOf(box), 0.66),
  );
  // The band reaches up into the top margin, so that it takes no room from the record.
  return backed(row([middle(words), { flow: middle(mark), width: size.width }], 18), [3, 16, 10], (box) => [
    rectangle({ ...box, y: box.y - 9, height: box.height + 9 }, { fill: DOCUMENT_COLOURS.tint }, 12),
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

  const piecesAt = (roominess: number): Piece[] => {
    const runs: Flow[][] = [[leading(masthead(document, letterhead))]];
    for (const part of document.parts) {
      if (part.kind === 'pageBreak') runs.push([]);
      else runs.at(-1)?.push(partFlow(part, roominess));
    }
    return runs
      .flatMap((flows) => paginate(column(flows, 17 + 5 * roominess)(width), foot.y - 12 - y))
      .filter((piece, index) => index === 0 || piece.height > 0);
  };
  let pieces = piecesAt(0);
  // A short record spreads out over its one page. Parts that draw themselves could not grow with the rest.
  const canGrow = pieces.length === 1 && document.parts.every(({ kind }) => kind !== 'flow');
  for (const roominess of canGrow ? [1, 0.75, 0.5, 0.25] : []) {
    const roomier = piecesAt(roominess);
    if (roomier.length > 1) continue;
    pieces = roomier;
    break;
  }

  return pieces.map((piece, index) => {
    const credit = [index > 0 && document.title, letterhead.serviceName, letterhead.educatorName];
    const number = `Page ${index + 1} of ${pieces.length}`;
    return {
      ...paper,
      items: [...piece.draw(x, y, piece.height), ...footer(foot, credit.filter(Boolean).join(' · '), number)],
    };
  });
}
