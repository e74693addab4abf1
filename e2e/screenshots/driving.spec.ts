import { createCheckpoint, createEvent, getIsoTime } from '../../dev/testing/factories';
import { MINUTE_MS, SECOND_MS } from '../../src/shared/constants/units';
import { addClosure } from './closures';
import { test } from './drivingHarness';
import { expect } from './harness';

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
      app.server.data.events = [];
      addClosure(app.server.data, { startKm: 38, endKm: 40 });
      await openDisplay(35.2);
      await app.capture(`driving-${orientation}-closure`);
    });
  });
}

test('accident alert', async ({ app, openDisplay }) => {
  await openDisplay(17.6);
  await app.capture('driving-accident');
});

test('outdated event', async ({ app, openDisplay }) => {
  app.server.data.staleSections = ['events'];
  await openDisplay(15);
  await app.capture('driving-outdated-event');
});

test('location switched off', async ({ app, openDisplay }) => {
  await openDisplay(40);
  await app.phone.evaluate(({ fakes }) => fakes.location.setSwitchedOn(false));
  await app.capture('driving-location-off');
});

test('start of an average-speed zone, then the running average', async ({ app, openDisplay }) => {
  await openDisplay(28.9);
  await app.capture('driving-average-zone-alert');
  await app.drive({ fromKm: 28.92, toKm: 29.4, speedKmh: 87 });
  await app.capture('driving-average-zone');
});

test('high average at the end of a zone', async ({ app, openDisplay }) => {
  app.server.data.checkpoints = [
    createCheckpoint({ kind: 'average_start', km: 40 }),
    createCheckpoint({ kind: 'average_end', km: 40.6 }),
  ];
  await openDisplay(39.99, 115);
  await app.drive({ fromKm: 40.02, toKm: 40.2, speedKmh: 115 });
  await app.capture('driving-average-too-high');
});

test('joining inside an average-speed zone', async ({ app, openDisplay }) => {
  await openDisplay(30);
  await app.capture('driving-average-zone-joined');
});

test('event on the other route only, and a camera that fails', async ({ app, openDisplay }) => {
  app.server.data.events = [createEvent({ branch: 'Pisa', startKm: 66 })];
  app.server.setFault({ type: 'refuse', status: 503 }, '/cameras');
  await openDisplay(48);
  await app.capture('driving-other-route');
});

test('closed section, after its alert', async ({ app, page, openDisplay }) => {
  app.server.data.events = [];
  addClosure(app.server.data, { startKm: 38, endKm: 40 });
  await openDisplay(35.2);
  await page.getByRole('button', { name: app.t('alerts.dismiss') }).press('Enter');
  await app.capture('driving-closed-section');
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
