import { screen } from '@testing-library/react-native';

import { createEvent } from '../../../../dev/testing/factories';
import { openDrivingDisplay } from '../../../../dev/testing/openDrivingDisplay';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';
import { HOUR_MS } from '../../../shared/constants/units';

it('does not say that there are no events while their source is stale', async () => {
  await openDrivingDisplay(6, { data: { staleSections: ['events'] } });

  expect(screen.getByText('No recent event data')).toBeOnTheScreen();
});

it('does not say that there are no events when they have not loaded', async () => {
  await openDrivingDisplay(6, {
    beforeLaunch: ({ server }) => server.setFault({ type: 'refuse', status: 503 }, '/events'),
  });

  expect(screen.getByText('No recent event data')).toBeOnTheScreen();
});

it('marks a 26-hour-old accident as outdated', async () => {
  const app = await renderApp({ data: { events: [createEvent({ startKm: 9 })] } });
  await app.setOnline(false);
  await app.restart({ afterMs: 26 * HOUR_MS });

  await app.drive({ fromKm: 5.96, toKm: 6 });
  await app.press(/Driving display/);

  expect(screen.getByText('May have ended')).toBeOnTheScreen();
});

it('names the clear route when the other one has an event', async () => {
  await openDrivingDisplay(6, {
    data: {
      road: FORKED_TEST_ROAD,
      segments: createForkedTestRoadSegments(),
      events: [createEvent({ branch: TEST_BRANCH, startKm: 5 })],
    },
  });

  expect(screen.getByText('No events towards Westport')).toBeOnTheScreen();
});

it('does not say that there are no events while the position is unknown', async () => {
  const app = await openDrivingDisplay(6);

  await app.runAction(() => app.fakes.location.setSwitchedOn(false));

  expect(screen.getByText('Position unknown')).toBeOnTheScreen();
});
