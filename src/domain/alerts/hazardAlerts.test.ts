import { createEvent, getIsoTime } from '../../../dev/testing/factories';
import {
  createVehicleState,
  TEST_NETWORK,
  type VehicleOptions,
} from '../../../dev/testing/trackingFactories';
import type { TrafficEvent } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';
import { evaluateHazards, getOpenHazardAlerts, type HazardPass } from './hazardAlerts';
import { createHazardIndex } from './hazardIndex';
import type { HazardAlert } from './types';

/** A step without `km` is off the road. Its `timeMs` is the time since the events were fetched. */
interface Step extends VehicleOptions {
  /** Replaces the events from this step on. */
  events?: TrafficEvent[];
  hazardAlerts?: boolean;
}

interface Outcome {
  firedAtKms: (number | undefined)[];
  openAlerts: HazardAlert[];
}

function evaluateSteps(initialEvents: TrafficEvent[], steps: Step[]): Outcome {
  const receivedAtMs = Date.now();
  const outcome: Outcome = { firedAtKms: [], openAlerts: [] };
  let passes: HazardPass[] = [];
  let currentEvents = initialEvents;
  for (const { events, hazardAlerts = true, ...step } of steps) {
    currentEvents = events ?? currentEvents;
    const datedEvents = currentEvents.map(event => ({ event, receivedAtMs }));
    const input = {
      vehicle: step.km === undefined ? null : createVehicleState(step),
      hazards: createHazardIndex(TEST_NETWORK, datedEvents),
      settings: { alertDistanceM: 500, mobileAlerts: true, hazardAlerts },
      nowMs: receivedAtMs + (step.timeMs ?? 0),
    };
    const result = evaluateHazards(passes, input);
    passes = result.passes;
    outcome.firedAtKms.push(...result.firedAlerts.map(() => step.km));
    outcome.openAlerts = getOpenHazardAlerts(passes, input);
  }
  return outcome;
}

const ACCIDENT = createEvent({ type: 'accident', startKm: 12, endKm: 12.5 });

describe('an accident or queue', () => {
  it.each(['accident', 'queue'] as const)('alerts once, 2 km before the %s', type => {
    const outcome = evaluateSteps([{ ...ACCIDENT, type }], [{ km: 9.99 }, { km: 10 }, { km: 11 }]);

    expect(outcome.firedAtKms).toEqual([10]);
  });

  it.each(['roadwork', 'weather', 'other'] as const)('is not an event of type %s', type => {
    expect(evaluateSteps([{ ...ACCIDENT, type }], [{ km: 11 }]).firedAtKms).toEqual([]);
  });

  it.each<[string, Step]>([
    ['behind the driver', { km: 13 }],
    ['around the driver', { km: 12.2 }],
    ['in the other direction', { direction: 'E', km: 13 }],
    ['with hazard alerts off', { km: 11, hazardAlerts: false }],
    ['once the estimate has expired', { km: 11, signal: 'lost' }],
  ])('does not alert %s', (_name, step) => {
    expect(evaluateSteps([ACCIDENT], [step]).firedAtKms).toEqual([]);
  });

  it('does not alert after endsAt', () => {
    const event = { ...ACCIDENT, endsAt: getIsoTime(-1) };

    expect(evaluateSteps([event], [{ km: 11 }]).firedAtKms).toEqual([]);
  });

  it.each([
    { timeMs: 30 * MINUTE_MS, expected: [11] },
    { timeMs: 30 * MINUTE_MS + 1, expected: [] },
    { timeMs: -60 * MINUTE_MS, expected: [] },
  ])('alerts only from data up to 30 min old: $timeMs ms', ({ timeMs, expected }) => {
    expect(evaluateSteps([ACCIDENT], [{ km: 11, timeMs }]).firedAtKms).toEqual(expected);
  });

  it('does not alert again when its tail moves ahead of the driver', () => {
    const events = [{ ...ACCIDENT, startKm: 12.4 }];

    const outcome = evaluateSteps([ACCIDENT], [{ km: 11 }, { km: 12.1 }, { km: 12.2, events }]);

    expect(outcome).toEqual({ firedAtKms: [11], openAlerts: [] });
  });

  it('does not alert again after missing from one poll', () => {
    const steps = [{ km: 11 }, { km: 11.1, events: [] }, { km: 11.2, events: [ACCIDENT] }];

    expect(evaluateSteps([ACCIDENT], steps).firedAtKms).toEqual([11]);
  });

  it('does not alert again after a short excursion from the road', () => {
    expect(evaluateSteps([ACCIDENT], [{ km: 11 }, {}, { km: 11.2 }]).firedAtKms).toEqual([11]);
  });

  it('alerts again after 10 min off the road', () => {
    const timeMs = 10 * MINUTE_MS;

    const outcome = evaluateSteps([ACCIDENT], [{ km: 11 }, { timeMs }, { km: 11.2, timeMs }]);

    expect(outcome.firedAtKms).toEqual([11, 11.2]);
  });

  it('alerts again on the next pass', () => {
    const outcome = evaluateSteps([ACCIDENT], [{ km: 11 }, { km: 13 }, {}, { km: 10.5 }]);

    expect(outcome.firedAtKms).toEqual([11, 10.5]);
  });
});

describe('a closure', () => {
  const closure = createEvent({ type: 'closure', startKm: 11, endKm: 15 });

  it('alerts once, 2 km before the last exit ahead of it', () => {
    const outcome = evaluateSteps([closure], [{ km: 7.99 }, { km: 8 }, { km: 9.5 }, { km: 10.5 }]);

    expect(outcome.firedAtKms).toEqual([8]);
  });

  it('names the exit, though the closure itself is in range too', () => {
    const { openAlerts } = evaluateSteps([closure], [{ km: 9.5 }]);

    expect(openAlerts).toMatchObject([{ exitName: 'Charlie', distanceM: 500 }]);
  });

  it('finds the exit in the direction of decreasing km', () => {
    const eastClosure = createEvent({ type: 'closure', direction: 'E', startKm: 11, endKm: 10 });

    const { openAlerts } = evaluateSteps([eastClosure], [{ direction: 'E', km: 16 }]);

    expect(openAlerts).toMatchObject([{ exitName: 'Delta', distanceM: 1_000 }]);
  });

  it.each([10, 9.96])('that starts at km %d has the junction at km 10 as its exit', startKm => {
    const { openAlerts } = evaluateSteps([{ ...closure, startKm }], [{ km: 9 }]);

    expect(openAlerts).toMatchObject([{ exitName: 'Charlie' }]);
  });

  it('that starts 60 m before a junction has the previous one as its exit', () => {
    const { openAlerts } = evaluateSteps([{ ...closure, startKm: 9.94 }], [{ km: 4 }]);

    expect(openAlerts).toMatchObject([{ exitName: 'Bravo' }]);
  });

  it('counts down to the closure for a driver beyond the exit', () => {
    const { openAlerts } = evaluateSteps([closure], [{ km: 10.5 }]);

    expect(openAlerts).toMatchObject([{ exitName: null, distanceM: 500 }]);
  });
});

describe('the card', () => {
  it('counts down to a tail that moves', () => {
    const events = [{ ...ACCIDENT, startKm: 11.5 }];

    const { openAlerts } = evaluateSteps([ACCIDENT], [{ km: 10 }, { km: 11, events }]);

    expect(openAlerts).toMatchObject([{ distanceM: 500, initialDistanceM: 2_000 }]);
  });

  it('shows the nearest hazard first', () => {
    const queue = createEvent({ type: 'queue', startKm: 11.5 });

    const { openAlerts } = evaluateSteps(
      [ACCIDENT],
      [{ km: 10 }, { km: 11, events: [ACCIDENT, queue] }],
    );

    expect(openAlerts.map(({ event }) => event)).toEqual([queue, ACCIDENT]);
  });

  it.each<[string, Step]>([
    ['the driver reaches the event', { km: 12.01 }],
    ['the event is cleared', { km: 11.1, events: [] }],
    ['the event ends', { km: 11.1, events: [{ ...ACCIDENT, endsAt: '2020-01-01T00:00:00Z' }] }],
    ['hazard alerts are turned off', { km: 11.1, hazardAlerts: false }],
    ['the driver reverses', { direction: 'E', km: 10.9 }],
    ['the driver leaves the road', {}],
  ])('clears when %s', (_name, step) => {
    expect(evaluateSteps([ACCIDENT], [{ km: 11 }, step]).openAlerts).toEqual([]);
  });
});
