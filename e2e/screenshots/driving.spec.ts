import { createEvent, getIsoTime } from '../../dev/testing/factories';
import { MINUTE_MS, SECOND_MS } from '../../src/shared/constants/units';
import { expect, test as baseTest } from './harness';

const test = baseTest.extend<{ openDisplay: (km: number, speedKmh?: number) => Promise<void> }>({
  openDisplay: async ({ app, page }, provide) => {
    await provide(async (km, speedKmh = 84) => {
      await app.open();
      await app.drive({ fromKm: km - 0.1, toKm: km, speedKmh });
      await page.getByRole('button', { name: app.t('map.driving.label') }).click();
    });
  },
});

for (const orientation of ['portrait', 'landscape']) {
  test.describe(orientation, () => {
    test.beforeEach(async ({ page, viewport }) => {
      if (viewport && orientation === 'landscape') {
        await page.setViewportSize({ width: viewport.height, height: viewport.width });
      }
    });

    test('driving display', async ({ app, openDisplay }) => {
      await openDisplay(16.9);
      await app.capture(`driving-${orientation}`);
    });

    test('offline', async ({ app, openDisplay }) => {
      await openDisplay(16.9);
      await app.setOnline(false);
      await app.capture(`driving-${orientation}-offline`);
    });

    test('checkpoint alert', async ({ app, openDisplay }) => {
      await openDisplay(11.9, 104);
      await app.capture(`driving-${orientation}-checkpoint`);
    });

    test('closure alert', async ({ app, openDisplay }) => {
      app.server.data.events = [createEvent({ type: 'closure', startKm: 38, endKm: 40 })];
      await openDisplay(35.2);
      await app.capture(`driving-${orientation}-closure`);
    });
  });
}

test('accident alert', async ({ app, openDisplay }) => {
  await openDisplay(17.6);
  await app.capture('driving-accident');
});

test('start of an average-speed zone, then the running average', async ({ app, openDisplay }) => {
  await openDisplay(28.9);
  await app.capture('driving-average-zone-alert');
  await app.drive({ fromKm: 28.92, toKm: 29.4, speedKmh: 87 });
  await app.capture('driving-average-zone');
});

test('last section, with nothing ahead', async ({ app, openDisplay }) => {
  await openDisplay(76.5);
  await app.capture('driving-empty');
});

test('stale travel times and camera', async ({ app, openDisplay }) => {
  const staleTime = getIsoTime(-16 * MINUTE_MS);
  app.server.data.events = [];
  app.server.data.travelTimes.forEach(travelTime => (travelTime.updatedAt = staleTime));
  await openDisplay(25);
  await app.capture('driving-stale');
});

test('weak, then lost, GPS signal', async ({ app, openDisplay }) => {
  await openDisplay(45);
  await app.loseGps();
  await app.advanceTime(5 * SECOND_MS);
  await app.capture('driving-signal-weak');
  await app.advanceTime(5 * MINUTE_MS);
  await app.capture('driving-signal-lost');
});

test('leaving the road', async ({ app, page, openDisplay }) => {
  await openDisplay(5);
  await app.leaveRoad();
  await expect(page.getByText(app.t('driving.leftRoad'))).toBeVisible();
  await app.capture('driving-left-road');
});

test('checkpoint alert over Home', async ({ app }) => {
  await app.open();
  await app.drive({ fromKm: 55.5, toKm: 55.7, speedKmh: 68 });
  await app.capture('driving-alert-over-home');
});
