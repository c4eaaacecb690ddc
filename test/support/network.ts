import type { BrowserContext, Page } from '@playwright/test';

import { allowConsoleError } from './consoleErrors';
import { EMULATOR_PORTS } from '../../dev/emulators/addresses';

const FAILED_REQUEST = /net::ERR_|Could not reach Cloud Firestore backend/;

const isOutside = (url: URL) =>
  url.protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(url.hostname);
const isServer = (url: URL) => Object.values(EMULATOR_PORTS).includes(Number(url.port));
const isApp = (url: URL) => url.href.startsWith(`${process.env.APP_URL}/`);

export async function stayOnLoopback(context: BrowserContext) {
  // "aborted" is the one failure that the browser does not log.
  await context.route(isOutside, (route) => route.abort('aborted'));
}

/** The device believes it is online, but no new request reaches the emulators. */
export async function cutOffEmulators(page: Page) {
  allowConsoleError(page, FAILED_REQUEST);
  await page.context().route(isServer, (route) => route.abort('connectionrefused'));
}

/** Aeroplane mode. The app itself still loads, as an installed one does. */
export async function goOffline(page: Page) {
  await cutOffEmulators(page);
  await page.context().route(isApp, async (route) => route.fulfill({ response: await route.fetch() }));
  // Chromium takes a page served that way for a public site, which must ask before it uses the emulators.
  await page.context().grantPermissions(['local-network-access'], { origin: process.env.APP_URL });
  await page.context().setOffline(true);
}

/** Undoes `goOffline` and `cutOffEmulators`. */
export async function goOnline(page: Page) {
  await page.context().unroute(isServer);
  await page.context().setOffline(false);
}
