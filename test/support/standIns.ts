import { expect, type Page } from '@playwright/test';

async function openPanel(page: Page) {
  await page.getByRole('button', { name: 'Stand-ins' }).click();
  return page.getByRole('dialog', { name: 'Stand-ins' });
}

/** Flips one of the panel's switches, such as "Offline", or picks a mode, such as "App store", "Refusing". */
export async function setStandIn(page: Page, name: string, mode?: string) {
  const panel = await openPanel(page);
  const modes = panel.getByRole('radiogroup', { name });
  await (
    mode ? modes.getByRole('radio', { name: mode }) : panel.locator(`input[aria-label="${name}"]`)
  ).click();
  await panel.getByRole('button', { name: 'Close' }).click();
}

export async function inTheStore(
  page: Page,
  event: 'Expire the trial' | 'Expire it 4 days ago' | 'Renew for a month',
) {
  const panel = await openPanel(page);
  await panel.getByRole('button', { name: event }).click();
  await expect(panel).toBeHidden();
}
