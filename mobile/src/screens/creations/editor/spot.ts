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

export type Target = Region & Pick<Focus, 'photoId'>;
type Place = Target & { page: Page; index: number };

export function changedAt(before: string, after: string): number {
  let same = 0;
  while (same < after.length && before[same] === after[same]) same += 1;
  return Math.min(1, (same + 1) / after.length);
}

/** A page marks out a block's photos as one region. These let her tap, and see marked, a single one. */
export function photoTargets(page: Page): Target[] {
  const { photos, regions } = layersOf(page);
  return photos.flatMap(({ photoId, x, y, width, height, tilt }, index) => {
    const [across, down] = centreOf({ x, y, width, height });
    const around = regions.find(
      (region) =>
        region.name === 'photos' &&
        inRange(across - region.x, region.width) &&
        inRange(down - region.y, region.height),
    );
    return around ? { ...around, name: `photo ${index + 1}`, photoId, x, y, width, height, tilt } : [];
  });
}

/** Everywhere that the part prints, or only where its picked photo does. */
export function placesOf(pages: Page[], { part, photoId }: Focus): Place[] {
  const among = (targetsOn: (page: Page) => Target[]): Place[] =>
    pages.flatMap((page, index) =>
      targetsOn(page)
        .filter((target) => target.part === part)
        .map((target) => ({ ...target, page, index })),
    );
  const picked = among(photoTargets).filter((place) => place.photoId === photoId);
  return picked.length > 0 ? picked : among((page) => layersOf(page).regions);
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
