import { screen } from '@testing-library/react-native';

import {
  createCamera,
  createCheckpoint,
  createEvent,
  createServiceArea,
  createTravelTimes,
  getIsoTime,
} from '../../../../dev/testing/factories';
import { openDrivingDisplay } from '../../../../dev/testing/openDrivingDisplay';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';
import type { TrafficEvent } from '../../../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';

describe('opening and closing', () => {
  it('acceptance check 2: opens after two fixes on the road, with both section times', async () => {
    const travelTimes = createTravelTimes({
      'w-bravo-charlie': { minutes: 5 },
      'w-charlie-delta': { minutes: 9 },
    });
    const app = await renderApp({ data: { travelTimes } });
    await app.emitFix({ km: 6, speedKmh: 80 });
    await app.emitFix({ km: 6.022, speedKmh: 80 });

    await app.press(/Driving display/);

    expect(screen.getByText('5 min')).toBeOnTheScreen();
    expect(screen.getByText('9 min')).toBeOnTheScreen();
  });

  it('acceptance check 6: closes with a toast after three fixes off the road', async () => {
    const app = await openDrivingDisplay(6);

    await app.leaveRoad();

    expect(screen.queryByText('This section')).not.toBeOnTheScreen();
    expect(screen.getByText('You have left the road')).toBeOnTheScreen();
  });

  it('stays open across a switch to another app with Background alerts off', async () => {
    const app = await openDrivingDisplay(6, { settings: { backgroundAlerts: false } });
    await app.setForeground(false);
    await app.advanceTime(SECOND_MS);

    await app.setForeground(true);

    expect(screen.getByText('This section')).toBeOnTheScreen();
    expect(screen.queryByText('You have left the road')).not.toBeOnTheScreen();
  });

  it('has Close as its only button', async () => {
    await openDrivingDisplay(6);

    expect(screen.getByRole('button')).toHaveTextContent(/Close/);
  });

  it('keeps the screen awake', async () => {
    const app = await openDrivingDisplay(6);

    expect(app.fakes.keepAwake.isActive).toBe(true);
  });

  it('lets the screen sleep after Close', async () => {
    const app = await openDrivingDisplay(6);

    await app.press('Close');

    expect(app.fakes.keepAwake.isActive).toBe(false);
  });

  it('suspends the 60 s poll', async () => {
    const app = await openDrivingDisplay(6);

    await app.skipTime(2 * MINUTE_MS);

    // The launch, and the two fetches that follow the socket's connection.
    expect(app.server.getRequests('/traveltimes')).toHaveLength(3);
  });
});

describe('sections', () => {
  it('shows "n/a" for a travel time older than 15 min', async () => {
    const travelTimes = createTravelTimes({
      'w-bravo-charlie': { updatedAt: getIsoTime(-16 * MINUTE_MS) },
    });

    await openDrivingDisplay(6, { data: { travelTimes } });

    expect(screen.getByText('n/a')).toBeOnTheScreen();
  });

  it('shows a closed section without a time', async () => {
    const travelTimes = createTravelTimes({ 'w-charlie-delta': { speedState: 'closed' } });

    await openDrivingDisplay(6, { data: { travelTimes } });

    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  it('has no next section in the last one', async () => {
    await openDrivingDisplay(27);

    expect(screen.getByText('End of the road')).toBeOnTheScreen();
  });
});

describe('on a road with a branch', () => {
  it('follows the driver through the fork', async () => {
    const app = await openDrivingDisplay(14.96, {
      data: { road: FORKED_TEST_ROAD, segments: createForkedTestRoadSegments() },
    });

    await app.drive({ branch: TEST_BRANCH, fromKm: 0, toKm: 0.8, speedKmh: 130 });

    expect(screen.getByRole('heading', { name: 'Harbour' })).toBeOnTheScreen();
    expect(screen.getByText('to India')).toBeOnTheScreen();
  });
});

describe('with a commute', () => {
  async function openWithCommute(km: number, events: TrafficEvent[] = []): Promise<void> {
    const app = await openDrivingDisplay(km, { data: { events } });
    await app.runAction(() =>
      app.runtime.store.commute.setState({ junctions: { entry: 'Bravo', exit: 'Echo' } }),
    );
  }

  it('shows the minutes left to its exit', async () => {
    await openWithCommute(6.7);

    expect(screen.getByText('To Echo')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '8 min' })).toBeOnTheScreen();
  });

  it('shows no minutes to a closed exit', async () => {
    await openWithCommute(6.7, [createEvent({ type: 'closure', scope: 'exit', startKm: 20 })]);

    expect(screen.queryByText('To Echo')).not.toBeOnTheScreen();
  });

  it('shows the destination beyond its exit', async () => {
    await openWithCommute(21);

    expect(screen.getByRole('heading', { name: 'Westport' })).toBeOnTheScreen();
  });
});

describe('what is ahead', () => {
  it('shows the type and distance of the nearest event', async () => {
    await openDrivingDisplay(6, { data: { events: [createEvent({ startKm: 8.3 })] } });

    expect(screen.getByText('Accident')).toBeOnTheScreen();
    expect(screen.getByText('2.3 km')).toBeOnTheScreen();
  });

  it('shows "Now" inside an event', async () => {
    await openDrivingDisplay(6, {
      data: { events: [createEvent({ type: 'roadwork', startKm: 5, endKm: 8 })] },
    });

    expect(screen.getByText('Now')).toBeOnTheScreen();
  });

  it('shows the distances to the next camera and service area', async () => {
    await openDrivingDisplay(6, {
      data: { cameras: [createCamera({ km: 7.7 })], serviceAreas: [createServiceArea({ km: 21 })] },
    });

    expect(screen.getByText('1.7 km')).toBeOnTheScreen();
    expect(screen.getByText('15 km')).toBeOnTheScreen();
  });

  it.each(['No events ahead', 'No camera ahead', 'No service area'])(
    'shows "%s" on an empty road',
    async text => {
      await openDrivingDisplay(6);

      expect(screen.queryAllByText(text)).not.toHaveLength(0);
    },
  );

  it('shows the age of its data while offline', async () => {
    const app = await openDrivingDisplay(6);

    await app.setOnline(false);

    expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
  });

  it('does not say that there are no events while offline', async () => {
    const app = await openDrivingDisplay(6);

    await app.setOnline(false);

    expect(screen.getByText('No recent event data')).toBeOnTheScreen();
  });
});

describe('without GPS', () => {
  it('says that location is off', async () => {
    const app = await openDrivingDisplay(6);

    await app.runAction(() => app.fakes.location.setSwitchedOn(false));

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });

  it('does not say that the driver has left the road when the position is lost', async () => {
    const app = await openDrivingDisplay(6);
    await app.skipTime(9.99 * MINUTE_MS);

    await app.advanceTime(2 * SECOND_MS);

    expect(screen.getByText('Your position is no longer known')).toBeOnTheScreen();
  });

  it('shows "Weak GPS signal"', async () => {
    const app = await openDrivingDisplay(6);

    await app.advanceTime(3 * SECOND_MS);

    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  it("hides the sections' times once the estimate has expired", async () => {
    const app = await openDrivingDisplay(6);

    await app.skipTime(301 * SECOND_MS);

    expect(screen.queryByText(/^\d+ min$/)).not.toBeOnTheScreen();
  });

  it('hides distances once the estimate has expired', async () => {
    const app = await openDrivingDisplay(6, {
      data: {
        events: [createEvent({ startKm: 20 })],
        serviceAreas: [createServiceArea({ km: 21 })],
      },
    });

    await app.skipTime(301 * SECOND_MS);

    expect(screen.queryByText(/\d km$/)).not.toBeOnTheScreen();
  });
});

describe('in an average-speed zone', () => {
  function createZoneData() {
    return {
      checkpoints: [
        createCheckpoint({ kind: 'average_start', km: 10 }),
        createCheckpoint({ kind: 'average_end', km: 13 }),
      ],
    };
  }

  it('shows the running average and the distance left', async () => {
    const app = await openDrivingDisplay(9.96, { data: createZoneData() });

    await app.drive({ fromKm: 9.98, toKm: 10.2, speedKmh: 72 });

    expect(screen.getByText('Average · 2.8 km left')).toBeOnTheScreen();
  });

  it('says that the average is over the limit', async () => {
    const app = await openDrivingDisplay(9.96, { data: createZoneData() });

    await app.drive({ fromKm: 9.99, toKm: 10.2, speedKmh: 108 });

    expect(screen.getByText('High average · 2.8 km left')).toBeOnTheScreen();
  });

  it('shows no average to a driver who joined inside the zone', async () => {
    await openDrivingDisplay(11, { data: createZoneData() });

    expect(screen.getByText('Zone · 2.0 km left')).toBeOnTheScreen();
  });
});
