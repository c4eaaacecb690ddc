import type { BrowserContext, Page } from '@playwright/test';

const allowed = new WeakMap<BrowserContext, RegExp[]>();

/** Returns a list that fills with the device's uncaught and logged errors. */
export function watchConsole(context: BrowserContext) {
  const errors: string[] = [];
  const patterns: RegExp[] = [];
  allowed.set(context, patterns);
  context.on('weberror', (event) => errors.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    const text = `${message.text()} (${message.location().url})`;
    if (message.type() === 'error' && !patterns.some((pattern) => pattern.test(text))) errors.push(text);
  });
  return errors;
}

/** For an error that a test brings about, such as the 400 that the browser logs for a wrong password. */
export function allowConsoleError(page: Page, pattern: RegExp) {
  allowed.get(page.context())?.push(pattern);
}
