import { createEvent, createTravelTimes, getIsoTime } from '../../../dev/testing/factories';
import { evaluateHazardSteps, getWestboundSteps } from '../../../dev/testing/hazardScenario';
import { TEST_BRANCH } from '../../../dev/testing/testRoad';
import { FORKED_TEST_SEGMENTS } from '../../../dev/testing/trackingFactories';
import type { TrafficEvent } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';

// The exits are Bravo at km 5, Charlie at km 10 and Delta at km 15.

function createExitClosure(startKm: number): TrafficEvent {
  return createEvent({ id: `exit-${startKm}`, type: 'closure', scope: 'exit', startKm });
}

function createDelays(delayMinutes: number, segmentId = 'w-charlie-delta') {
  return createTravelTimes({ [segmentId]: { minutes: 3 + delayMinutes, speedState: 'queued' } });
}

describe('a closed carriageway', () => {
  const closure = createEvent({ type: 'closure', startKm: 14, endKm: 15 });

  it('warns 2 km before the last exit, and a driver who stays on 2 km before itself', () => {
    expect(evaluateHazardSteps([closure], getWestboundSteps(7, 14)).firedAtKms).toEqual([8, 12]);
  });

  it('warns again only after the exit when it starts within 2 km of it', () => {
    const events = [{ ...closure, startKm: 11 }];

    expect(evaluateHazardSteps(events, getWestboundSteps(7, 11)).firedAtKms).toEqual([8, 10.1]);
  });

  it("gives the exit's distance and its own", () => {
    expect(evaluateHazardSteps([closure], [{ km: 8.8 }]).openAlerts).toMatchObject([
      { lastExitName: 'Charlie', distanceM: 1_200, subject: { distanceM: 5_200 } },
    ]);
  });

  it('finds the exit in the direction of decreasing km', () => {
    const eastClosure = createEvent({ type: 'closure', direction: 'E', startKm: 11, endKm: 10 });

    const { openAlerts } = evaluateHazardSteps([eastClosure], [{ direction: 'E', km: 16 }]);

    expect(openAlerts).toMatchObject([{ lastExitName: 'Delta', distanceM: 1_000 }]);
  });

  it.each([10, 9.96])('that starts at km %d has the junction at km 10 as its exit', startKm => {
    const { openAlerts } = evaluateHazardSteps([{ ...closure, startKm }], [{ km: 9 }]);

    expect(openAlerts).toMatchObject([{ lastExitName: 'Charlie' }]);
  });

  it('that starts 60 m before a junction has the previous one as its exit', () => {
    const { openAlerts } = evaluateHazardSteps([{ ...closure, startKm: 9.94 }], [{ km: 4 }]);

    expect(openAlerts).toMatchObject([{ lastExitName: 'Bravo' }]);
  });

  it('counts down to the closure for a driver beyond the exit', () => {
    const { openAlerts } = evaluateHazardSteps([closure], [{ km: 13.5 }]);

    expect(openAlerts).toMatchObject([{ lastExitName: null, distanceM: 500 }]);
  });

  it('never names a closed exit', () => {
    const events = [closure, createExitClosure(9.8)];

    const { firedAlerts } = evaluateHazardSteps(events, getWestboundSteps(2, 14));

    expect(firedAlerts.map(alert => alert.lastExitName)).toEqual(['Bravo', null]);
  });

  it('names no exit when only a lane is closed', () => {
    const { firedAlerts } = evaluateHazardSteps(
      [{ ...closure, scope: 'lane' }],
      getWestboundSteps(7, 14),
    );

    expect(firedAlerts).toMatchObject([{ lastExitName: null, distanceM: 2_000 }]);
  });

  it('beyond the fork has the exit before the fork as its last', () => {
    const events = [createEvent({ type: 'closure', branch: TEST_BRANCH, startKm: 3, endKm: 4 })];

    const { firedAlerts } = evaluateHazardSteps(events, getWestboundSteps(7, 15), {
      segments: FORKED_TEST_SEGMENTS,
    });

    expect(firedAlerts).toMatchObject([{ lastExitName: 'Charlie' }]);
  });
});

describe('a delay', () => {
  it.each([
    [9.9, []],
    [10, [8]],
  ])('of %d min warns at km %j', (delayMinutes, expected) => {
    const road = { travelTimes: createDelays(delayMinutes) };

    expect(evaluateHazardSteps([], getWestboundSteps(7, 15), road).firedAtKms).toEqual(expected);
  });

  it('names its minutes and its accident before the last exit, and the accident again', () => {
    const accident = createEvent({ startKm: 14.5 });

    const { firedAlerts } = evaluateHazardSteps([accident], getWestboundSteps(7, 15), {
      travelTimes: createDelays(18),
    });

    expect(firedAlerts).toMatchObject([
      { lastExitName: 'Charlie', delayMinutes: 18, subject: { event: accident, distanceM: 6_500 } },
      { lastExitName: null, distanceM: 2_000 },
    ]);
  });

  it('adds up across a closed exit', () => {
    const travelTimes = createTravelTimes({
      'w-bravo-charlie': { minutes: 9 },
      'w-charlie-delta': { minutes: 9 },
    });

    const { openAlerts } = evaluateHazardSteps([createExitClosure(10)], [{ km: 4 }], {
      travelTimes,
    });

    expect(openAlerts).toMatchObject([{ lastExitName: 'Bravo', delayMinutes: 12 }]);
  });

  it('does not warn from a stale travel time', () => {
    const updatedAt = getIsoTime(-16 * MINUTE_MS);
    const travelTimes = createDelays(18).map(time => ({ ...time, updatedAt }));

    expect(evaluateHazardSteps([], [{ km: 9 }], { travelTimes }).firedAtKms).toEqual([]);
  });

  it.each([
    ['becomes an accident', { type: 'accident' }],
    ['grows back to the exit', { startKm: 10.1 }],
  ] as const)('warns again before the exit when its queue %s', (_name, change) => {
    const queue = createEvent({ type: 'queue', startKm: 14, endKm: 15 });
    const steps = [{ km: 8 }, { km: 9, events: [{ ...queue, ...change }] }, { km: 9.5 }];

    const { firedAtKms } = evaluateHazardSteps([queue], steps, { travelTimes: createDelays(18) });

    expect(firedAtKms).toEqual([8, 9]);
  });

  it('warns again when the road closes', () => {
    const steps = [{ km: 8 }, { km: 9, events: [createEvent({ type: 'closure', startKm: 14 })] }];

    const { firedAtKms } = evaluateHazardSteps([], steps, { travelTimes: createDelays(18) });

    expect(firedAtKms).toEqual([8, 9]);
  });
});

describe('a closed exit', () => {
  it.each([undefined, { entry: 'Alpha', exit: 'Delta' }, { entry: 'Delta', exit: 'Charlie' }])(
    'is silent with the commute %j',
    commuteJunctions => {
      const outcome = evaluateHazardSteps([createExitClosure(10)], getWestboundSteps(2, 11), {
        commuteJunctions,
      });

      expect(outcome.firedAtKms).toEqual([]);
    },
  );

  it('of the commute warns before the previous exit, and before itself', () => {
    const { firedAlerts } = evaluateHazardSteps([createExitClosure(10)], getWestboundSteps(2, 11), {
      commuteJunctions: { entry: 'Alpha', exit: 'Charlie' },
    });

    expect(firedAlerts).toMatchObject([
      { lastExitName: 'Bravo', subject: { distanceM: 7_000 } },
      { lastExitName: null, distanceM: 2_000 },
    ]);
  });
});
