import { createEvent, getIsoTime } from '../../dev/testing/factories';
import { HOUR_MS } from '../../src/shared/constants/units';
import { test } from './harness';
import { testNetworkStates } from './networkStates';

testNetworkStates('events', 'Events');

test('events', async ({ app, page }) => {
  await app.open({ route: 'Events' });
  await app.capture('events');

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
