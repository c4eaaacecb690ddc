import inRange from 'lodash/inRange';
import sumBy from 'lodash/sumBy';

import { layersOf, type Page, type Region } from '../../../pages/page';
import { centreOf } from '../../../pages/shapes';

export type Focus = {
  /** The part that is open. */
  part: string;
  /** Which of its photos she has picked. */
  photoId?: string;
  /** While she types, how far through its text she is, from 0 to 1. */
  at?: number;
};

/** A place on one of the pages, as fractions of its width and height. */
export type Spot = { index: number; x: number; y: number };

export function changedAt(before: string, after: string): number {
  let same = 0;
  while (same < after.length && before[same] === after[same]) same += 1;
  return Math.min(1, (same + 1) / after.length);
}

/** What a tap on the region opens. */
export function focusOn({ part, x, y, width, height }: Region, page: Page): Focus {
  const photo = layersOf(page).photos.find((each) => {
    const [across, down] = centreOf(each);
    return inRange(across, x, x + width) && inRange(down, y, y + height);
  });
  return { part, photoId: photo?.photoId };
}

/** Everywhere that the part prints, or only where its picked photo does. */
export function placesOf(
  pages: Page[],
  { part, photoId }: Focus,
): (Region & { page: Page; index: number })[] {
  const places = pages.flatMap((page, index) =>
    layersOf(page)
      .regions.filter((region) => region.part === part)
      .map((region) => ({ ...region, page, index })),
  );
  const picked = photoId ? places.filter((place) => focusOn(place, place.page).photoId === photoId) : [];
  return picked.length > 0 ? picked : places;
}

/** Where the preview should look. A part that she has only opened is sought first on the page in view. */
export function spotOf(pages: Page[], focus: Focus, inView: number): Spot | undefined {
  const { at } = focus;
  const places = placesOf(pages, focus);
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
