import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { button, openTab, tap } from '../support/controls';

/** From Home, to the Share screen of a creation. */
export async function shareCreation(page: Page, title: string) {
  await openTab(page, 'Creations');
  await button(page, new RegExp(title)).first().click();
  await tap(page, 'Share');
}

/** From Home. */
export async function openPortfolio(page: Page, fullName: string) {
  await tap(page, new RegExp(`^${fullName}`));
  await tap(page, 'More');
  await tap(page, /^Export portfolio/);
}

/** Collects the mailto: and sms: links that the app follows, in place of the apps that they would open. */
export async function catchComposers(page: Page) {
  const links: string[] = [];
  await page.exposeFunction('composed', (href: string) => links.push(decodeURIComponent(href)));
  await page.evaluate(() => {
    const { click } = HTMLAnchorElement.prototype;
    HTMLAnchorElement.prototype.click = function (this: HTMLAnchorElement) {
      if (this.download) click.call(this);
      else Reflect.get(window, 'composed')(this.href);
    };
  });
  return links;
}

export function pdfText(bytes: Uint8Array) {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes }).toString().replace(/\s+/g, ' ');
}
