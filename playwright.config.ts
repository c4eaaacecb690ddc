import { defineConfig } from '@playwright/test';

const MINUTE = 60_000;

// `npm run test:journeys`, `samples` and `bench` start the emulators, serve the app and then run this.
export default defineConfig({
  testDir: 'test',
  outputDir: 'out/playwright',
  reporter: 'list',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reportSlowTests: null,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'journeys', testMatch: '**/*.spec.ts', timeout: 4 * MINUTE },
    { name: 'samples', testMatch: '**/*.samples.ts', timeout: 10 * MINUTE },
    { name: 'bench', testMatch: '**/*.bench.ts', timeout: 8 * MINUTE },
  ],
});
