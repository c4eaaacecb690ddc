import { COLLECTION_NAMES } from '@fairywren/common';
import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { COLLECTIONS, type Filed } from '../../mobile/src/domain/collections';
import { leftOut, openPortfolio, pdfPhotoCount, pdfText, shareRecord, unzip } from '../sharing/drive';
import { MIA, observation, photoOf } from '../sharing/service';
import { button, fillIn, goBack, openTab, shown, tap } from '../support/controls';
import { catchDownload, expect, grantEntitlement, test } from '../support/journey';
import { addChild, observe } from '../support/records';
import { putOnServer } from '../sync/putOnServer';

test.use({ now: '2027-04-08T18:30+10:00' });

async function exportZip(page: Page, label = 'Export ZIP') {
  const { name, bytes } = await catchDownload(page, () => tap(page, label));
  return { name, files: await unzip(bytes) };
}

/** An observation of Mia made on another device, whose photo never came across. */
function seenElsewhere(date: string, bytes: number): Filed[] {
  const id = `${date}-photo`;
  return [
    { collection: 'photos', record: { ...photoOf('mia'), id, bytes } },
    { collection: 'observations', record: observation('mia', 'Mia dug a moat.', { date, photoIds: [id] }) },
  ];
}

test('acceptance 9: a portfolio for March holds one PDF for each record, and the photos', async ({
  emptyPage: page,
}) => {
  await addChild(page);
  for (const [narrative, date, ...pictures] of [
    ['The day before.', '2027-02-28'],
    ['Mia met a snail.', '2027-03-01', 'snail', 'magnifier'],
    ['Mia built a tower.', '2027-03-31', 'tower'],
    ['It fell down.', '2027-03-31'],
    ['The day after.', '2027-04-01'],
  ]) {
    await observe(page, 'Mia', narrative, { date, pictures });
    await goBack(page);
  }
  await openPortfolio(page, 'Mia Green');
  await fillIn(page, { From: '2027-03-02', To: '2027-03-30' });
  await expect(shown(page, 'Nothing to export')).toBeVisible();
  await expect(button(page, 'Export ZIP')).toBeDisabled();

  await fillIn(page, { From: '2027-03-01', To: '2027-03-31' });
  const { name, files } = await exportZip(page);
  expect(name).toBe('2027-03-01 to 2027-03-31 Portfolio - Mia Green.zip');
  expect(Object.keys(files)).toEqual([
    'Observations/2027-03-01 Observation - Mia.pdf',
    'Observations/2027-03-31 Observation - Mia.pdf',
    'Observations/2027-03-31 Observation - Mia (2).pdf',
    'Photos/2027-03-01 Observation - Mia.jpg',
    'Photos/2027-03-01 Observation - Mia (2).jpg',
    'Photos/2027-03-31 Observation - Mia.jpg',
  ]);
  const [snail, second, third, ...photos] = Object.values(files);
  expect(await pdfText(snail)).toMatch(/Mia Green Monday 1 March 2027.*Mia met a snail\./);
  expect(photos.map((photo) => snail.includes(photo))).toEqual([true, true, false]);
  const sameDay = await Promise.all([second, third].map(pdfText));
  expect(sameDay.map((words) => /built a tower|fell down/.exec(words)?.[0]).sort()).toEqual([
    'built a tower',
    'fell down',
  ]);
});

test('over 500 MB she narrows the range, and a missing photo is reported but stops nothing', async ({
  emptyPage: page,
  account,
}) => {
  await putOnServer(account.uid, [
    { collection: 'children', record: MIA },
    ...seenElsewhere('2027-02-01', 260e6),
    ...seenElsewhere('2027-03-01', 300e3),
  ]);
  await openPortfolio(page, 'Mia Green');
  await expect(shown(page, /over 500 MB\. Narrow the date range/)).toBeVisible();
  await expect(button(page, 'Export ZIP')).toBeDisabled();

  await fillIn(page, { From: '2027-03-01' });
  const pdfs = Object.values((await exportZip(page)).files);
  expect(await Promise.all(pdfs.map(pdfText))).toEqual([expect.stringContaining('Mia dug a moat.')]);
  expect(pdfs.map(pdfPhotoCount)).toEqual([0]);
  await tap(page, 'See which');
  await expect(shown(page, 'Photos/2027-03-01 Observation - Mia.jpg')).toBeVisible();

  await shareRecord(page, 'moat', /Mia dug a moat/);
  await expect(leftOut(page)).toContainText('A photo that is not on this device.');
});

test('she keeps working while a portfolio is made, and cancelling leaves no file', async ({
  emptyPage: page,
  account,
}) => {
  const records = range(300).map((count): Filed => ({
    collection: 'observations',
    record: observation('mia', `Mia counted to ${count}.`),
  }));
  await putOnServer(account.uid, [{ collection: 'children', record: MIA }, ...records]);
  await openPortfolio(page, 'Mia Green');
  await expect(shown(page, /^300 PDFs and 0 photos/)).toBeVisible();
  await tap(page, 'Export ZIP');
  await goBack(page);
  await expect(page.getByRole('tab', { name: 'Evaluations' })).toBeVisible();
  await expect(shown(page, /^[1-9]\d* of 300 files/)).toBeVisible();
  await tap(page, 'Cancel export');
  await expect(page.getByRole('group', { name: 'Export' })).toBeHidden();
  const kept = await page.evaluate(async () =>
    Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  );
  expect(kept).toEqual([]);
});

test('both exports hold an archived child, and work after the subscription ends', async ({
  demoPage: page,
  demoAccount,
}) => {
  await tap(page, /^Mia Green/);
  await tap(page, 'More');
  await tap(page, /^Archive/);
  await expect(button(page, 'Undo')).toBeVisible();
  await grantEntitlement(demoAccount.uid, { status: 'expired', expiresAt: Date.UTC(2020, 0) });
  await page.reload();
  await expect(shown(page, /subscription has ended/)).toBeVisible();

  await openTab(page, 'Settings');
  await tap(page, /^Export everything/);
  const { files } = await exportZip(page);
  const read = (path: string) => JSON.parse(files[path].toString());
  const { counts, ...manifest } = read('manifest.json');
  expect(manifest).toMatchObject({ app: 'Fairywren', format: 1, part: 1, parts: 1, missingPhotoIds: [] });
  for (const name of COLLECTION_NAMES) {
    expect(COLLECTIONS[name].schema.array().parse(read(`records/${name}.json`))).toHaveLength(counts[name]);
  }
  expect(read('records/children.json')).toContainEqual(
    expect.objectContaining({ firstName: 'Mia', active: false }),
  );
  expect(Object.keys(files).filter((path) => path.startsWith('photos/'))).toHaveLength(counts.photos);

  await goBack(page);
  await tap(page, /^Archived children/);
  await openPortfolio(page, 'Mia Green');
  const portfolio = Object.entries((await exportZip(page)).files);
  expect([...new Set(portfolio.map(([path]) => path.split('/')[0]))].sort()).toEqual([
    'Creations',
    'Daily records',
    'Evaluations',
    'Observations',
    'Photos',
    'Plans',
  ]);
  const pdfs = portfolio.flatMap(([path, bytes]) => (path.endsWith('.pdf') ? [bytes] : []));
  const words = (await Promise.all(pdfs.map(pdfText))).join();
  expect(words).toContain('Mia counted the blocks');
  expect(words).not.toMatch(/Arjun found just the right block|Rao|Murray|Tran\b|Hale|allerg|Slow breath/);
});
