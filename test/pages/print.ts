import { readFileSync } from 'node:fs';

import type { Page as Tab } from '@playwright/test';

import { CHILDREN, clearedCreation, CONTEXT, type CreationDraft } from './fixtures';
import { PICTURES, type PictureName } from '../../dev/demo/pictureList';
import { fontFile } from '../../dev/tools/fontFile';
import type { TemplateId } from '../../mobile/src/pages/creations/catalogue';
import { layOutCreation } from '../../mobile/src/pages/creations/layOutCreation';
import { assetsOf, type Page } from '../../mobile/src/pages/page';
import { printHtml } from '../../mobile/src/pages/svg';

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
