import type { Page } from '@playwright/test';

import {
  button,
  choose,
  countTaps,
  fillIn,
  goBack,
  openTab,
  radio,
  shown,
  tap,
  tick,
} from '../support/controls';
import { expect, pickPictures, test } from '../support/journey';
import { addChild, openPhotoSources } from '../support/records';

async function openDay(page: Page, name: string) {
  await tap(page, new RegExp(`^${name}`));
  await openTab(page, 'Daily Record');
}

for (const [timezoneId, offset] of Object.entries({
  'Australia/Sydney': '+11:00',
  'Australia/Perth': '+08:00',
  'Pacific/Auckland': '+13:00',
})) {
  test.describe(`on a Tuesday in ${timezoneId}`, () => {
    test.use({ timezoneId, now: `2027-03-09T07:30${offset}`, viewport: { width: 360, height: 640 } });

    test('checking in takes 2 taps and lunch for four 3, and both count at 15:00', async ({
      demoPage: page,
    }) => {
      const withoutScrolling = (...controls) =>
        countTaps(page, async () => {
          for (const control of controls) {
            await expect(control).toBeInViewport({ ratio: 1 });
            await control.click();
          }
        });
      async function openAt(time: string) {
        await expect(shown(page, /saved for 4 children/)).toBeVisible();
        await page.clock.setSystemTime(`2027-03-09T${time}${offset}`);
        await page.reload();
      }

      expect(await withoutScrolling(button(page, 'Check in'), button(page, 'Save'))).toBe(2);
      await openAt('11:45');
      expect(await withoutScrolling(button(page, 'Lunch'), radio(page, 'All'), button(page, 'Save'))).toBe(3);
      await openAt('15:00');

      await expect(shown(page, 'Arjun, Isla, Mia and Noah are here')).toBeVisible();
      await expect(shown(page, '1 meal')).toHaveCount(4);
      await openDay(page, 'Isla Murray');
      await expect(button(page, /^07:3\d · Arrived/)).toBeVisible();
      await expect(button(page, /^11:4\d · Lunch Ate all Egg/)).toBeVisible();
    });
  });
}

test('acceptance 6: a sleep that ends before it starts is refused', async ({ emptyPage: page }) => {
  await addChild(page);
  await openDay(page, 'Mia Green');
  await tap(page, 'New entry');
  await tap(page.getByRole('dialog'), 'Sleep');
  await fillIn(page, { 'Fell asleep': '13:00', Woke: '12:00' });
  await tap(page, 'Save');
  await expect(shown(page, 'A sleep must end after it starts')).toBeVisible();

  await fillIn(page, { 'Fell asleep': '19:30', Woke: '06:10' });
  await page.locator('input[aria-label="Wakes the next day"]').check();
  await tap(page, 'Save');
  await expect(shown(page, '10 h 40 min')).toBeVisible();
});

test.describe('through the day', () => {
  test.use({ now: '2027-03-09T12:30+11:00' });

  test('one child is adjusted, a sleep is ended later, and entries are changed and removed', async ({
    demoPage: page,
  }) => {
    await tap(page, 'Lunch');
    await expect(page.getByText(/Isla: Egg/)).toBeVisible();
    await fillIn(page, { 'What was served': ' Dhal ' });
    await tap(page, 'Adjust for Isla Murray');
    await choose(page.getByRole('dialog'), 'Some');
    await tap(page, 'Done');
    await tap(page, 'Save');

    await tap(page, 'Sleep');
    await tick(page, 'Mia');
    await fillIn(page, { 'Fell asleep': '12:45' });
    await tap(page, 'Save');
    await expect(shown(page, 'Asleep')).toHaveCount(3);
    await tap(page, 'Woke up');
    await tick(page, 'Noah');
    await fillIn(page, { Woke: '14:00' });
    await tap(page, 'Save');
    await expect(shown(page, 'Asleep')).toHaveCount(1);

    await openDay(page, 'Mia Green');
    await expect(button(page, /Lunch Dhal$/)).toBeVisible();
    await goBack(page);
    await openDay(page, 'Isla Murray');
    await expect(shown(page, 'Until 14:00 (1 h 15 min)')).toBeVisible();
    await tap(page, /Dhal · Ate some/);
    await choose(page, 'All');
    await tap(page, 'Save');
    await tap(page, /Dhal · Ate all/);
    await tap(page, 'Remove');
    await expect(shown(page, 'Meal removed')).toBeVisible();
    await expect(button(page, /Dhal/)).toHaveCount(0);
    await tap(page, 'Undo');
    await expect(button(page, /Dhal · Ate all/)).toBeVisible();
  });

  test('an activity takes its words from the plan and puts its photo in each child’s day', async ({
    demoPage: page,
  }) => {
    await tap(page, 'Activity');
    await tap(page, 'Save');
    await expect(shown(page, 'Add a few words or a photo')).toBeVisible();
    await openPhotoSources(page);
    await pickPictures(page, () => tap(page, 'Photo album'), ['bubbles']);
    await expect(button(page, 'Photo 1')).toBeVisible();
    const plan = page.getByRole('group', { name: 'From your plans' }).getByRole('button').first();
    const title = await plan.innerText();
    await plan.click();
    await tap(page, 'Save');
    await expect(shown(page, '1 activity')).toHaveCount(4);
    await openDay(page, 'Noah Tran');
    await expect(shown(page, title)).toBeVisible();
    await expect(button(page, 'Photo 1').locator('img')).toBeVisible();
  });
});
