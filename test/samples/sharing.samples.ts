import type { Page } from '@playwright/test';

import { compose, logDemoDay, openPortfolio, shareRecord } from '../sharing/drive';
import { button, fillIn, goBack, openTab, tap, tick } from '../support/controls';
import { catchDownload, lookAt, saveSample, test } from '../support/journey';
import { addChild, observe } from '../support/records';

test.use({ now: '2027-03-11T18:30+11:00' });

async function keep(page: Page, label: string, name: string) {
  await saveSample(name, (await catchDownload(page, () => tap(page, label))).bytes);
}

test('each kind of record as a PDF and a post', async ({ demoPage: page }) => {
  async function keepBoth(name: string, posted = true) {
    await keep(page, 'Save PDF', `sharing/${name}.pdf`);
    await tap(page, 'Social');
    if (!posted) return;
    await button(page, 'Share image').waitFor();
    if (await button(page, 'No for Noah').isVisible()) await tap(page, 'No for Noah');
    await keep(page, 'Share image', `sharing/${name}-social.jpg`);
  }

  for (const [name, words, title, posted] of [
    ['observation', 'Teddy kept sliding', undefined, true],
    ['evaluation', 'treats a collapse', /2027/, false],
    ['plan', 'Snail trails', undefined, true],
    ['daily-record', 'Isla library', /^Daily record/, true],
    ['reflection', 'Whose spill is it', undefined, false],
    ['program-web', 'Who lives in our garden', undefined, true],
    ['group-story', 'A river appeared', /A bridge for Teddy/, true],
  ] as const) {
    await shareRecord(page, words, title);
    await keepBoth(name, posted);
  }
  await page.reload();
  await openTab(page, 'Planning');
  await button(page, 'Wall program').last().click();
  await keepBoth('week');
});

test('sharing a group story', async ({ demoPage: page }) => {
  await shareRecord(page, 'A river appeared', /A bridge for Teddy/);
  await openTab(page, 'Families');
  await lookAt(page, 'share');
  for (const way of ['E-mail', 'Social', 'Image']) {
    await tap(page, way);
    await lookAt(page, `share-${way.toLowerCase()}`);
    await tap(page, 'Close');
  }
  await tap(page, 'Portfolio');
  await lookAt(page, 'portfolio-whose');
  await shareRecord(page, 'Whose spill is it');
  await tap(page, 'Social');
  await lookAt(page, 'share-never-posted');
});

test('the privacy gate’s questions', async ({ emptyPage: page }) => {
  await addChild(page, 'Alexandria-Josephine Featherstonehaugh-Nguyễn');
  await addChild(page, 'Mia Green');
  const narrative = 'Green paint ran down the easel, and Alexandria-Josephine called Mia over to watch it.';
  await observe(page, 'Alexandria-Josephine', narrative, { pictures: ['painting'] });
  await tap(page, 'Share');
  await tap(page, /^In this photo/);
  await lookAt(page, 'share-who-is-in-it');
  await tick(page, 'Alexandria-Josephine');
  await tap(page, 'Done');
  await lookAt(page, 'share-questions');
  await tap(page, 'Not sure: leave out for now');
  await tap(page, 'Message');
  await lookAt(page, 'share-no-contact');
  await tap(page, 'Close');
  await tap(page, 'Social');
  await lookAt(page, 'share-social-asks');
});

test('sending today home', async ({ demoPage: page, demoAccount }) => {
  await tap(page, /^Send today home/);
  await lookAt(page, 'send-today-empty');
  await logDemoDay(demoAccount.uid, '2027-03-11');
  await page.getByRole('radio', { name: 'Isla and Jack' }).click();
  await lookAt(page, 'send-today');
  await saveSample('sharing/day-message.jpg', (await compose(page, 'Message')).file.bytes);
});

test('exporting', async ({ demoPage: page }) => {
  await openPortfolio(page, 'Mia Green');
  await lookAt(page, 'portfolio');
  await keep(page, 'Export ZIP', 'portfolio.zip');
  await fillIn(page, { From: '2020-01-01', To: '2020-01-31' });
  await lookAt(page, 'portfolio-empty');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Settings');
  await lookAt(page, 'export-ready');
  await tap(page, 'Dismiss export');
  await tap(page, /^Export everything/);
  await lookAt(page, 'export-everything');
});
