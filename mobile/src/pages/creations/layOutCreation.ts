import once from 'lodash/once';
import uniq from 'lodash/uniq';

import { contentOf, withHints, type Content, type CreationContext } from './content';
import { contentBox, followingFrame, framed } from './frames';
import { kitFor, type Sheet } from './kit';
import type { Cleared } from '../../domain/privacy/cleared';
import type { Creation } from '../../domain/records/creation';
import { paginate, type Piece } from '../flow/flow';
import { isTooSmall } from '../flow/photo';
import { A4, layersOf, type Page } from '../page';
import type { Theme } from '../themes/theme';
import { THEMES } from '../themes/themes';
import { sheetsFor } from './templates/layouts';

/** Coarse enough that the preview holds still while she types. */
const ROOMINESS_STEPS = 31;

/** Finds the fewest pages that the sheet needs, then the roomiest setting that needs no more. */
function fit(sheet: Sheet, content: Content, theme: Theme): Piece[] {
  const first = contentBox(sheet.frame, content.panel);
  const later = contentBox(followingFrame(sheet.frame), content.panel);
  const at = (step: number): Piece[] => {
    const flow = sheet.compose(kitFor(content, theme, sheet.largestText, step / ROOMINESS_STEPS));
    return paginate(flow(first.width), first.height, later.height);
  };
  const tightest = once(() => at(0));
  let best: Piece[] | undefined;
  for (let fits = 0, overflows = ROOMINESS_STEPS + 1; overflows - fits > 1;) {
    const step = (fits + overflows) / 2;
    const pieces = at(step);
    if (pieces.length > 1 && pieces.length > tightest().length) overflows = step;
    else [fits, best] = [step, pieces];
  }
  return best ?? tightest();
}

function layOut(content: Content, creation: Creation): Page[] {
  const { template, panel, serviceName, logo } = content;
  const theme = THEMES[creation.themeId];
  const paper = A4[template.orientation];
  const enlargement = creation.paper === 'A3' && template.papers.includes('A3') ? Math.SQRT2 : 1;

  return sheetsFor(content).flatMap((sheet) =>
    fit(sheet, content, theme).map((piece, index, { length }) => {
      const frame = index === 0 ? sheet.frame : followingFrame(sheet.frame);
      const { y, height } = contentBox(frame, panel);
      const items = piece.draw(contentBox(sheet.frame, panel).x, y, Math.max(height, piece.height));
      const footer = [serviceName, length > 1 && `Page ${index + 1} of ${length}`]
        .filter(Boolean)
        .join(' · ');
      return { ...paper, enlargement, items: framed(frame, items, { paper, theme, footer, logo }) };
    }),
  );
}

/** The pages of a creation, as its preview shows them and its PDF prints them. */
export function layOutCreation(cleared: Cleared<'creations'>, context: CreationContext): Page[] {
  return layOut(contentOf(cleared, context), cleared.record);
}

/** For choosing a template, never for printing: hints stand in for what she has yet to add. */
export function layOutWithHints(cleared: Cleared<'creations'>, context: CreationContext): Page[] {
  return layOut(withHints(contentOf(cleared, context)), cleared.record);
}

/** The photos that have too few pixels to print sharply in their frames. */
export function smallPhotoIds(pages: Page[]): string[] {
  const small = pages.flatMap((page) => layersOf(page).photos.filter((photo) => isTooSmall(photo, page)));
  return uniq(small.map((photo) => photo.photoId));
}
