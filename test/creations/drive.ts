import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { openTab, tap } from '../support/controls';

const startingWith = (words: string) => new RegExp(`^${escapeRegExp(words)}`);

export const preview = (page: Page) => page.getByRole('region', { name: 'Preview' });
export const parts = (page: Page) => page.getByRole('region', { name: 'Parts' });
export const openPart = (page: Page, title: string) => tap(parts(page), startingWith(title));
export const card = (page: Page, title: string) => page.getByRole('button', { name: startingWith(title) });

/** Each line of a page is drawn by itself, so words may meet with no space between them. */
export const printed = (words: string) => new RegExp(words.split(' ').map(escapeRegExp).join('\\s*'));

/** From a tab, to the editor. */
export async function startCreation(page: Page, kind: string, template: string) {
  await openTab(page, 'Creations');
  await tap(page, kind);
  await card(page, template).click();
}

/** From a tab, through a creation's menu in the gallery. */
export async function fromMenu(page: Page, title: string, action: string) {
  await openTab(page, 'Creations');
  await page.getByLabel('Search creations').fill(title);
  await tap(page, `Options for ${title}`);
  await tap(page.getByRole('dialog'), action);
}

export async function startFrom(page: Page, source: string) {
  await tap(page, 'Change what it starts from');
  await tap(page.getByRole('dialog'), startingWith(source));
}

export async function addPart(page: Page, name: string) {
  await tap(page, 'Add a part');
  await tap(page.getByRole('dialog'), name);
}

export const topOf = async (locator: Locator) => (await locator.boundingBox()).y;
