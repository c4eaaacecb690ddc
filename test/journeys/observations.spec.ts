import { button, field, fillIn, goBack, openTab, shown, tap, tick } from '../support/controls';
import { expect, test } from '../support/journey';
import { addChild, observe } from '../support/records';

test('acceptance 4: an observation before the evaluation period cannot be linked', async ({
  emptyPage: page,
}) => {
  await addChild(page);
  for (const [narrative, date] of [
    ['The day before', '2026-02-28'],
    ['The first day', '2026-03-01'],
  ]) {
    await observe(page, 'Mia', narrative, { date, tags: ['4.2'] });
    await goBack(page);
  }
  await tap(page, /^Mia Green/);
  await openTab(page, 'Evaluations');
  await tap(page, 'New evaluation');
  await fillIn(page, { 'Period start': '2026-03-01', 'Period end': '2026-02-01' });
  await tap(page, 'Save');
  await expect(shown(page, 'The period must end on or after its start')).toBeVisible();

  await fillIn(page, { 'Period end': '2026-03-31' });
  await tap(page, 'Link observations');
  await expect(page.getByRole('dialog').getByRole('checkbox')).toHaveText([/The first day/]);
  await tick(page, /The first day/);
  await tap(page, 'Done');
  await expect(button(page, /^Remove EYLF 4.2/)).toBeVisible();
});

test('work cut off mid-sentence is there on return', async ({ emptyPage: page }) => {
  await page.clock.install();
  await addChild(page);
  await tap(page, 'Observe Mia');
  await fillIn(page, { 'What happened': 'Mia stacked the blocks until' });
  await page.clock.runFor(6000);
  await page.reload();
  await tap(page, /^Mia Green/);
  await expect(button(page, /^Mia stacked the blocks until.*Draft/)).toBeVisible();

  await openTab(page, 'Evaluations');
  await tap(page, 'New evaluation');
  await fillIn(page, { 'Analysis of learning': 'She is testing' });
  await page.clock.runFor(6000);
  await page.reload();
  await tap(page, 'Continue');
  await expect(field(page, 'Analysis of learning')).toHaveValue('She is testing');
  await tap(page, 'Discard');
  await expect(field(page, 'Analysis of learning')).toHaveValue('');
});

test('"Also record for…" gives a school child a copy in his own framework', async ({ emptyPage: page }) => {
  await addChild(page);
  await addChild(page, 'Jack Murray', '2018-06-01');
  await observe(page, 'Mia', 'They built a bridge.', { tags: ['4.2'] });
  await tap(page, /^Also record for/);
  await tick(page, 'Jack');
  await tap(page, 'Copy observation');
  await goBack(page);
  await tap(page, /^Jack Murray/);
  await tap(page, /^They built a bridge/);
  await expect(shown(page, /^MTOP 4.2/)).toBeVisible();
});
