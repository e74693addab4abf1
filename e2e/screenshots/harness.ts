import { test as baseTest } from '@playwright/test';
import { install as installFakeTimers } from '@sinonjs/fake-timers';

import { createI18n } from '../../src/i18n';
import type { Language } from '../../src/shared/types/language';
import { ScreenshotApp } from './ScreenshotApp';

export { expect } from '@playwright/test';

export interface ScreenshotOptions {
  language: Language;
  /** The local time at launch. Set it with `test.use`. */
  startTime: string;
}

export const test = baseTest.extend<ScreenshotOptions & { app: ScreenshotApp }>({
  language: ['en', { option: true }],
  startTime: ['2027-01-12T08:12:00', { option: true }],

  app: async ({ page, language, startTime }, runTest) => {
    const now = new Date(startTime);
    // The factories and the mock server read the date in Node, so both clocks start together.
    const nodeClock = installFakeTimers({ now, toFake: ['Date'] });
    await page.clock.install({ time: now });
    const app = await ScreenshotApp.create(page, nodeClock, await createI18n(language));

    await runTest(app);

    app.server.stop();
    nodeClock.uninstall();
  },
});
