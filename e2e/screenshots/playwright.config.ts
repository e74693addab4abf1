import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '../../src/shared/types/language';
import { getChromiumLaunchOptions } from '../support/chromium';
import type { ScreenshotOptions } from './harness';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const DESK_VIEWPORT = { width: 1440, height: 900 };
const DESK_SPEC = 'desk.spec.ts';
/** Chromium would otherwise load two hidden address bar pages for each test's window. */
const DISABLE_OMNIBOX_ARGUMENT = '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup';

// The specs build their data in Node, which must agree with the browser on the date.
process.env.TZ = 'Europe/Rome';
// Playwright empties its output directory, so concurrent runs need one each. Workers inherit this.
process.env.SCREENSHOTS_RUN_ID ??= String(process.pid);

export default defineConfig<ScreenshotOptions>({
  outputDir: `../../build/test-results/screenshots-${process.env.SCREENSHOTS_RUN_ID}`,
  globalSetup: require.resolve('./globalSetup'),
  fullyParallel: true,
  // `--workers` raises it.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.SCREENSHOTS_BASE_URL,
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    timezoneId: process.env.TZ,
    launchOptions: getChromiumLaunchOptions([DISABLE_OMNIBOX_ARGUMENT]),
  },
  projects: LANGUAGES.flatMap(language => [
    ...VIEWPORTS.map(viewport => ({
      name: `${viewport.width}x${viewport.height}-${language}`,
      testIgnore: DESK_SPEC,
      use: { viewport, language },
    })),
    {
      name: `desk-${language}`,
      testMatch: DESK_SPEC,
      use: { viewport: DESK_VIEWPORT, deviceScaleFactor: 1, locale: language },
    },
  ]),
});
