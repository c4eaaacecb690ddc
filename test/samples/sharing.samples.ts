import type { Page } from '@playwright/test';

import { openPortfolio, shareCreation } from '../sharing/drive';
import { button, fillIn, goBack, openTab, tap } from '../support/controls';
import { catchDownload, lookAt, saveSample, test } from '../support/journey';
import { addChild, observe } from '../support/records';

test.use({ now: '2027-03-11T17:00+11:00' });

async function keep(page: Page, label: string, name: string) {
  await saveSample(name, (await catchDownload(page, () => tap(page, label))).bytes);
}

test('sharing a group story', async ({ demoPage: page }) => {
  await shareCreation(page, 'A bridge for Teddy');
  await openTab(page, 'Families');
  await lookAt(page, 'share');
  await keep(page, 'Save PDF', 'sharing/group-story-for-each-family.pdf');
  await tap(page, 'E-mail');
  await lookAt(page, 'share-email');
  await tap(page, 'Close');
  await tap(page, 'Social');
  await lookAt(page, 'share-social');
  await keep(page, 'Share image', 'sharing/group-story-social.jpg');
});

test('the privacy gate’s questions', async ({ emptyPage: page }) => {
  await addChild(page, 'Alexandria-Josephine Featherstonehaugh-Nguyễn');
  await addChild(page, 'Mia Green');
  const narrative = 'Green paint ran down the easel, and Alexandria-Josephine called Mia over to watch it.';
  await observe(page, 'Alexandria-Josephine', narrative, { pictures: ['painting'] });
  await tap(page, 'Share');
  await lookAt(page, 'share-questions');
  await tap(page, 'Keep it');
  await tap(page, 'Yes for Mia');
  await tap(page, 'Message');
  await lookAt(page, 'share-no-contact');
  await tap(page, 'Close');
  await tap(page, 'Social');
  await lookAt(page, 'share-social-asks');
});

test('exporting', async ({ demoPage: page }) => {
  await openPortfolio(page, 'Mia Green');
  await keep(page, 'Export ZIP', 'portfolio.zip');
  await lookAt(page, 'portfolio');
  await fillIn(page, { From: '2020-01-01', To: '2020-01-31' });
  await tap(page, 'Dismiss export');
  await lookAt(page, 'portfolio-empty');
  await goBack(page);
  await button(page, /Mia/)
    .filter({ has: page.getByRole('img') })
    .first()
    .click();
  await tap(page, 'Share');
  await lookAt(page, 'share-observation');
  await tap(page, 'Social');
  await keep(page, 'Share image', 'sharing/observation-social.jpg');
  await page.reload();
  await openTab(page, 'Settings');
  await tap(page, /^Export everything/);
  await lookAt(page, 'export-everything');
});
