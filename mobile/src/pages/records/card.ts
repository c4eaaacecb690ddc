import compact from 'lodash/compact';

import { masthead, type PlainDocument } from '../document/layOutDocument';
import { partFlow } from '../document/parts';
import { DOCUMENT_TEXT } from '../document/style';
import { column } from '../flow/stacks';
import { paragraph } from '../flow/text';
import type { Letterhead, Page } from '../page';

/** About a phone's width, so that the text is its natural size there. */
const WIDTH = 360;
const MARGIN = 16;
/** iOS can return a blank capture of a very tall view. */
const TALLEST = 1500;

/** Documents as one narrow picture that can be read in a message, unless they are too long for one. */
export function layOutCard(documents: PlainDocument[], letterhead: Letterhead): Page | undefined {
  const sections = documents.map((document) =>
    column(
      [
        masthead(document, letterhead),
        ...document.parts.map((part) => part.kind !== 'pageBreak' && partFlow(part)),
      ],
      12,
    ),
  );
  const credit = compact([letterhead.serviceName, letterhead.educatorName]).join(' · ');
  const signed = [...sections, paragraph(credit, { ...DOCUMENT_TEXT.small, align: 'center' })];
  const { height, draw } = column(signed, 26)(WIDTH - 2 * MARGIN);
  if (height > TALLEST) return undefined;
  return { width: WIDTH, height: height + 3 * MARGIN, items: draw(MARGIN, 1.5 * MARGIN, height) };
}
