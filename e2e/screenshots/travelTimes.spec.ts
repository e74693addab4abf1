import { MINUTE_MS } from '../../src/shared/constants/units';
import { test } from './harness';

const commute = { junctions: { entry: 'Scandicci', exit: 'Empoli' } };
const longCommute = { junctions: { entry: "Santa Croce sull'Arno", exit: 'Lastra a Signa' } };

test('with a commute', async ({ app }) => {
  await app.open({ route: 'TravelTimes', commute });
  await app.capture('travel-times');
});

test('with a closed section and no commute', async ({ app }) => {
  app.server.data.travelTimes = app.server.data.travelTimes.map(travelTime =>
    travelTime.segmentId === 'w-firenze-scandicci'
      ? { ...travelTime, speedState: 'closed' }
      : travelTime,
  );
  await app.open({ route: 'TravelTimes' });
  await app.capture('travel-times-closed');
});

test('offline and stale, with long names', async ({ app }) => {
  await app.open({ route: 'TravelTimes', commute: longCommute });
  await app.setOnline(false);
  await app.advanceTime(20 * MINUTE_MS);
  await app.capture('travel-times-offline');
});

test('empty', async ({ app }) => {
  app.server.data.travelTimes = [];
  await app.open({ route: 'TravelTimes' });
  await app.capture('travel-times-empty');
});

test('loading', async ({ app }) => {
  app.server.setFault({ type: 'no_answer' });
  await app.open({ route: 'TravelTimes' });
  await app.capture('travel-times-loading');
});

test('failed', async ({ app }) => {
  await app.open({ route: 'TravelTimes', isOnline: false });
  await app.capture('travel-times-failed');
});

test('new commute', async ({ app }) => {
  await app.open({ route: 'CommutePicker' });
  await app.capture('commute-picker-new');
});

test('existing commute', async ({ app }) => {
  await app.open({ route: 'CommutePicker', commute });
  await app.capture('commute-picker');
});

test('commute on Home', async ({ app }) => {
  await app.open({ commute });
  await app.capture('commute-home');
});

test('commute with a removed junction', async ({ app }) => {
  await app.open({ commute: { junctions: { entry: 'Removed', exit: 'Empoli' } } });
  await app.capture('commute-junction-removed');
});
