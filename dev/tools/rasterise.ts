import { chromium } from '@playwright/test';

import { requireChromium } from '../scripts/steps/prerequisites';

export type Drawing = { path: string; width: number; height: number; viewBox: string; shapes: string };

/** Writes each drawing as the PNG or JPEG that its path names. */
export async function rasterise(drawings: Drawing[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: requireChromium() });
  const page = await browser.newPage();
  for (const { path, width, height, viewBox, shapes } of drawings) {
    await page.setViewportSize({ width, height });
    await page.setContent(`<svg viewBox="${viewBox}" style="position:fixed;inset:0">${shapes}</svg>`);
    await page.screenshot(path.endsWith('.png') ? { path, omitBackground: true } : { path, quality: 78 });
  }
  await browser.close();
}
