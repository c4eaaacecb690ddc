import type { Locator, Page } from '@playwright/test';

type Within = Page | Locator;

export const button = (within: Within, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const tap = (within: Within, name: string | RegExp) => button(within, name).click();
export const tick = (within: Within, name: string | RegExp) =>
  within.getByRole('checkbox', { name, exact: true }).click();
export const openTab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name }).click();
export const goBack = (page: Page) =>
  page.getByRole('link', { name: /back$/ }).or(button(page, /back$/)).first().click();

/** Screens underneath stay in the page, so these two look only at what can be seen. */
export const field = (within: Within, label: string) =>
  within.getByLabel(label, { exact: true }).filter({ visible: true });
export const shown = (within: Within, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });

export async function fillIn(within: Within, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(within, label).fill(value);
}

/** How many taps the page itself received during the steps. */
export async function countTaps(page: Page, steps: () => Promise<unknown>) {
  const tally = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    document.addEventListener('pointerdown', () => (counted.taps += 1), true);
    return counted;
  });
  await steps();
  return tally.evaluate(({ taps }) => taps);
}

export const radio = (within: Within, name: string | RegExp) =>
  within.getByRole('radio', { name, exact: true });
export const choose = (within: Within, name: string | RegExp) => radio(within, name).click();
