import { screen } from '@testing-library/react-native';

import {
  createCheckpoint,
  createEvent,
  createTravelTimes,
} from '../../../../dev/testing/factories';
import { openDrivingDisplay } from '../../../../dev/testing/openDrivingDisplay';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';
import { SECOND_MS } from '../../../shared/constants/units';

it('shows a delay with its cause and the last exit', async () => {
  await openDrivingDisplay(8.1, {
    data: {
      events: [createEvent({ type: 'queue', startKm: 11.3, endKm: 14 })],
      travelTimes: createTravelTimes({ 'w-charlie-delta': { minutes: 21 } }),
    },
  });

  for (const text of ['Queue in 3.2 km', '+18 min', 'Last exit in 1.9 km', 'Charlie']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows a wrong-way driver before a nearer checkpoint', async () => {
  await openDrivingDisplay(10, {
    data: {
      events: [createEvent({ type: 'other', subtype: 'wrong_way_driver', startKm: 22 })],
      checkpoints: [createCheckpoint({ km: 10.4 })],
    },
  });

  expect(screen.getByText('Keep right, slow down, do not overtake')).toBeOnTheScreen();
});

it('names the branch of a checkpoint beyond the fork', async () => {
  await openDrivingDisplay(14.8, {
    data: {
      road: FORKED_TEST_ROAD,
      segments: createForkedTestRoadSegments(),
      checkpoints: [createCheckpoint({ branch: TEST_BRANCH, km: 0.2 })],
    },
  });

  expect(screen.getByText('Towards Harbour')).toBeOnTheScreen();
});

it('marks an estimated distance', async () => {
  const app = await openDrivingDisplay(9.6, {
    data: { checkpoints: [createCheckpoint({ km: 10 })] },
  });

  await app.advanceTime(3 * SECOND_MS);

  expect(screen.getByText('~330 m')).toBeOnTheScreen();
});

it("gives a high average at the zone's end, also at a legal speed", async () => {
  const checkpoints = [
    createCheckpoint({ kind: 'average_start', km: 10 }),
    createCheckpoint({ kind: 'average_end', km: 10.7 }),
  ];
  const app = await openDrivingDisplay(9.98, { data: { checkpoints } });
  await app.drive({ fromKm: 10.012, toKm: 10.3, speedKmh: 115 });

  await app.emitFix({ km: 10.322, speedKmh: 80 });

  expect(screen.getByText(/^Slow down: average 1\d\d$/)).toBeOnTheScreen();
});

describe('below 20 km/h', () => {
  const data = { checkpoints: [createCheckpoint({ km: 10 })] };

  it('leaves the section times visible', async () => {
    const app = await openDrivingDisplay(9.6, { data });

    await app.emitFix({ km: 9.605, speedKmh: 19 });

    expect(screen.getByText('This section')).toBeOnTheScreen();
    expect(screen.getByText('Fixed checkpoint')).toBeOnTheScreen();
  });

  it('expands again at 25 km/h', async () => {
    const app = await openDrivingDisplay(9.6, { data });
    await app.emitFix({ km: 9.605, speedKmh: 19 });

    await app.emitFix({ km: 9.612, speedKmh: 25 });

    expect(screen.getByText('Keep to the limit')).toBeOnTheScreen();
  });

  it('is a pill over another screen', async () => {
    const app = await renderApp({ data, route: { name: 'Rescue', params: undefined } });
    await app.drive({ fromKm: 9.56, toKm: 9.6 });

    await app.emitFix({ km: 9.6, speedKmh: 0 });

    expect(screen.getByLabelText('Fixed checkpoint 400 m')).toBeOnTheScreen();
    expect(screen.queryByText('Keep to the limit')).not.toBeOnTheScreen();
  });
});
