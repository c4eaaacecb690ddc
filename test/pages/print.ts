import { readFileSync } from 'node:fs';

import type { Page as Tab } from '@playwright/test';
import chunk from 'lodash/chunk';

import { CHILDREN, clearedCreation, CONTEXT, type CreationDraft } from './fixtures';
import { PICTURES, type PictureName } from '../../dev/demo/pictureList';
import { fontFile } from '../../dev/tools/fontFile';
import type { TemplateId } from '../../mobile/src/pages/creations/catalogue';
import { layOutCreation } from '../../mobile/src/pages/creations/layOutCreation';
import { assetsOf, type Page } from '../../mobile/src/pages/page';
import { printHtml } from '../../mobile/src/pages/svg';
import { tap } from '../support/controls';

const WITH_DEMO_PICTURES = {
  children: CHILDREN.map((child) => ({ ...child, photoId: child.id })),
  sizeOf: (name: string) => PICTURES[name as PictureName],
};

/** A creation whose photo ids name demo pictures. */
export function clearedSample(id: TemplateId, draft: CreationDraft) {
  return clearedCreation(id, draft, WITH_DEMO_PICTURES);
}

export function layOutSample(id: TemplateId, draft: CreationDraft) {
  return layOutCreation(clearedSample(id, draft), CONTEXT);
}

function demoPicture(name: string) {
  return readFileSync(`dev/demo/pictures/${name}.jpg`);
}

/** Loads the HTML that a phone would print. */
export async function showPrintHtml(
  tab: Tab,
  pages: Page[],
  photoFile: (photoId: string) => Buffer = demoPicture,
) {
  const { fonts, photoIds } = assetsOf(pages);
  const assets = {
    fonts: Object.fromEntries(fonts.map((name) => [name, fontFile(name).toString('base64')])),
    photos: Object.fromEntries(photoIds.map((id) => [id, photoFile(id).toString('base64')])),
  };
  await tab.setContent(printHtml(pages, assets, 'Fairywren sample'));
  await tab.evaluate(() => document.fonts.ready);
}

export async function printToPdf(...args: Parameters<typeof showPrintHtml>) {
  await showPrintHtml(...args);
  return args[0].pdf({ preferCSSPageSize: true });
}

/** From the Share screen: a new tab that holds the very HTML that the app hands to a printer. */
export async function openPrintout(app: Tab) {
  await tap(app, 'Print');
  const html = await app.locator('#printing').getAttribute('srcdoc');
  const tab = await app.context().newPage();
  await tab.setContent(html);
  await tab.evaluate(() => document.fonts.ready);
  return tab;
}

/** The red, green and blue of each pixel of a PNG, once it is shrunk to the size. */
export async function pixelsOf(tab: Tab, png: Buffer, width: number, height: number) {
  const values = await tab.evaluate(
    async ([base64, resizeWidth, resizeHeight]) => {
      const file = new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]);
      const canvas = new OffscreenCanvas(resizeWidth, resizeHeight).getContext('2d');
      canvas.drawImage(
        await createImageBitmap(file, { resizeWidth, resizeHeight, resizeQuality: 'high' }),
        0,
        0,
      );
      return canvas.getImageData(0, 0, resizeWidth, resizeHeight).data.join();
    },
    [png.toString('base64'), width, height] as const,
  );
  return chunk(values.split(',').map(Number), 4).map((pixel) => pixel.slice(0, 3));
}
