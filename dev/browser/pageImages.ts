import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import { encodeToBase64, PDFDocument } from 'pdf-lib/cjs';

import { paperSize, type FontName } from '../../mobile/src/pages/page';
import { pageSvg } from '../../mobile/src/pages/svg';
import { loadAssets, type Printable } from '../../mobile/src/services/outputs';
import { PAGE_FONTS } from '../../mobile/src/services/pageFonts';

export const readFont = memoize(async (font: FontName): Promise<string> => {
  const response = await fetch(Asset.fromModule(PAGE_FONTS[font]).uri);
  return encodeToBase64(new Uint8Array(await response.arrayBuffer()));
});

/** The pages, one above the other, as a JPEG of the given width. */
export async function jpegOf(printable: Printable, width: number): Promise<Blob> {
  const assets = await loadAssets(printable, readFont);
  const canvas = new OffscreenCanvas(
    width,
    sumBy(printable.pages, (page) => (page.height * width) / page.width),
  );
  let top = 0;
  for (const page of printable.pages) {
    const image = new Image();
    image.src = URL.createObjectURL(new Blob([pageSvg(page, assets)], { type: 'image/svg+xml' }));
    await image.decode();
    const height = (page.height * width) / page.width;
    canvas.getContext('2d')?.drawImage(image, 0, top, width, height);
    URL.revokeObjectURL(image.src);
    top += height;
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
}

export async function pdfBytes(printable: Printable): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await PDFDocument.create();
  for (const page of printable.pages) {
    const { width, height } = paperSize(page);
    const jpeg = await jpegOf({ ...printable, pages: [page] }, Math.round(width * 2.8));
    pdf.addPage([width, height]).drawImage(await pdf.embedJpg(await jpeg.arrayBuffer()), { width, height });
  }
  return new Uint8Array(await pdf.save());
}
