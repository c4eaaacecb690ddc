import { EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulators/addresses';
import { button, fillIn, openTab, shown, tap } from '../support/controls';
import { allowConsoleError, expect, signIn, test } from '../support/journey';

test('refusals are in plain words, a reset mail goes out, and signing out lasts', async ({
  page,
  account,
  request,
}) => {
  allowConsoleError(page, /400/);
  await page.goto('/');
  await fillIn(page, { 'E-mail': account.email, Password: 'wrong' });
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('don’t match an account');

  await tap(page, 'New here? Create an account');
  await tap(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await fillIn(page, { Password: 'long enough' });
  await tap(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('already an account');

  await tap(page, 'Back to sign-in');
  await tap(page, 'Forgot your password?');
  await tap(page, 'Send reset link');
  await expect(shown(page, /reset link is on its way/)).toBeVisible();
  const mail = await request.get(
    `http://127.0.0.1:${EMULATOR_PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await mail.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: account.email, requestType: 'PASSWORD_RESET' }),
  );

  await tap(page, 'Back to sign-in');
  await signIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });
  await openTab(page, 'Settings');
  await tap(page, 'Sign out');
  await tap(page.getByRole('dialog'), 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});
