import { createEvent, getIsoTime } from '../../dev/testing/factories';
import { HOUR_MS, MINUTE_MS } from '../../src/shared/constants/units';
import { addClosure } from './closures';
import { test } from './harness';
import { createPlannedEvents } from './plannedEvents';

const commute = { junctions: { entry: 'Scandicci', exit: 'Empoli' } };
const longCommute = {
  junctions: { entry: 'Lastra a Signa', exit: 'Pisa Nord Est' },
  selectedBranch: 'Pisa',
};

test('from Home to My commute, and a planned event on the map', async ({ app, page }) => {
  app.server.data.plannedEvents = createPlannedEvents();
  await app.open({ commute: { ...commute, selectedBranch: 'Pisa' } });
  await app.capture('commute-home');

  await page.getByRole('button', { name: 'Scandicci › Empoli' }).click();
  await app.capture('commute');

  await page.getByRole('button', { name: '22:00–06:00' }).click();
  await app.capture('commute-planned-event-on-map');
});

test('on Home with long names and a stale section', async ({ app }) => {
  app.server.data.travelTimes.find(
    ({ segmentId }) => segmentId === 'w-lastra-a-signa-ginestra',
  )!.updatedAt = getIsoTime(-HOUR_MS);
  await app.open({ commute: longCommute });
  await app.capture('commute-home-estimated');
});

test('with no events and too little history', async ({ app }) => {
  Object.assign(app.server.data, { events: [], usualTravelTimes: [] });
  await app.open({ route: 'Commute', commute });
  await app.capture('commute-no-history');
});

test('with its exit closed, and failed loads', async ({ app }) => {
  app.server.data.events = [createEvent({ type: 'closure', scope: 'exit', startKm: 27.5 })];
  app.server.setFault({ type: 'malformed', body: 'html' }, '/traveltimes/usual/2');
  app.server.setFault({ type: 'malformed', body: 'html' }, '/events/planned');
  await app.open({ route: 'Commute', commute });
  await app.capture('commute-exit-closed');
});

test('offline for 40 minutes', async ({ app }) => {
  await app.open({ route: 'Commute', commute: longCommute });
  await app.setOnline(false);
  await app.advanceTime(40 * MINUTE_MS);
  await app.capture('commute-offline');
});

test('loading', async ({ app }) => {
  app.server.setFault({ type: 'no_answer' });
  await app.open({ route: 'Commute', commute });
  await app.capture('commute-loading');
});

test('failed', async ({ app }) => {
  await app.open({ route: 'Commute', commute, isOnline: false });
  await app.capture('commute-failed');
});

test('not set up, then the picker', async ({ app, page }) => {
  await app.open({ route: 'Commute' });
  await app.capture('commute-unset');

  await page.getByRole('button', { name: app.t('commute.choose') }).click();
  await app.capture('commute-picker-new');
});

test('picker, then with junctions on both arms of the fork', async ({ app, page }) => {
  await app.open({ route: 'CommutePicker', commute });
  await app.capture('commute-picker');

  await page.getByRole('button', { name: 'Stagno' }).click();
  await page.getByRole('button', { name: 'Cascina' }).click();
  await app.capture('commute-picker-no-route');
});

test('with a removed junction', async ({ app }) => {
  await app.open({ commute: { junctions: { entry: 'Removed', exit: 'Empoli' } } });
  await app.capture('commute-junction-removed');
});

test('with a closed section and a closed exit', async ({ app, page }) => {
  const { data } = app.server;
  addClosure(data, { startKm: 15.2, endKm: 17, endsAt: getIsoTime(4 * HOUR_MS) });
  data.events.push(createEvent({ type: 'closure', scope: 'exit', startKm: 27.5 }));
  await app.open({ commute });
  await app.capture('commute-home-closed');

  await page.getByRole('button', { name: 'Scandicci › Empoli' }).click();
  await app.capture('commute-closed');
});
