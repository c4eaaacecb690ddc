import { expect, type Page } from '@playwright/test';

import type { Login } from '../../dev/emulators/admin';

const homeHeading = (page: Page) => page.getByRole('heading', { name: 'Children', exact: true });

/** Signs in through the screen and waits for Home. */
export async function signIn(page: Page, { email, password }: Login) {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(homeHeading(page)).toBeVisible({ timeout: 60_000 });
}
