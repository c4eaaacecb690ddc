import { openTab, shown, tap } from '../support/controls';
import { createAccount, expect, lookAt, signIn, test } from '../support/journey';
import { addChild, observe } from '../support/records';
import { inTheStore, setStandIn } from '../support/standIns';

test('starting a trial', async ({ page }) => {
  await signIn(page, await createAccount({ entitlement: null }));
  await tap(page, 'Add your first child');
  await expect(shown(page, 'First 7 days free')).toBeVisible();
  await lookAt(page, 'paywall-new');
  await tap(page, 'Close');
  await openTab(page, /Settings/);
  await tap(page, /^Subscription/);
  await tap(page, 'Start trial');
  await expect(shown(page, 'You’re on your free trial')).toBeVisible();
  await lookAt(page, 'subscription-trial');
  await setStandIn(page, 'App store', 'Unreachable');
  await inTheStore(page, 'Expire the trial');
  await expect(shown(page, 'Waiting for your renewal')).toBeVisible();
  await tap(page, 'Restore');
  await lookAt(page, 'subscription-grace');
  await tap(page, 'Stand-ins');
  await lookAt(page, 'stand-ins');
});

test('after the subscription', async ({ emptyPage: page }) => {
  await addChild(page);
  await observe(page, 'Mia', 'Mia stacked nine blocks and widened the base when it wobbled.');
  await inTheStore(page, 'Expire the trial');
  await expect(page.getByText('Your subscription has ended.')).toBeAttached();
  await tap(page, 'Edit');
  await lookAt(page, 'paywall-ended');
  await page.reload();
  await expect(shown(page, /^Your subscription has ended\./)).toBeVisible();
  await lookAt(page, 'home-read-only');
  await openTab(page, /Settings/);
  await tap(page, 'Delete account');
  await lookAt(page, 'delete-account');
});
