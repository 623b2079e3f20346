import { defineConfig } from '@playwright/test';

import { CHROMIUM_PATH } from './dev/chromiumPath';
import { APP_URL, listWebServers } from './e2e/support/servers';

// Playwright empties its output directory, so concurrent runs each need their own.
process.env.E2E_RUN_ID ??= process.env.E2E_APP_URL ? `run-${process.pid}` : 'latest';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    // Not India's zone, so code that depends on the device's zone fails here.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROMIUM_PATH },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'support/screenshots/capture.ts' },
  ],
  webServer: listWebServers(),
});
