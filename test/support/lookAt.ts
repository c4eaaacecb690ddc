import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';

import { saveSample } from './files';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 740 };
const SIZES = [{ width: 1024, height: 768 }, SMALL_PHONE, PHONE];
const LARGE_TEXT = 1.25;
const LONGEST_SCROLL = 2400;
const HIDE_DEV_TOOLS = '[data-testid=stand-in-handle] { display: none !important }';

/**
 * Writes out/samples/screens/NAME-WIDTH-SCHEME.png for each size in light and dark, NAME-large-text.png, and
 * NAME-whole.png when the screen scrolls.
 * A serious or critical accessibility fault fails the test without stopping it.
 */
export async function lookAt(page: Page, name: string) {
  const original = page.viewportSize() ?? PHONE;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of SIZES) await photograph(page, size, `${name}-${size.width}-${colorScheme}`);
    expect.soft(await seriousFaults(page), `accessibility of ${name} (${colorScheme})`).toEqual([]);
  }
  await page.evaluate(scaleText, LARGE_TEXT);
  await photograph(page, SMALL_PHONE, `${name}-large-text`);
  await page.evaluate(scaleText, 1 / LARGE_TEXT);
  const hidden = Math.min(await heightOutOfView(page), LONGEST_SCROLL);
  if (hidden > 0) await photograph(page, { ...PHONE, height: PHONE.height + hidden }, `${name}-whole`);
  await page.setViewportSize(original);
}

async function photograph(page: Page, size: ViewportSize, name: string) {
  await page.setViewportSize(size);
  // Layout and transitions run in JavaScript, and nothing announces their end.
  await page.waitForTimeout(350);
  await saveSample(
    `screens/${name}.png`,
    await page.screenshot({ animations: 'disabled', style: HIDE_DEV_TOOLS }),
  );
}

/** Runs in the page. Text that sets its own size, as a printed page's does, is left alone, as on a phone. */
function scaleText(factor: number) {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const name of ['fontSize', 'lineHeight']) {
      if (style?.[name]?.endsWith('px')) style[name] = `${parseFloat(style[name]) * factor}px`;
    }
  }
}

function heightOutOfView(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function seriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}
