import { test as baseTest } from './harness';

export const test = baseTest.extend<{
  openDisplay: (km: number, speedKmh?: number) => Promise<void>;
}>({
  openDisplay: async ({ app, page }, runTest) => {
    await runTest(async (km, speedKmh = 84) => {
      await app.open();
      await app.drive({ fromKm: km - 0.1, toKm: km, speedKmh });
      await page.getByRole('button', { name: app.t('map.driving.label') }).click();
    });
  },
});
