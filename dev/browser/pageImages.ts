import { Buffer } from 'buffer';

import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import type { FontName, Page } from '../../mobile/src/pages/page';
import { pageSvg } from '../../mobile/src/pages/svg';
import { loadAssets, type Printable } from '../../mobile/src/services/outputs';
import { PAGE_FONTS } from '../../mobile/src/services/pageFonts';

/** Kept once fetched, so that pages can still be made after the connection drops. */
export const fontBytes = memoize((font: FontName): Promise<Uint8Array> =>
  fetch(Asset.fromModule(PAGE_FONTS[font]).uri, { cache: 'force-cache' }).then(
    async (response) => new Uint8Array(await response.arrayBuffer()),
    (error: unknown) => {
      fontBytes.cache.delete(font);
      throw error;
    },
  ),
);

export async function readFont(font: FontName): Promise<string> {
  return Buffer.from(await fontBytes(font)).toString('base64');
}

/** The pages, one above the other, as a JPEG of the given width. */
export async function jpegOf(printable: Printable, width: number): Promise<Blob> {
  const assets = await loadAssets(printable, readFont);
  const heightOf = (page: Page): number => Math.round((page.height * width) / page.width);
  const canvas = new OffscreenCanvas(width, sumBy(printable.pages, heightOf));
  let top = 0;
  for (const page of printable.pages) {
    const image = new Image();
    image.src = URL.createObjectURL(new Blob([pageSvg(page, assets)], { type: 'image/svg+xml' }));
    await image.decode();
    canvas.getContext('2d')?.drawImage(image, 0, top, width, heightOf(page));
    URL.revokeObjectURL(image.src);
    top += heightOf(page);
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}
