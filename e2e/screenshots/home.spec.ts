import { DENIED_PERMISSIONS } from '../../dev/fakes/location';
import { createEvent, getIsoTime } from '../../dev/testing/factories';
import { createStoredRescue } from '../../dev/testing/submissionFactories';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/shared/constants/units';
import type { MapSelection } from '../../src/shared/types/navigation';
import { expect, test } from './harness';
import { testNetworkStates } from './networkStates';

const SHEETS: Record<string, MapSelection> = {
  event: { kind: 'event', id: 'accident' },
  'fixed-checkpoint': { kind: 'checkpoint', id: 'checkpoint-03' },
  'mobile-checkpoint': { kind: 'checkpoint', id: 'mobile' },
  'zone-end': { kind: 'checkpoint', id: 'checkpoint-10' },
  camera: { kind: 'camera', id: 'camera-04' },
  'service-area': { kind: 'serviceArea', id: 'service-area-06' },
};

testNetworkStates('home', 'Home');

test('home on the road', async ({ app, page }) => {
  await app.open({ commute: { isPromptDismissed: true } });
  await app.drive({ fromKm: 37, toKm: 37.1 });
  await app.capture('home-on-road');

  await page.getByRole('button', { name: app.t('map.locate') }).click();
  await app.capture('home-located');
});

test('home with every banner and a commute', async ({ app }) => {
  await app.open({
    permissions: DENIED_PERMISSIONS,
    commute: { junctions: { entry: 'Scandicci', exit: 'Empoli' } },
    rescue: { request: createStoredRescue({ status: 'dispatched' }) },
  });
  await app.setOnline(false);
  await app.capture('home-crowded');
});

test('home with no events and background location denied', async ({ app }) => {
  app.server.data.events = [];
  await app.open({ permissions: { backgroundLocation: 'denied' } });
  await app.capture('home-no-events');
});

test('home with a stopped feed', async ({ app }) => {
  app.server.data.events = [];
  app.server.data.travelTimes.forEach(time => (time.updatedAt = getIsoTime(-HOUR_MS)));
  await app.open();
  await app.capture('home-feed-stopped');
});

test('home with long names, a closure and many events', async ({ app }) => {
  const { data } = app.server;
  const destinations = { W: 'San Benedetto del Tronto', E: 'Reggio nell’Emilia' };
  data.road = { ...data.road, destinations };
  data.travelTimes[8]!.speedState = 'closed';
  data.events = Array.from({ length: 150 }, (_, index) =>
    createEvent({
      id: `event-${index}`,
      type: index % 40 === 0 ? 'closure' : 'roadwork',
      direction: index % 3 === 0 ? 'E' : 'W',
      startKm: index / 2,
      endKm: index / 2,
    }),
  );
  await app.open();
  await app.capture('home-long-names');
});

test('home with colliding events', async ({ app, page }) => {
  app.server.data.events.push(
    createEvent({ type: 'other', subtype: 'obstacle', startKm: 21 }),
    createEvent({ type: 'closure', scope: 'lane', startKm: 23 }),
    createEvent({ type: 'other', subtype: 'stopped_vehicle', branch: 'Pisa', startKm: 70 }),
  );
  await app.open({ commute: { isPromptDismissed: true } });
  await app.capture('home-shared-marker');

  await page.getByRole('button', { name: app.t('map.marker.count', { count: 3 }) }).click();
  await app.capture('home-sheet-shared-marker');
});

test('home sheet of a camera without a picture', async ({ app }) => {
  app.server.data.cameras.forEach(camera =>
    Object.assign(camera, { capturedAt: null, imageUrl: null, thumbUrl: null }),
  );
  await app.open({ route: { name: 'Home', params: { selection: SHEETS.camera } } });
  await app.capture('home-sheet-camera-no-image');
});

test('home on a road without branches', async ({ app }) => {
  const { data } = app.server;
  data.road = { ...data.road, branches: [] };
  data.segments = data.segments.filter(({ branch }) => branch === null);
  await app.open();
  await app.capture('home-no-branch');
});

test('home without a Maps key', async ({ app, page }) => {
  await app.open({ hasMapsKey: false });
  await app.capture('home-no-maps-key');

  await page.getByRole('button', { name: `${app.t('eventKinds.accident.name')} ·` }).click();
  await app.capture('home-no-maps-key-sheet');
});

for (const [name, selection] of Object.entries(SHEETS)) {
  test(`home sheet ${name}`, async ({ app }) => {
    await app.open({
      route: { name: 'Home', params: { selection } },
      settings: { mobileAlerts: false },
    });
    await app.capture(`home-sheet-${name}`);
  });
}

test('home sheet with a long description', async ({ app }) => {
  app.server.data.events.push(
    createEvent({
      id: 'long',
      type: 'roadwork',
      startKm: 34,
      endKm: 46.5,
      description: 'Resurfacing at night, with one lane open and a lower speed limit. '.repeat(12),
      startedAt: getIsoTime(-8 * DAY_MS),
      endsAt: getIsoTime(10 * DAY_MS),
    }),
  );
  await app.open({ route: { name: 'Home', params: { selection: { kind: 'event', id: 'long' } } } });
  await app.capture('home-sheet-long');
});

test('home after closing the sheet of a pressed marker', async ({ app, page }) => {
  await app.open();
  const accidentName = app.t('eventKinds.accident.name');

  await page.getByRole('button', { name: `${accidentName} ·` }).click();
  await expect(page.getByRole('heading', { name: accidentName })).toBeVisible();
  await page.getByRole('button', { name: app.t('common.close'), exact: true }).click();

  await app.capture('home');
  await expect(page.getByRole('button', { name: app.t('map.locate') })).toBeVisible();
});

test('home keeps its sheet after Back', async ({ app, page }) => {
  await app.open({ route: { name: 'Home', params: { selection: SHEETS.event } } });
  const cameraRow = page.getByRole('button', { name: app.t('map.event.nearestCamera') });
  await cameraRow.click();
  const backButton = page.getByRole('button', { name: app.t('common.back') });
  await expect(backButton).toBeVisible();
  await page.clock.runFor(SECOND_MS);

  await backButton.click();
  await page.clock.runFor(SECOND_MS);

  await expect(cameraRow).toBeInViewport({ ratio: 1 });
});

test('home zoomed in by a gesture', async ({ app, page }) => {
  await app.open();
  await page.clock.runFor(SECOND_MS);
  await page.getByRole('button', { name: `${app.t('eventKinds.accident.name')} ·` }).hover();

  await page.mouse.wheel(0, -300);

  await expect(page.getByRole('button', { name: app.t('map.showRoad') })).toBeVisible();
  await app.capture('home-zoomed');
});

test('home with a road that has no sections', async ({ app }) => {
  Object.assign(app.server.data, { segments: [], travelTimes: [], events: [] });
  await app.open();
  await app.capture('home-no-road');
});

test('home with events and travel times that failed to load', async ({ app }) => {
  app.server.setFault({ type: 'malformed', body: 'html' }, '/events');
  app.server.setFault({ type: 'malformed', body: 'html' }, '/traveltimes');
  await app.open({ commute: { junctions: { entry: 'Scandicci', exit: 'Empoli' } } });
  await app.capture('home-events-failed');
});

test('home sheet of a wrong-way driver', async ({ app }) => {
  app.server.data.events.push(
    createEvent({
      id: 'wrong-way',
      type: 'other',
      subtype: 'wrong_way_driver',
      startKm: 30,
      description: '',
    }),
  );
  await app.open({
    route: { name: 'Home', params: { selection: { kind: 'event', id: 'wrong-way' } } },
  });
  await app.capture('home-sheet-wrong-way');
});
