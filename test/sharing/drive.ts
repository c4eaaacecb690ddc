import { expect, type Page } from '@playwright/test';
import JSZip from 'jszip';
import { extractText } from 'unpdf';

import { demoDailyRecords } from '../../dev/demo/records/dailyRecords';
import { shiftDay } from '../../mobile/src/domain/dates';
import { button, field, tap } from '../support/controls';
import { catchDownload } from '../support/files';
import { putOnServer } from '../sync/putOnServer';

export const leftOut = (page: Page) => page.getByRole('group', { name: 'Left out' }).last();

/** From anywhere, to the Share screen of the record that a search finds. */
export async function shareRecord(page: Page, words: string, title = new RegExp(words)) {
  if (!(await button(page, 'Search').isVisible())) await page.reload();
  await tap(page, 'Search');
  await field(page, 'Search everything').fill(words);
  await button(page, title).first().click();
  await tap(page, 'Share');
}

/** From a list of children. */
export async function openPortfolio(page: Page, fullName: string) {
  await tap(page, new RegExp(`^${fullName}`));
  await tap(page, 'More');
  await tap(page, /^Export portfolio/);
}

/** The demo service's records stop at yesterday. This logs a usual day for today. */
export function logDemoDay(uid: string, today: string) {
  const records = demoDailyRecords(shiftDay(today, 1)).filter(({ date }) => date === today);
  return putOnServer(
    uid,
    records.map((record) => ({ collection: 'dailyRecords', record })),
  );
}

/** The link to a composer that a button follows, caught before it opens another app, and the attachment. */
export async function compose(page: Page, label: string) {
  const caught = await page.evaluateHandle(() => {
    const link = { href: '' };
    HTMLAnchorElement.prototype.click = function (this: HTMLAnchorElement) {
      if (this.download) HTMLElement.prototype.click.call(this);
      else link.href = this.href;
    };
    return link;
  });
  const file = await catchDownload(page, () => button(page, label).last().click());
  const href = () => caught.evaluate((link) => link.href);
  await expect.poll(href).not.toBe('');
  const { protocol, pathname, searchParams } = new URL(await href());
  const [subject, body] = [searchParams.get('subject'), searchParams.get('body')];
  return { to: protocol + decodeURIComponent(pathname), subject, body, file };
}

/** The image that an action downloads, with the words and the number of photos that were drawn into it. */
export async function catchImage(page: Page, action: () => Promise<unknown>) {
  const drawings = await page.evaluateHandle(() => {
    const blobs: Blob[] = [];
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob: Blob) => {
      if (blob.type === 'image/svg+xml') blobs.push(blob);
      return createObjectURL(blob);
    };
    return blobs;
  });
  const file = await catchDownload(page, action);
  expect(file.bytes.toString('hex', 0, 3), 'a JPEG').toBe('ffd8ff');
  const drawn = await drawings.evaluate(async (blobs) => {
    const svg = new DOMParser().parseFromString(await new Blob(blobs).text(), 'text/html');
    const words = [...svg.querySelectorAll('text')].map(({ textContent }) => textContent).join(' ');
    return { words, photos: svg.querySelectorAll('image').length };
  });
  return { ...file, ...drawn };
}

export async function pdfText(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.join(' ').replace(/\s+/g, ' ');
}

export function pdfPhotoCount(bytes: Buffer) {
  return bytes.toString('latin1').split('/DCTDecode').length - 1;
}

export const savePdf = (page: Page) => catchDownload(page, () => tap(page, 'Save PDF'));

/** The files in a ZIP, by path. It rejects if any fails its checksum. */
export async function unzip(bytes: Uint8Array) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const files: Record<string, Buffer> = {};
  for (const file of zip.file(/./)) files[file.name] = await file.async('nodebuffer');
  return files;
}
