import sumBy from 'lodash/sumBy';

import { layersOf, type Page } from '../../../pages/page';

/** The part that is open and, while she types, how far through its text she is, from 0 to 1. */
export type Focus = { part: string; at?: number };

/** A place on one of the pages, as fractions of its width and height. */
export type Spot = { index: number; x: number; y: number };

export function changedAt(before: string, after: string): number {
  let same = 0;
  while (same < after.length && before[same] === after[same]) same += 1;
  return Math.min(1, (same + 1) / after.length);
}

/** Where the preview should look. A part that she has only opened is sought first on the page in view. */
export function spotOf(pages: Page[], { part, at }: Focus, inView: number): Spot | undefined {
  const places = pages.flatMap((page, index) =>
    layersOf(page)
      .regions.filter((region) => region.part === part)
      .map((region) => ({ ...region, page, index })),
  );
  const here = places.filter(({ index }) => index === inView);
  const candidates = at === undefined ? (here.length > 0 ? here : places).slice(0, 1) : places;
  let down = sumBy(candidates, 'height') * (at ?? 0.5);
  for (const place of candidates) {
    const { x, y, width, height, page, index } = place;
    if (down <= height || place === candidates.at(-1)) {
      return { index, x: (x + width / 2) / page.width, y: (y + down) / page.height };
    }
    down -= height;
  }
  return undefined;
}
