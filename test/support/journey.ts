import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createAccount, type TestAccount } from './accounts';
import { watchConsole } from './consoleErrors';
import { stayOnLoopback } from './network';
import { signIn } from './signIn';

export { expect };
export { grantEntitlement } from '../../dev/emulators/admin';
export { createAccount, newLogin } from './accounts';
export { allowConsoleError } from './consoleErrors';
export * from './files';
export * from './lookAt';
export * from './network';
export * from './signIn';

type Fixtures = {
  /** Where each device's clock starts, as in `test.use({ now: '2027-03-10T15:00+11:00' })`. It keeps running. */
  now: string | undefined;
  /** A new, subscribed account with no records. */
  account: TestAccount;
  /** `page`, signed in to `account`, on Home. */
  emptyPage: Page;
  /** A subscribed account that opens a private copy of the demo service. */
  demoAccount: TestAccount;
  /** `page`, signed in to `demoAccount`, on Home. */
  demoPage: Page;
  /** A page with storage of its own, not yet signed in. */
  secondDevice: Page;
};

/** Prepares a device, and returns the check to make when the test has finished with it. */
async function prepare(context: BrowserContext, now: string | undefined) {
  const errors = watchConsole(context);
  await stayOnLoopback(context);
  if (now) await context.clock.install({ time: now });
  return async () => {
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors, 'errors in the console').toEqual([]);
  };
}

export const test = base.extend<Fixtures>({
  now: [undefined, { option: true }],
  context: async ({ context, now }, provide) => {
    const finish = await prepare(context, now);
    await provide(context);
    await finish();
  },
  secondDevice: async ({ browser, now }, provide) => {
    const context = await browser.newContext();
    const finish = await prepare(context, now);
    await provide(await context.newPage());
    await finish().finally(() => context.close());
  },
  account: async ({}, provide) => provide(await createAccount()),
  demoAccount: async ({}, provide) => provide(await createAccount({ demo: true })),
  emptyPage: async ({ page, account }, provide) => {
    await signIn(page, account);
    await provide(page);
  },
  demoPage: async ({ page, demoAccount }, provide) => {
    await signIn(page, demoAccount);
    await provide(page);
  },
});
