import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/findChromium';

const EXPORT_PORT = 8083;

const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'checks', testMatch: '*.spec.ts', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: previewUrl ? undefined : { command: `tsx dev/serveExport.ts ${EXPORT_PORT}`, port: EXPORT_PORT },
});
