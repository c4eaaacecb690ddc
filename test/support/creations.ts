import type { Page } from '@playwright/test';

/** Drives the Creations screens, counting taps. A name in a string is matched from its start. */
export function creationsOn(page: Page) {
  let taps = 0;
  const find = (name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
    page.getByRole(role, { name: typeof name === 'string' ? new RegExp(`^${name}`) : name }).first();
  const tap = (...target: Parameters<typeof find>) => {
    taps += 1;
    return find(...target).click();
  };
  return {
    find,
    tap,
    taps: () => taps,
    preview: page.getByRole('region', { name: 'Preview' }),
    async startFrom(source: string) {
      await tap('Change what it starts from');
      await page.getByRole('dialog').getByRole('button', { name: source }).click();
    },
  };
}
