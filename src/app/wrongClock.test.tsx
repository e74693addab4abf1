import { screen } from '@testing-library/react-native';

import {
  createCamera,
  createCheckpoint,
  createEvent,
  createTravelTimes,
  getIsoTime,
} from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';
import { setServerClockOffset } from '../../dev/testing/serverClock';
import type { TravelTime } from '../shared/api/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../shared/constants/units';

function createTimesUpdatedAt(updatedAt: string): TravelTime[] {
  return createTravelTimes().map(travelTime => ({ ...travelTime, updatedAt }));
}

it("shows current travel times when the phone's clock is an hour fast", async () => {
  await renderApp({
    data: { travelTimes: createTimesUpdatedAt(getIsoTime(-HOUR_MS)) },
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, -HOUR_MS),
  });

  expect(screen.getByRole('button', { name: /^To(wards)? Westport/ })).toHaveTextContent(/18 min/);
});

it("says that the feed has stopped when the phone's clock is an hour slow", async () => {
  await renderApp({
    data: { travelTimes: createTimesUpdatedAt(getIsoTime(HOUR_MS - 20 * MINUTE_MS)) },
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, HOUR_MS),
  });

  expect(screen.getByRole('button', { name: /stopped updating/ })).toBeOnTheScreen();
});

it("marks an old image as stale when the phone's clock is an hour slow", async () => {
  await renderApp({
    route: 'Cameras',
    data: { cameras: [createCamera({ capturedAt: getIsoTime(HOUR_MS - 12 * MINUTE_MS) })] },
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, HOUR_MS),
  });

  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

it("does not show cached data as live after the phone's clock was set back", async () => {
  const app = await renderApp();
  app.server.setFault({ type: 'no_answer' });

  await app.restart({ afterMs: -HOUR_MS });

  expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
});

/** The phone's clock is off by `offsetMs` at the first launch. It is offline at the second. */
async function relaunchOffline(
  offsetMs: number,
  clockChangeMs: number,
  options: Parameters<typeof renderApp>[0] = {},
): Promise<void> {
  const app = await renderApp({
    ...options,
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, offsetMs),
  });
  await app.setOnline(false);
  await app.restart({ afterMs: clockChangeMs });
}

describe.each([
  { offsetMs: HOUR_MS, clockChangeMs: HOUR_MS },
  { offsetMs: HOUR_MS, clockChangeMs: 0 },
  { offsetMs: -HOUR_MS, clockChangeMs: -HOUR_MS },
  { offsetMs: -HOUR_MS, clockChangeMs: 0 },
])(
  'offline, with an offset of $offsetMs ms and a clock that moved $clockChangeMs ms while closed',
  ({ offsetMs, clockChangeMs }) => {
    it('the map shows an active mobile checkpoint', async () => {
      const checkpoint = createCheckpoint({
        kind: 'mobile',
        activeFrom: getIsoTime(offsetMs - 10 * MINUTE_MS),
        activeTo: getIsoTime(offsetMs + 10 * MINUTE_MS),
      });

      await relaunchOffline(offsetMs, clockChangeMs, { data: { checkpoints: [checkpoint] } });

      expect(screen.getByRole('button', { name: /^Mobile checkpoint/ })).toBeOnTheScreen();
    });

    it('an old image is stale', async () => {
      const camera = createCamera({ capturedAt: getIsoTime(offsetMs - 12 * MINUTE_MS) });

      await relaunchOffline(offsetMs, clockChangeMs, {
        route: 'Cameras',
        data: { cameras: [camera] },
      });

      expect(screen.getByText('Stale')).toBeOnTheScreen();
    });
  },
);

it('reports no clear road an hour after a fast clock was set back by an hour', async () => {
  const travelTimes = createTimesUpdatedAt(getIsoTime(-HOUR_MS));

  await relaunchOffline(-HOUR_MS, 0, { data: { travelTimes } });

  expect(screen.getByRole('button', { name: /No recent event data/ })).toBeOnTheScreen();
});

it('reports no clear road an hour after a fast clock was corrected with the app open', async () => {
  const app = await renderApp({
    data: { travelTimes: [] },
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, -HOUR_MS),
  });
  await app.setOnline(false);
  jest.setSystemTime(Date.now() - HOUR_MS);
  await app.advanceTime(5 * SECOND_MS);

  await app.restart({ afterMs: HOUR_MS });

  expect(screen.getByRole('button', { name: /No recent event data/ })).toBeOnTheScreen();
});

it('shows an event that is about to end after a slow clock was corrected', async () => {
  const event = createEvent({ endsAt: getIsoTime(HOUR_MS + 10 * MINUTE_MS) });

  await relaunchOffline(HOUR_MS, HOUR_MS, { data: { events: [event] } });

  expect(screen.getByRole('button', { name: /^Accident ·/ })).toBeOnTheScreen();
});
