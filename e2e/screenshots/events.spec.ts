import { createEvent, getIsoTime } from '../../dev/testing/factories';
import { HOUR_MS } from '../../src/shared/constants/units';
import { test } from './harness';
import { testNetworkStates } from './networkStates';
import { createPlannedEvents } from './plannedEvents';

testNetworkStates('events', 'Events');

test('events', async ({ app, page }) => {
  await app.open({ route: 'Events' });
  await app.capture('events');

  await page.getByRole('radio', { name: app.t('events.types.accident') }).click();
  await app.capture('events-filtered');

  await page.getByRole('radio', { name: app.t('events.types.closure') }).click();
  await app.capture('events-no-match');
});

test('events on the road, then on the map', async ({ app, page }) => {
  await app.open({ route: 'Events' });
  await app.drive({ fromKm: 44.5, toKm: 44.6 });
  await app.capture('events-on-road');

  await page.getByRole('button', { name: /km 64[.,]0–/ }).click();
  await app.capture('events-row-on-map');
});

test('events with a subtype, a closed exit and planned ones', async ({ app }) => {
  app.server.data.events = [
    createEvent({
      type: 'other',
      subtype: 'stopped_vehicle',
      branch: 'Pisa',
      startKm: 66.2,
      description: 'In the right lane.',
    }),
    createEvent({
      type: 'closure',
      scope: 'exit',
      startKm: 27.5,
      description: 'Empoli.',
      endsAt: getIsoTime(4 * HOUR_MS),
    }),
  ];
  app.server.data.plannedEvents = createPlannedEvents();
  await app.open({ route: 'Events' });
  await app.capture('events-planned');
});

test('events with only planned ones', async ({ app }) => {
  Object.assign(app.server.data, { events: [], plannedEvents: createPlannedEvents() });
  await app.open({ route: 'Events' });
  await app.capture('events-only-planned');
});

test('events after a day offline, then on the map', async ({ app, page }) => {
  await app.open({ route: 'Events' });
  await app.setOnline(false);
  await app.advanceTime(26 * HOUR_MS);
  await app.capture('events-outdated');

  await page.getByRole('button', { name: /km 19[.,]2–/ }).click();
  await app.capture('events-outdated-on-map');
});

test('events unknown', async ({ app }) => {
  Object.assign(app.server.data, { events: [], staleSections: ['events'] });
  await app.open({ route: 'Events' });
  await app.capture('events-unknown');
});

test('events empty', async ({ app }) => {
  app.server.data.events = [];
  await app.open({ route: 'Events' });
  await app.capture('events-empty');
});

test('events with long texts and a stopped feed', async ({ app }) => {
  const { data } = app.server;
  const destinations = { W: 'San Benedetto del Tronto', E: 'Reggio nell’Emilia' };
  data.road = { ...data.road, destinations };
  data.travelTimes.forEach(time => (time.updatedAt = getIsoTime(-HOUR_MS)));
  const description = 'Closed overnight for work on the viaduct; follow the diversion. '.repeat(6);
  data.events.push(createEvent({ type: 'closure', startKm: 1, endKm: 12.5, description }));
  await app.open({ route: 'Events' });
  await app.capture('events-long-texts');
});
