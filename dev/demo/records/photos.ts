import { childId, dayOf, demoId, type When } from './ids';
import type { Day } from '../../../mobile/src/domain/dates';
import type { Photo } from '../../../mobile/src/domain/records/photo';
import { PICTURE_NAMES, PICTURES, type PictureName } from '../pictureList';

const PORTRAIT_DAY: When = [4, 2];

/** The days of the observations that they illustrate. */
const TAKEN: Partial<Record<PictureName, When>> = {
  basket: [3, 1],
  tower: [3, 1],
  snail: [3, 3],
  magnifier: [3, 3],
  football: [3, 4],
  painting: [3, 5],
  bridge: [2, 2],
  birds: [2, 2],
  dinosaur: [2, 4],
  mudKitchen: [2, 5],
  garden: [2, 5],
  pouring: [1, 1],
  music: [1, 2],
  digger: [1, 3],
  comic: [1, 4],
  bubbles: [1, 4],
  story: [1, 5],
};

export function photoId(name: PictureName, today: Day): string {
  return demoId(name, TAKEN[name] ?? PORTRAIT_DAY, today);
}

export function demoPhotos(today: Day, bytes: Partial<Record<PictureName, number>>): Photo[] {
  return PICTURE_NAMES.map((name) => {
    const { shows, ...size } = PICTURES[name];
    return {
      ...size,
      id: photoId(name, today),
      bytes: bytes[name] ?? 0,
      date: dayOf(TAKEN[name] ?? PORTRAIT_DAY, today),
      childIds: shows.map(childId),
      // Every device has its own copy, so none needs uploading.
      mediaKey: `demo-${name}`,
    };
  });
}
