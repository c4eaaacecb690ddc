import clamp from 'lodash/clamp';

import type { PlacedPhoto } from '../../domain/records/creation';
import type { Photo } from '../../domain/records/photo';
import type { Box, Page, PagePhoto, Size } from '../page';

/** A photo and, where she has chosen them, its caption, crop and rotation. */
export type Picture = Partial<Omit<PlacedPhoto, 'photoId'>> & {
  photo: Pick<Photo, 'id' | 'width' | 'height'>;
};

/** About 100 dots an inch, below which a print looks soft. */
const MIN_PIXELS_PER_POINT = 1.4;

function turnedSize({ photo, rotation = 0 }: Picture): Size {
  return rotation % 180 === 0 ? photo : { width: photo.height, height: photo.width };
}

/** Width over height, once rotated. */
export function aspectOf(picture: Picture): number {
  const { width, height } = turnedSize(picture);
  return width / height;
}

/** Fills the frame without stretching, keeping her chosen point as near the middle as the edges allow. */
export function photoIn(frame: Box, picture: Picture, top = 0, bottom = top): PagePhoto {
  // Faces are more often above the middle than below it.
  const { photo, rotation = 0, crop = { x: 0.5, y: 0.45, zoom: 1 } } = picture;
  const turned = turnedSize(picture);
  const scale = Math.max(frame.width / turned.width, frame.height / turned.height) * crop.zoom;
  const centre = (room: number, length: number, focus: number): number =>
    clamp(room / 2 - focus * length, room - length, 0) + length / 2;
  const width = photo.width * scale;
  const height = photo.height * scale;
  const rounding = Math.min(1, frame.width / 2 / Math.max(top, bottom), frame.height / (top + bottom));
  return {
    kind: 'photo',
    ...frame,
    photoId: photo.id,
    image: {
      x: centre(frame.width, turned.width * scale, crop.x) - width / 2,
      y: centre(frame.height, turned.height * scale, crop.y) - height / 2,
      width,
      height,
    },
    rotation,
    corners: [top * rounding, bottom * rounding],
    pixelsPerPoint: 1 / scale,
  };
}

export function isTooSmall(photo: PagePhoto, { enlargement = 1 }: Page): boolean {
  return photo.pixelsPerPoint / enlargement < MIN_PIXELS_PER_POINT;
}

/** The size of a logo shown whole, at most three times as wide as the height it is given. */
export function logoSize(logo: Photo, height: number): Size {
  const scale = Math.min(height / logo.height, (3 * height) / logo.width);
  return { width: logo.width * scale, height: logo.height * scale };
}
