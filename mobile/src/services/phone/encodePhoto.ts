import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { JPEG_QUALITY, longestSideOf, type EncodedPhoto } from '../photos';

const JPEG = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };

/** Writes bare, upright pixels, so the place where the photo was taken (her home) is left behind. */
export async function encodePhoto(uri: string, png = false): Promise<EncodedPhoto> {
  const format = png ? { format: SaveFormat.PNG } : JPEG;
  const held: { release: () => void }[] = [];

  async function render(source: string | ImageRef, longestSide = Infinity): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    held.push(context);
    if (typeof source !== 'string' && Math.max(source.width, source.height) > longestSide) {
      context.resize(source.width > source.height ? { width: longestSide } : { height: longestSide });
    }
    const image = await context.renderAsync();
    held.push(image);
    return image;
  }

  try {
    // The size is read after decoding, since a sideways photo's file has width and height swapped.
    const fullImage = await render(await render(uri), longestSideOf('full', png));
    const full = await fullImage.saveAsync(format);
    const thumbnail = await (await render(fullImage, longestSideOf('thumbnail', png))).saveAsync(format);
    return { width: full.width, height: full.height, uris: { full: full.uri, thumbnail: thumbnail.uri } };
  } finally {
    held.forEach((shared) => shared.release());
  }
}
