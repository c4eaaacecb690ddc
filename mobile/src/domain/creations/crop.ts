import clamp from 'lodash/clamp';

import type { PlacedPhoto } from '../records/creation';

export const MAX_ZOOM = 4;

const QUARTER_TURN = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** A photo as it first goes on a page. Faces are more often above the middle than below it. */
export function placed(photoId: string, caption = ''): PlacedPhoto {
  return { photoId, caption, crop: { x: 0.5, y: 0.45, zoom: 1 }, rotation: 0 };
}

/** Turned clockwise, with the same spot of the picture in the middle. */
export function rotated(photo: PlacedPhoto): PlacedPhoto {
  const { x, y, zoom } = photo.crop;
  return { ...photo, rotation: QUARTER_TURN[photo.rotation], crop: { x: 1 - y, y: x, zoom } };
}

export function zoomed(photo: PlacedPhoto, factor: number): PlacedPhoto {
  return { ...photo, crop: { ...photo.crop, zoom: clamp(photo.crop.zoom * factor, 1, MAX_ZOOM) } };
}

/**
 * Slid by fractions of its frame, stopping at its edges. `wider` is the photo's aspect ratio over the frame's.
 */
export function slid(photo: PlacedPhoto, wider: number, across: number, down: number): PlacedPhoto {
  const { x, y, zoom } = photo.crop;
  const along = (focus: number, by: number, unzoomed: number): number => {
    const shown = Math.min(1, unzoomed) / zoom;
    const inFrame = (point: number): number => clamp(point, shown / 2, 1 - shown / 2);
    return by === 0 ? focus : inFrame(inFrame(focus) - by * shown);
  };
  return { ...photo, crop: { x: along(x, across, 1 / wider), y: along(y, down, wider), zoom } };
}
