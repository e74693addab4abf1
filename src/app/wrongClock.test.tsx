import { screen } from '@testing-library/react-native';

import { createCamera, createTravelTimes, getIsoTime } from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';
import { setServerClockOffset } from '../../dev/testing/serverClock';
import type { TravelTime } from '../shared/api/types';
import { HOUR_MS, MINUTE_MS } from '../shared/constants/units';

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
