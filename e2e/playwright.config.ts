import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testIgnore: 'screenshots/**',
  outputDir: '../build/test-results/e2e',
  // The tests mostly wait in real time. Each worker starts its own server.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    viewport: { width: 1280, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
