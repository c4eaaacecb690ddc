import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

const ROOT = join(__dirname, '../..');

/** The file that an action downloads. */
export async function catchDownload(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 120_000 }), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Answers the camera or album that an action opens with demo pictures, such as "snail". */
export async function pickPictures(page: Page, action: () => Promise<unknown>, names: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles(names.map((name) => join(ROOT, 'dev/demo/pictures', `${name}.jpg`)));
}

export async function pdfPageCount(bytes: Uint8Array) {
  return (await PDFDocument.load(bytes)).getPageCount();
}

/** Writes a file under out/samples/. */
export async function saveSample(name: string, contents: Uint8Array | string) {
  const path = join(ROOT, 'out/samples', name);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, contents);
}
