import { field, fillIn, openTab, shown, tap } from '../support/controls';
import { allowConsoleError, createAccount, expect, signIn, test } from '../support/journey';
import { addChild, observe } from '../support/records';
import { inTheStore, setStandIn } from '../support/standIns';

const STORY = 'Mia stacked nine blocks and widened the base when it wobbled.';

test('acceptance 10: after the trial, editing brings up the Paywall and the text is still readable', async ({
  page,
}) => {
  await signIn(page, await createAccount({ entitlement: null }));
  await expect(shown(page, /trial|subscri/i)).toHaveCount(0);
  await tap(page, 'Add your first child');
  await tap(page, 'Start trial');
  await fillIn(page, { 'First name': 'Mia', 'Date of birth': '2022-11-03' });
  await tap(page, 'Save');
  await observe(page, 'Mia', STORY);

  await inTheStore(page, 'Expire the trial');
  await expect(page.getByText('Your free trial has ended.')).toBeAttached();
  await tap(page, 'Edit');
  const paywall = page.getByRole('dialog', { name: 'Your free trial has ended' });
  await expect(paywall.getByText('Monthly plan')).toBeVisible();
  await expect(paywall.getByRole('button').filter({ hasText: /\w/ })).toHaveText(['Restore', 'Subscribe']);
  await tap(paywall, 'Restore');
  await expect(paywall.getByRole('alert')).toContainText('no current Fairywren subscription');
  await tap(paywall, 'Close');
  await expect(shown(page, STORY)).toBeVisible();
  await expect(field(page, 'What happened')).toBeHidden();

  await tap(page, 'Edit');
  await tap(paywall, 'Subscribe');
  await expect(field(page, 'What happened')).toHaveValue(STORY);
});

test('a store account gets one trial, and its purchase serves one Fairywren account at a time', async ({
  page,
  secondDevice,
}) => {
  const [first, second] = [
    await createAccount({ entitlement: null }),
    await createAccount({ entitlement: null }),
  ];
  await signIn(page, first);
  await openTab(page, /Settings/);
  await tap(page, /^Subscription/);
  await tap(page, 'Start trial');
  await expect(shown(page, 'You’re on your free trial')).toBeVisible();
  // This device's store account has bought nothing.
  await signIn(secondDevice, first);
  await addChild(secondDevice);

  await page.reload();
  await openTab(page, /Settings/);
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await signIn(page, second);
  await tap(page, 'Add your first child');
  await expect(shown(page, 'Free trial already used')).toBeVisible();
  await tap(page, 'Restore');
  await expect(field(page, 'First name')).toBeVisible();
  await expect(shown(secondDevice, /^Your free trial has ended/)).toBeVisible();
});

test('a draft open when the grace runs out is kept, and saved once the store takes her subscription', async ({
  emptyPage: page,
}) => {
  await addChild(page);
  await tap(page, 'Observe Mia');
  await fillIn(page, { 'What happened': STORY });
  await setStandIn(page, 'App store', 'Unreachable');
  await inTheStore(page, 'Expire it 4 days ago');
  await expect(page.getByText('Your subscription has ended.')).toBeAttached();
  await fillIn(page, { 'What happened': `${STORY} Then ten.` });
  await tap(page, 'Save');
  await tap(page, 'Subscribe');
  await expect(shown(page, /^The store can’t be reached/)).toBeVisible();
  await tap(page, 'Close');
  await setStandIn(page, 'App store', 'Refusing');
  await tap(page, 'Save');
  await tap(page, 'Subscribe');
  await expect(shown(page, /^The store refused the purchase/)).toBeVisible();

  await page.reload();
  await tap(page, 'Continue');
  await tap(page, 'Save');
  await tap(page, 'Subscribe');
  await expect(shown(page, 'Synced')).toBeVisible();
  await page.reload();
  await tap(page, /^Mia Green/);
  await expect(shown(page, `${STORY} Then ten.`)).toBeVisible();
});

test('deleting the account takes her password, and leaves nothing of her on the device', async ({
  emptyPage: page,
  account,
}) => {
  allowConsoleError(page, /400.*signInWithPassword/);
  /** The names of the device's rows and photo files, the photo store's among them. */
  const keptOnDevice = () =>
    page.evaluate(async () => {
      const resultOf = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const keysOf = async (name: string, table: string) =>
        resultOf((await resultOf(indexedDB.open(name))).transaction(table).objectStore(table).getAllKeys());
      return {
        rows: await keysOf('fairywren-records', 'rows'),
        files: await keysOf('fairywren-photos', 'files'),
      };
    });
  await addChild(page);
  await observe(page, 'Mia', STORY, { pictures: ['tower'] });
  await expect(shown(page, 'Synced')).toBeVisible();
  await page.reload();

  await openTab(page, /Settings/);
  await tap(page, 'Delete account');
  await fillIn(page, { 'Your password': 'not-my-password' });
  await tap(page, 'Delete my account for good');
  await expect(shown(page, /don’t match/)).toBeVisible();
  const before = await keptOnDevice();
  expect(before.rows.join()).toContain(account.uid);
  expect(before.files).toHaveLength(3);

  await fillIn(page, { 'Your password': account.password });
  await tap(page, 'Delete my account for good');
  await fillIn(page, { 'E-mail': account.email, Password: account.password });
  await tap(page, 'Sign in');
  await expect(shown(page, /don’t match/)).toBeVisible();
  const after = await keptOnDevice();
  expect(after.rows.join()).not.toContain(account.uid);
  expect(after.files).toEqual([]);
});
