import { getIsoTime } from '../../dev/testing/factories';
import { HOUR_MS, MINUTE_MS } from '../../src/shared/constants/units';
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

test('with the branch chosen, scrolled to the other line', async ({ app, page }) => {
  await app.open({ route: 'TravelTimes', commute: { selectedBranch: 'Pisa' } });
  await app.capture('travel-times-branch');

  await page.getByText('Diramazione Pisa › Livorno').scrollIntoViewIfNeeded();
  await app.capture('travel-times-other-line');
});

test('with a stopped feed', async ({ app }) => {
  app.server.data.travelTimes.forEach(time => (time.updatedAt = getIsoTime(-HOUR_MS)));
  await app.open({ route: 'TravelTimes', commute });
  await app.capture('travel-times-stopped');
});
