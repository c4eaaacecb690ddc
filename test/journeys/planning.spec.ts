import type { Page } from '@playwright/test';

import {
  button,
  choose,
  countTaps,
  field,
  fillIn,
  goBack,
  openTab,
  shown,
  tap,
  tick,
} from '../support/controls';
import { catchDownload, expect, pdfPageCount, test } from '../support/journey';

const CHILDREN = ['Arjun', 'Isla', 'Jack', 'Max', 'Mia', 'Noah', 'Ruby'];

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

test.describe('on Sunday night', () => {
  test.use({ now: '2027-03-14T20:00+11:00' });

  test('an empty week becomes a wall program for all seven children in 4 taps', async ({
    demoPage: page,
  }) => {
    const taps = await countTaps(page, async () => {
      await openTab(page, 'Planning');
      await expect(shown(page, 'Next week')).toBeVisible();
      await expect(button(page, /^Plan for /)).toHaveCount(7);
      await tap(page, 'Fill my week');
      await tap(page, 'Add 20 plans to my week');
      await expect(shown(page, 'Something is planned for all 7 children')).toBeVisible();
      await button(page, 'Wall program').last().click();
    });
    expect(taps).toBe(4);

    const program = group(page, 'Page 1');
    for (const name of CHILDREN) await expect(program).toContainText(name);
    await expect(program).not.toContainText(/Murray|allerg|learning to pour|must avoid/i);
    const { bytes } = await catchDownload(page, () => tap(page, 'Save PDF'));
    expect(await pdfPageCount(bytes)).toBe(1);
  });

  test('proposals can be swapped or left out, and accepting them can be undone', async ({
    demoPage: page,
  }) => {
    await openTab(page, 'Planning');
    await tap(page, 'Fill my week');
    const firstTitle = async () =>
      (
        await button(page, /^Swap /)
          .first()
          .getAttribute('aria-label')
      )?.replace('Swap ', '');
    const proposed = await firstTitle();
    await tap(page, `Swap ${proposed}`);
    const swappedIn = await firstTitle();
    await button(page, /^Leave out /)
      .last()
      .click();
    await tap(page, 'Add 19 plans to my week');

    await expect(button(page, `Options for ${swappedIn}`)).toBeVisible();
    await expect(button(page, `Options for ${proposed}`)).toHaveCount(0);
    await tap(page, 'Undo');
    await expect(button(page, /^Options for /)).toHaveCount(0);

    await tap(page, 'Sort out');
    await tick(page, /^The teddies’ classroom/);
    await tap(page, 'Carry over 1');
    await expect(button(group(page, 'Tuesday'), /^Options for /)).toHaveCount(1);
    await tap(page, 'More');
    await tap(page, 'Copy last week');
    await expect(button(page, /^Options for /)).toHaveCount(7);
  });

  test('a week later, she carries over what did not happen and marks the rest done', async ({
    demoPage: page,
  }) => {
    await openTab(page, 'Planning');
    await tap(page, 'Fill my week');
    await tap(page, 'Add 20 plans to my week');
    await expect(button(page, 'Undo')).toBeVisible();

    await page.clock.setSystemTime('2027-03-18T09:00+11:00');
    await page.reload();
    await openTab(page, 'Planning');
    await expect(button(page, /^Options for /)).toHaveCount(8);
    await tap(page, 'Show 12 plans from earlier this week');
    await expect(button(page, /^Options for /)).toHaveCount(20);

    await page.clock.setSystemTime('2027-03-21T20:00+11:00');
    await page.reload();
    await openTab(page, 'Planning');
    await tap(page, 'Sort out');
    await page.getByRole('checkbox').first().click();
    await tap(page, 'Carry over 1, mark 19 done');
    await expect(button(group(page, 'Monday'), /^Options for /)).toHaveCount(1);
    await tap(page, 'Previous week');
    await expect(button(page, /Done$/)).toHaveCount(19);
  });

  test('a caution follows a plan to a day when the baby comes', async ({ demoPage: page }) => {
    await openTab(page, 'Planning');
    await tap(page, 'Plan for Mia');
    await fillIn(page, { 'Your own idea': ' Threading beads ' });
    await tap(page, 'Add');
    await tap(page, 'Options for Threading beads');
    await tap(page, 'Move');
    await tick(page, /^Fri 19 Mar/);
    await expect(shown(page, /out of reach of Isla\.$/)).toBeVisible();
    await tick(page, /^Wed 17 Mar/);
    await tap(page, 'Move to Wed 17 Mar');

    await tap(group(page, 'Wednesday'), /^Threading beads.*Small parts.*Mia away/);
    await expect(shown(page, /out of reach of Isla and Noah\.$/)).toBeVisible();
  });
});

test.describe('during the week', () => {
  test.use({ now: '2027-03-10T15:00+11:00' });

  test('an open observation becomes a saved plan in 2 taps', async ({ demoPage: page }) => {
    await tap(page, /^Arjun Rao/);
    await tap(page, /Arjun passed the roadworks/);
    const taps = await countTaps(page, async () => {
      await tap(page, 'Plan from this');
      await expect(
        page.getByRole('radiogroup', { name: 'Matching experiences' }).getByRole('radio'),
      ).toHaveCount(3);
      await tap(page, 'Save');
    });
    expect(taps).toBe(2);
    await expect(page.getByRole('heading', { name: 'Exploring diggers and trucks' })).toBeVisible();
    await expect(shown(page, /^Thursday 11 March 2027/)).toBeVisible();
    await expect(shown(page, 'For Arjun')).toBeVisible();
    await goBack(page);
    await expect(button(page, /^Exploring diggers and trucks/)).toBeVisible();
  });

  test('a planned experience is evaluated in 4 taps, and leads on', async ({ demoPage: page }) => {
    await openTab(page, 'Planning');
    const taps = await countTaps(page, async () => {
      await tap(page, /^Who lives under here/);
      await tap(page, 'Evaluate');
      await choose(page, 'Loved it');
      await fillIn(page, { 'About Arjun': 'Found a slater.' });
      await tap(page, 'Save');
    });
    expect(taps).toBe(4);
    await expect(shown(page, 'Evaluated')).toBeVisible();
    await expect(shown(page, 'Found a slater.')).toBeVisible();

    await tap(page, 'Extend it');
    await expect(field(page, 'Title')).toHaveValue(/^Going further: Who lives under here/);
    await tap(page, 'Save');
    await expect(page.getByRole('heading', { name: 'It grew from' })).toBeVisible();
  });

  test('acceptance 5: a done plan cannot be marked evaluated without a follow-up note', async ({
    demoPage: page,
  }) => {
    await openTab(page, 'Planning');
    await tap(group(page, 'Monday'), /Done$/);
    await tap(page, 'Edit');
    await choose(page, 'Evaluated');
    await fillIn(page, { 'Follow-up note': '   ' });
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText(
      'Write a follow-up note before marking this plan evaluated',
    );
    await goBack(page);
    await expect(shown(page, 'Done')).toBeVisible();
  });

  test('the coordinator pack is ready in 3 taps', async ({ demoPage: page }) => {
    const taps = await countTaps(page, async () => {
      await openTab(page, 'Planning');
      await tap(page, 'Coordinator pack');
      await tap(page, 'Preview the pack');
    });
    expect(taps).toBe(3);
    await expect(group(page, 'Page 1')).toContainText(/1\.3\.1.*1\.3\.2.*1\.3\.3/);
  });

  test('she renames a part of the day, works a Saturday and notes what a family said', async ({
    emptyPage: page,
  }) => {
    await openTab(page, 'Planning');
    await tap(page, 'More');
    await tap(page, /^Days and parts of the day/);
    await fillIn(page, { 'Part 1': 'Art table' });
    await tick(page, 'Sat');
    await tap(page, 'Save');

    await tap(page, /^Family input/);
    await fillIn(page, { 'What did they suggest?': 'Could they do some baking?' });
    await tap(page, 'Save');
    await expect(page.getByRole('tab', { name: 'Follow up (1)' })).toBeVisible();
    await tap(page, 'Plan it');
    await fillIn(page, { 'Planned date': '2027-03-13' });
    await choose(page, 'Art table');
    await tap(page, 'Save');
    await expect(shown(page, /^A family suggested/)).toBeVisible();
    await goBack(page);

    await page.setViewportSize({ width: 768, height: 1024 });
    await expect(group(page, 'Saturday, Art table')).toContainText('Exploring cooking');
    await expect(page.getByRole('tab', { name: 'Follow up', exact: true })).toBeVisible();
  });
});
