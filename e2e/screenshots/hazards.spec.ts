import { createEvent } from '../../dev/testing/factories';
import type { TrafficEvent } from '../../src/shared/api/types';
import { SECOND_MS } from '../../src/shared/constants/units';
import { addClosure } from './closures';
import { test } from './drivingHarness';
import type { ScreenshotApp } from './ScreenshotApp';

const HAZARD_SCENES: Record<string, { km: number; events: TrafficEvent[] }> = {
  'queue-then-accident': {
    km: 34,
    events: [
      createEvent({ type: 'queue', startKm: 35.6, endKm: 38 }),
      createEvent({ startKm: 38 }),
    ],
  },
  'inside-queue': { km: 36, events: [createEvent({ type: 'queue', startKm: 35.6, endKm: 38 })] },
  'lane-closure': {
    km: 40,
    events: [createEvent({ type: 'closure', scope: 'lane', startKm: 41.5 })],
  },
  'beyond-fork': {
    km: 54.2,
    events: [
      createEvent({ type: 'other', subtype: 'person_or_animal', branch: 'Pisa', startKm: 55.8 }),
    ],
  },
  'wrong-way': {
    km: 35,
    events: [createEvent({ type: 'other', subtype: 'wrong_way_driver', startKm: 47 })],
  },
};

for (const [name, { km, events }] of Object.entries(HAZARD_SCENES)) {
  test(`hazard alert: ${name}`, async ({ app, openDisplay }) => {
    app.server.data.events = events;
    await openDisplay(km);
    await app.capture(`driving-hazard-${name}`);
  });
}

test('hazard alert: closure after the last exit', async ({ app, openDisplay }) => {
  app.server.data.events = [];
  addClosure(app.server.data, { startKm: 41.5, endKm: 42 });
  await openDisplay(40);
  await app.capture('driving-hazard-closure-after-exit');
});

test('the card of each other subtype, and its tile', async ({ app, page, openDisplay }) => {
  app.server.data.events = [];
  await openDisplay(40);
  for (const subtype of ['fog', 'ice', 'flooding', 'obstacle', 'stopped_vehicle'] as const) {
    app.server.publishEvent(createEvent({ id: subtype, type: 'other', subtype, startKm: 41.5 }));
    await app.capture(`driving-hazard-${subtype.replace('_', '-')}`);
    if (subtype !== 'stopped_vehicle') {
      app.server.clearEvent(subtype);
    }
  }
  await page.getByRole('button', { name: app.t('alerts.dismiss') }).click();
  await app.capture('driving-subtype-tile');
});

test.describe('on the commute', () => {
  async function setCommute({ phone }: ScreenshotApp): Promise<void> {
    await phone.evaluate(({ runtime }) =>
      runtime.store.commute.setState({ junctions: { entry: 'Scandicci', exit: 'Empoli' } }),
    );
  }

  test('delay before the last exit', async ({ app, openDisplay }) => {
    const { data } = app.server;
    const segment = data.segments.find(
      ({ direction, startKm }) => direction === 'W' && startKm > 13,
    );
    const travelTime = data.travelTimes.find(({ segmentId }) => segmentId === segment?.id)!;
    Object.assign(travelTime, { minutes: travelTime.freeFlowMinutes + 18, speedState: 'queued' });
    data.events = [createEvent({ type: 'queue', startKm: 16, endKm: 18 })];
    await openDisplay(12.8);
    await setCommute(app);
    await app.capture('driving-delay');
  });

  test('closed exit', async ({ app, openDisplay }) => {
    app.server.data.events = [createEvent({ type: 'closure', scope: 'exit', startKm: 26.2 })];
    await openDisplay(19.2);
    await setCommute(app);
    await app.capture('driving-commute-exit-closed');
  });
});

test('collapsed alert in a queue, and over Rescue', async ({ app, page, openDisplay }) => {
  await openDisplay(17.6);
  await app.drive({ fromKm: 17.603, toKm: 17.61, speedKmh: 12 });
  await app.capture('driving-collapsed');
  await page.getByRole('button', { name: app.t('common.close') }).click();
  await app.advanceTime(SECOND_MS);
  await page.getByRole('button', { name: app.t('map.sosLabel') }).click();
  await app.capture('driving-collapsed-over-rescue');
});
