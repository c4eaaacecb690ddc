import type { Page } from '@playwright/test';

import { createAccount, expect, lookAt, signIn, test } from '../support/journey';
import { inTheStore, setStandIn } from '../support/standIns';

const tap = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

test('starting a trial', async ({ page }) => {
  await signIn(page, await createAccount({ entitlement: null }));
  await tap(page, 'Add your first child');
  await expect(page.getByText('First 7 days free')).toBeVisible();
  await lookAt(page, 'paywall-new');
  await tap(page, 'Close');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, 'Subscription');
  await tap(page, 'Start trial');
  await expect(page.getByText('You’re on your free trial')).toBeVisible();
  await lookAt(page, 'subscription-trial');
  await setStandIn(page, 'App store', 'Unreachable');
  await inTheStore(page, 'Expire the trial');
  await tap(page, 'Restore');
  await lookAt(page, 'subscription-grace');
  await tap(page, 'Stand-ins');
  await lookAt(page, 'stand-ins');
});

test('after the subscription', async ({ demoPage: page }) => {
  await inTheStore(page, 'Expire the trial');
  await expect(page.getByText('Your subscription has ended.')).toBeVisible();
  await lookAt(page, 'home-read-only');
  await tap(page, /^Add (your first )?child/);
  await lookAt(page, 'paywall-ended');
  await tap(page, 'Close');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await tap(page, 'Delete account');
  await lookAt(page, 'delete-account');
});
