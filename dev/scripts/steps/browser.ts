import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';
import { globSync } from 'tinyglobby';

import { EMULATOR_ENV, startEmulators } from './emulators';
import { requireChromium } from './prerequisites';
import { run, runQuietly } from './script';

const EXPORT_FOLDER = 'dev/dist';

/** Runs one project of playwright.config.ts against the exported dev entry and empty emulators. */
export async function driveBrowser(project: string, args: string[]): Promise<void> {
  const CHROMIUM_PATH = requireChromium();
  await Promise.all([startEmulators(), exportForWeb()]);
  const env = { ...EMULATOR_ENV, CHROMIUM_PATH, APP_URL: await serveExport() };
  await run('playwright', ['test', `--project=${project}`, ...args], { env });
}

async function exportForWeb(): Promise<void> {
  const stamp = `${EXPORT_FOLDER}/${sourceFingerprint()}.stamp`;
  if (existsSync(stamp)) return;
  console.log('Exporting the app for the browser…');
  await runQuietly('expo', ['export', '--platform', 'web', '--source-maps=external', 'dev']);
  writeFileSync(stamp, '');
}

function sourceFingerprint(): string {
  const files = globSync(['{common,mobile,dev}/**', 'package-lock.json', 'test/firebase.json'], {
    ignore: ['**/{node_modules,dist}/**', '**/*.test.*', 'dev/{scripts,tools,functions}/**'],
  });
  const hash = createHash('sha1');
  for (const file of files.sort()) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

async function serveExport(): Promise<string> {
  const server = createServer(sirv(EXPORT_FOLDER, { single: true, maxAge: 3600 })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
