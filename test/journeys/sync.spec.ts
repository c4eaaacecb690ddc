import type { Page } from '@playwright/test';

import { button, fillIn, goBack, openTab, shown, tap } from '../support/controls';
import {
  allowConsoleError,
  createAccount,
  expect,
  goOffline,
  goOnline,
  signIn,
  test,
} from '../support/journey';
import { addChild, observe } from '../support/records';
import { setStandIn } from '../support/standIns';
import { putOnServer } from '../sync/putOnServer';
import { aChild, aReflection } from '../sync/records';

async function signOut(page: Page) {
  await openTab(page, /Settings/);
  await tap(page, 'Sign out');
  const warning = await page.getByRole('dialog').innerText();
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  return warning;
}

test('acceptance 3: an observation made offline is unsynced, and then synced on a second device', async ({
  emptyPage: page,
  secondDevice,
  account,
}) => {
  await addChild(page);
  await goOffline(page);
  await observe(page, 'Mia', 'A tower of twelve blocks', {
    pictures: ['tower', 'snail'],
    tags: ['1.1', '4.1', '4.2'],
  });
  await page.reload();
  await tap(page, /^Mia Green/);
  await expect(button(page, /A tower of twelve blocks.* Unsynced$/)).toBeVisible();

  await goOnline(page);
  await expect(button(page, /A tower of twelve blocks.* Synced$/)).toBeVisible();
  await signIn(secondDevice, account);
  await tap(secondDevice, /^Mia Green/);
  await tap(secondDevice, /A tower of twelve blocks.* Synced$/);
  await expect(shown(secondDevice, /^EYLF \d\.\d/)).toHaveCount(3);
  // The local photo store keeps its files on the device that uploaded them.
  await expect(
    secondDevice.getByLabel('This photo is not on this device').filter({ visible: true }),
  ).toHaveCount(2);
});

test('a record edited on two offline devices has the later edit on both, and one copy to settle', async ({
  emptyPage: page,
  secondDevice,
  account,
}) => {
  const devices = [page, secondDevice];
  await putOnServer(account.uid, [{ collection: 'reflections', record: aReflection('Thought 0') }]);
  await signIn(secondDevice, account);
  for (const [index, device] of devices.entries()) {
    await tap(device, 'Reflections');
    await tap(device, /^Thought 0/);
    await goOffline(device);
    // Of two transactions that race, one is refused and runs again.
    allowConsoleError(device, /400.*documents:commit/);
    await tap(device, 'Edit');
    await fillIn(device, { 'Your reflection': `Thought ${index + 1}` });
    await tap(device, 'Save');
    await expect(shown(device, 'Unsynced')).toBeVisible();
    await goBack(device);
  }

  await Promise.all(devices.map(goOnline));
  for (const device of devices) {
    await expect(button(device, /^Thought 2.* Synced$/)).toBeVisible();
    await expect(button(device, /^Thought 1.* Conflict copy$/)).toBeVisible();
    await expect(button(device, /^Thought/)).toHaveCount(2);
  }
  await tap(page, /Conflict copy$/);
  await tap(page, 'Keep earlier');
  await expect(button(secondDevice, /^Thought/)).toHaveText([/Thought 1.*Synced/]);
});

test('nothing is erased when the sign-in service answers 503 at start', async ({
  emptyPage: page,
  account,
}) => {
  await addChild(page);
  allowConsoleError(page, /503/);
  await page.route('**/accounts:lookup*', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 503, message: 'UNAVAILABLE' } } }),
  );
  await page.reload();
  await expect(shown(page, /^Sign in again to keep syncing/)).toBeVisible();
  await expect(button(page, /^Mia Green/)).toBeVisible();
  await addChild(page, 'Jack Murray');

  await page.unrouteAll();
  await tap(page, 'Sign in');
  await fillIn(page, { Password: account.password });
  await tap(page, 'Sign in');
  await openTab(page, /Settings/);
  await expect(button(page, /^Sync: up to date/)).toBeVisible();
});

test('unsynced work waits through a sign-out, unseen by another account', async ({
  emptyPage: page,
  account,
}) => {
  const other = await createAccount();
  await putOnServer(other.uid, [{ collection: 'children', record: aChild('Ruby') }]);
  await openTab(page, /Settings/);
  await expect(button(page, /^Subscription.*Active/)).toBeVisible();
  await goOffline(page);
  await openTab(page, /Home/);
  await addChild(page);
  expect(await signOut(page)).toContain('1 change has not synced yet');

  await goOnline(page);
  await signIn(page, other);
  await expect(button(page, /^Observe /)).toHaveAccessibleName('Observe Ruby');
  expect(await signOut(page)).not.toContain('not synced');

  await signIn(page, account);
  await expect(button(page, /^Observe /)).toHaveAccessibleName('Observe Mia');
  await tap(page, /^Mia Green/);
  await expect(shown(page, 'Synced')).toBeVisible();
});

test('a record is not called synced until its photo is uploaded', async ({ emptyPage: page }) => {
  await addChild(page);
  await setStandIn(page, 'Photo uploads', 'Failing');
  await setStandIn(page, 'Offline');
  await observe(page, 'Mia', 'A tower of twelve blocks', { pictures: ['tower'] });
  await expect(shown(page, 'Unsynced')).toBeVisible();
  await setStandIn(page, 'Offline');
  await expect(shown(page, 'Photos unsynced')).toBeVisible();

  await goBack(page);
  await openTab(page, /Settings/);
  await tap(page, /^Sync: delayed/);
  await setStandIn(page, 'Photo uploads', 'Working');
  await tap(page, 'Retry');
  await expect(shown(page, 'Up to date')).toBeVisible();
  await expect(shown(page, 'No photos are waiting to upload.')).toBeVisible();
});
