import { choose, fillIn, goBack, openTab, tap, tick } from '../support/controls';
import { catchDownload, lookAt, saveSample, test } from '../support/journey';

test.use({ now: '2027-03-09T11:45+11:00' });

test('the daily record', async ({ demoPage: page }) => {
  await tap(page, 'Check out');
  await lookAt(page, 'day-nobody');
  await tap(page, 'Go back');
  await tap(page, 'Check in');
  await fillIn(page, { Arrived: '08:00' });
  await lookAt(page, 'day-check-in');
  await tap(page, 'Save');
  await tap(page, 'Lunch');
  await choose(page, 'All');
  await fillIn(page, { 'What was served': 'Chicken and vegetable rice' });
  await lookAt(page, 'day-meal');
  await tap(page, 'Adjust for Isla Murray');
  await choose(page.getByRole('dialog'), 'Some');
  await lookAt(page, 'day-adjust');
  await tap(page, 'Done');
  await tap(page, 'Save');
  await tap(page, 'Activity');
  await lookAt(page, 'day-activity');
  await goBack(page);
  await tap(page, 'Sleep');
  await tick(page, 'Mia');
  await tick(page, 'Arjun');
  await lookAt(page, 'day-sleep');
  await tap(page, 'Save');
  await page.getByText('Sleep saved').waitFor();
  await page.getByText('Sleep saved').waitFor({ state: 'hidden' });
  await lookAt(page, 'day-home');
  await tap(page, /^Isla Murray/);
  await openTab(page, 'Daily Record');
  await tap(page, 'Previous day');
  await lookAt(page, 'day-record');
  await tap(page, 'Previous day');
  await lookAt(page, 'day-record-empty');
});

test('the program web', async ({ demoPage: page }) => {
  await tap(page, 'Program Web');
  await lookAt(page, 'web-list');
  await tap(page, 'New web');
  await lookAt(page, 'web-new');
  await goBack(page);
  await tap(page, /^Who lives in our garden/);
  await lookAt(page, 'web');
  await choose(page, 'Build a bug hotel');
  await tap(page, 'Zoom in');
  await lookAt(page, 'web-chosen');
  await tap(page, 'Change');
  await lookAt(page, 'web-branch');
  await goBack(page);
  await tap(page, 'Share');
  await saveSample('program-web.pdf', (await catchDownload(page, () => tap(page, 'Save PDF'))).bytes);
});
