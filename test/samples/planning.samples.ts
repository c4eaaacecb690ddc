import type { Page } from '@playwright/test';

import { button, fillIn, goBack, openTab, tap, tick } from '../support/controls';
import { catchDownload, lookAt, saveSample, test } from '../support/journey';

async function savePdf(page: Page, name: string) {
  const { bytes } = await catchDownload(page, () => tap(page, 'Save PDF'));
  await saveSample(`planning/${name}.pdf`, bytes);
}

test.use({ now: '2027-03-10T15:00+11:00' });

test('planning with no children', async ({ emptyPage: page }) => {
  await openTab(page, 'Planning');
  await lookAt(page, 'week-no-children');
  await tap(page, 'More');
  await tap(page, /^Days and parts of the day/);
  await lookAt(page, 'week-layout');
});

test('filling and printing a week', async ({ demoPage: page }) => {
  await openTab(page, 'Planning');
  await lookAt(page, 'week');
  await tap(page, 'Wall program');
  await savePdf(page, 'wall-program-light-week');
  await goBack(page);
  await tap(page, 'Next week');
  await lookAt(page, 'week-empty');
  await tap(page, 'Add to Tuesday');
  await lookAt(page, 'week-add');
  await tap(page, 'Close');
  await tap(page, 'Fill my week');
  await lookAt(page, 'week-fill');
  await tap(page, /^Add \d+ plans/);
  await tap(page, 'Add a focus for the week');
  await fillIn(page, { 'This week’s focus': 'Diggers, ditches and the small creatures under our feet' });
  await tap(page, 'Save');
  await lookAt(page, 'week-full');
  await button(page, 'Wall program').last().click();
  await lookAt(page, 'week-wall-program');
  await savePdf(page, 'wall-program');
  await goBack(page);
  await tap(page, 'Working copy');
  await savePdf(page, 'working-copy');
});

test('the coordinator pack', async ({ demoPage: page }) => {
  await openTab(page, 'Planning');
  await tap(page, 'It just happened');
  await lookAt(page, 'plan-just-happened');
  await goBack(page);
  await tap(page, /^Family input/);
  await lookAt(page, 'week-family-input');
  await goBack(page);
  await tap(page, 'Coordinator pack');
  await tap(page, 'Pick all');
  await lookAt(page, 'week-pack');
  await tap(page, 'Preview the pack');
  await savePdf(page, 'coordinator-pack');
});

test('a plan from start to finish', async ({ demoPage: page }) => {
  await tap(page, /^Arjun Rao/);
  await tap(page, /Arjun passed the roadworks/);
  await tap(page, 'Plan from this');
  await lookAt(page, 'plan-editor-new');
  await page.getByRole('radiogroup', { name: 'Matching experiences' }).getByRole('radio').first().click();
  await tick(page, 'Isla');
  await tap(page, 'Link what it responds to');
  await lookAt(page, 'plan-links');
  await button(page.getByRole('dialog'), 'Done').click();
  await lookAt(page, 'plan-editor');
  await tap(page, 'Save');
  await lookAt(page, 'plan');
  await tap(page, 'More');
  await tap(page, 'Move');
  await tick(page, /^Mon/);
  await lookAt(page, 'plan-move');
  await tap(page, 'Close');
  await tap(page, 'More');
  await tap(page, 'Repeat');
  await lookAt(page, 'plan-repeat');
  await tap(page, 'Close');
  await tap(page, 'Share');
  await savePdf(page, 'plan');
  await goBack(page);
  await tap(page, 'Evaluate');
  await page.getByRole('radio', { name: 'Loved it' }).click();
  await fillIn(page, { 'About Arjun': 'Told Isla where each pipe should go, and waited while she dug.' });
  await lookAt(page, 'plan-evaluate');
  await tap(page, 'Save');
  await lookAt(page, 'plan-evaluated');
});
