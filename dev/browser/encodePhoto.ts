import {
  JPEG_QUALITY,
  longestSideOf,
  type EncodedPhoto,
  type PhotoSize,
} from '../../mobile/src/services/photos';

/** The phone's library also runs in a browser, but resizes in JavaScript there, which takes seconds a photo. */
export async function encodeInBrowser(uri: string, png = false): Promise<EncodedPhoto> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());

  function draw(size: PhotoSize): { width: number; height: number; address: string } {
    const scale = Math.min(1, longestSideOf(size, png) / Math.max(upright.width, upright.height));
    const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
    const [width, height] = [scaled(upright.width), scaled(upright.height)];
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(upright, 0, 0, width, height);
    return { width, height, address: canvas.toDataURL(png ? 'image/png' : 'image/jpeg', JPEG_QUALITY) };
  }

  const [{ address, ...size }, thumbnail] = [draw('full'), draw('thumbnail')];
  upright.close();
  return { ...size, uris: { full: address, thumbnail: thumbnail.address } };
}
