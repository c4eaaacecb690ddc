import type { Page } from '@playwright/test';

import { allowConsoleError, createAccount, expect, signIn, test } from '../support/journey';
import { inTheStore, setStandIn } from '../support/standIns';

const STORY = 'Mia stacked nine blocks and widened the base when it wobbled.';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

async function beginObservingMia(page: Page) {
  await page.getByLabel('First name').fill('Mia');
  await page.getByLabel('Date of birth').fill('2022-11-03');
  await button(page, 'Save').click();
  await expect(shown(page, /^Mia (added|saved)/)).toBeVisible();
  await page.reload();
  await button(page, 'Observe Mia').click();
  await page.getByLabel('What happened').fill(STORY);
}

test('acceptance 10: after the trial, editing brings up the Paywall and the text is still readable', async ({
  page,
}) => {
  await signIn(page, await createAccount({ entitlement: null }));
  await expect(shown(page, /trial|subscri/i)).toBeHidden();
  await button(page, 'Add your first child').click();
  await button(page, 'Start trial').click();
  await beginObservingMia(page);
  await button(page, 'Save').click();

  await inTheStore(page, 'Expire the trial');
  await expect(page.getByText('Your free trial has ended.')).toBeAttached();
  await button(page, 'Edit').click();
  const paywall = page.getByRole('dialog', { name: 'Your free trial has ended' });
  await expect(paywall.getByText('Monthly plan')).toBeVisible();
  await expect(paywall.getByRole('button').filter({ hasText: /\w/ })).toHaveText(['Restore', 'Subscribe']);
  await button(page, 'Restore').click();
  await expect(paywall.getByRole('alert')).toContainText('no current Fairywren subscription');
  await button(page, 'Close').click();
  await expect(shown(page, STORY)).toBeVisible();
  await expect(page.getByLabel('What happened')).toBeHidden();

  await button(page, 'Edit').click();
  await button(page, 'Subscribe').click();
  await expect(page.getByLabel('What happened')).toHaveValue(STORY);
});

test('a draft open when the grace runs out is kept, and saved once the store takes her subscription', async ({
  emptyPage: page,
}) => {
  await button(page, 'Add your first child').click();
  await beginObservingMia(page);
  await setStandIn(page, 'App store', 'Unreachable');
  await inTheStore(page, 'Expire it 4 days ago');
  await expect(page.getByText('Your subscription has ended.')).toBeAttached();
  await page.getByLabel('What happened').fill(`${STORY} Then ten.`);
  await button(page, 'Save').click();
  await button(page, 'Subscribe').click();
  await expect(shown(page, 'The store can’t be reached')).toBeVisible();
  await button(page, 'Close').click();
  await setStandIn(page, 'App store', 'Refusing');
  await button(page, 'Save').click();
  await button(page, 'Subscribe').click();
  await expect(shown(page, 'The store refused the purchase')).toBeVisible();

  await page.reload();
  await button(page, 'Continue').click();
  await button(page, 'Save').click();
  await button(page, 'Subscribe').click();
  await expect(shown(page, 'Observation saved')).toBeVisible();
  await page.reload();
  await button(page, /^(M )?Mia/).click();
  await expect(shown(page, `${STORY} Then ten.`)).toBeVisible();
});

test('deleting the account takes her password, and leaves nothing of her on the device', async ({
  emptyPage: page,
  account,
}) => {
  allowConsoleError(page, /400.*signInWithPassword/);
  const rowsOfHers = () =>
    page
      .context()
      .storageState({ indexedDB: true })
      .then((state) => JSON.stringify(state).includes(`account/${account.uid}`));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Delete account').click();
  await page.getByLabel('Your password').fill('not-my-password');
  await button(page, 'Delete my account for good').click();
  await expect(shown(page, 'don’t match')).toBeVisible();
  expect(await rowsOfHers()).toBe(true);

  await page.getByLabel('Your password').fill(account.password);
  await button(page, 'Delete my account for good').click();
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'don’t match')).toBeVisible();
  expect(await rowsOfHers()).toBe(false);
});
