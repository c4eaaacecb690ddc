import { once } from 'node:events';
import { createServer } from 'node:net';

import { execa } from 'execa';
import which from 'which';

import { Refusal } from './script';

export async function requireEmulatorTools(): Promise<void> {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Refusal('The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14');
  }
  // macOS has a `java` on its PATH even when Java is not installed.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    throw new Refusal('Java is missing. The Firestore emulator needs Java 17 or later on your PATH.');
  }
}

export function requireChromium(): string {
  const setting = process.env.CHROMIUM_PATH;
  const names = setting ? [setting] : ['chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Refusal('Chromium is missing. Put it on your PATH, or set CHROMIUM_PATH to its program.');
  return path;
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening').catch(() => {
      throw new Refusal(`Port ${port} is busy. Stop what is using it (another npm run dev?) and try again.`);
    });
    await once(probe.close(), 'close');
  }
}
