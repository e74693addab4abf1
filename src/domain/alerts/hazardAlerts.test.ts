import { createEvent, getIsoTime } from '../../../dev/testing/factories';
import { evaluateHazardSteps, type HazardStep } from '../../../dev/testing/hazardScenario';
import { MINUTE_MS } from '../../shared/constants/units';

const ACCIDENT = createEvent({ type: 'accident', startKm: 12, endKm: 12.5 });

describe('a hazard', () => {
  it.each(['accident', 'queue'] as const)('alerts once, 2 km before the %s', type => {
    const outcome = evaluateHazardSteps(
      [createEvent({ type })],
      [{ km: 9.99 }, { km: 10 }, { km: 11 }],
    );

    expect(outcome.firedAtKms).toEqual([10]);
  });

  it.each(['stopped_vehicle', 'obstacle', 'person_or_animal', 'ice', 'fog', 'flooding'] as const)(
    'is any event with the subtype %s',
    subtype => {
      const events = [createEvent({ type: 'other', subtype })];

      expect(evaluateHazardSteps(events, [{ km: 9.99 }, { km: 10 }]).firedAtKms).toEqual([10]);
    },
  );

  it('is an event of an unknown type that the server marks as one', () => {
    const events = [createEvent({ type: 'other', isHazard: true })];

    expect(evaluateHazardSteps(events, [{ km: 10 }]).firedAtKms).toEqual([10]);
  });

  it.each(['roadwork', 'weather', 'other'] as const)('is not an event of type %s', type => {
    expect(evaluateHazardSteps([createEvent({ type })], [{ km: 11 }]).firedAtKms).toEqual([]);
  });

  it.each<[string, HazardStep]>([
    ['behind the driver', { km: 13 }],
    ['in its last 500 m', { km: 12.2 }],
    ['in the other direction', { direction: 'E', km: 13 }],
    ['with hazard alerts off', { km: 11, hazardAlerts: false }],
    ['once the estimate has expired', { km: 11, signal: 'lost' }],
  ])('does not alert %s', (_name, step) => {
    expect(evaluateHazardSteps([ACCIDENT], [step]).firedAtKms).toEqual([]);
  });

  it('does not alert after endsAt', () => {
    const event = { ...ACCIDENT, endsAt: getIsoTime(-1) };

    expect(evaluateHazardSteps([event], [{ km: 11 }]).firedAtKms).toEqual([]);
  });

  it.each([
    { timeMs: 30 * MINUTE_MS, expected: [11] },
    { timeMs: 30 * MINUTE_MS + 1, expected: [] },
    { timeMs: -60 * MINUTE_MS, expected: [] },
  ])('alerts only from data up to 30 min old: $timeMs ms', ({ timeMs, expected }) => {
    expect(evaluateHazardSteps([ACCIDENT], [{ km: 11, timeMs }]).firedAtKms).toEqual(expected);
  });

  it('does not alert again when its tail moves ahead of the driver', () => {
    const events = [{ ...ACCIDENT, startKm: 12.4 }];

    const outcome = evaluateHazardSteps(
      [ACCIDENT],
      [{ km: 11 }, { km: 12.1 }, { km: 12.2, events }],
    );

    expect(outcome).toMatchObject({ firedAtKms: [11], openAlerts: [] });
  });

  it('does not alert again after missing from one poll', () => {
    const steps = [{ km: 11 }, { km: 11.1, events: [] }, { km: 11.2, events: [ACCIDENT] }];

    expect(evaluateHazardSteps([ACCIDENT], steps).firedAtKms).toEqual([11]);
  });

  it('does not alert again after a short excursion from the road', () => {
    expect(evaluateHazardSteps([ACCIDENT], [{ km: 11 }, {}, { km: 11.2 }]).firedAtKms).toEqual([
      11,
    ]);
  });

  it('alerts again after 10 min off the road', () => {
    const timeMs = 10 * MINUTE_MS;

    const outcome = evaluateHazardSteps([ACCIDENT], [{ km: 11 }, { timeMs }, { km: 11.2, timeMs }]);

    expect(outcome.firedAtKms).toEqual([11, 11.2]);
  });

  function createStandstill(minutes: number): HazardStep {
    const timeMs = minutes * MINUTE_MS;
    return { km: 11, speedKmh: 0, standstillMs: timeMs, timeMs };
  }

  it('does not alert again during 20 min in a queue, despite multipath', () => {
    const steps = [
      { km: 11 },
      createStandstill(20),
      { timeMs: 20 * MINUTE_MS },
      createStandstill(20.1),
    ];

    expect(evaluateHazardSteps([ACCIDENT], steps).firedAtKms).toEqual([11]);
  });

  it('does not alert again after missing from one poll, 20 min into a standstill', () => {
    const steps = [
      { km: 11 },
      { ...createStandstill(20), events: [] },
      { ...createStandstill(21), events: [ACCIDENT] },
    ];

    expect(evaluateHazardSteps([ACCIDENT], steps).firedAtKms).toEqual([11]);
  });

  it('alerts again after 10 min of parking, although drift put the car on the road', () => {
    const timeMs = 12 * MINUTE_MS;
    const steps = [{ km: 11 }, {}, createStandstill(8), { timeMs }, { km: 11.1, timeMs }];

    expect(evaluateHazardSteps([ACCIDENT], steps).firedAtKms).toEqual([11, 11.1]);
  });

  it('alerts again on the next pass', () => {
    const outcome = evaluateHazardSteps(
      [ACCIDENT],
      [{ km: 11 }, { km: 13, timeMs: 2 * MINUTE_MS }, { km: 10.5, timeMs: 6 * MINUTE_MS }],
    );

    expect(outcome.firedAtKms).toEqual([11, 10.5]);
  });
});

describe('a hazard around a driver who was not warned', () => {
  const queue = createEvent({ type: 'queue', startKm: 10, endKm: 13 });

  it.each([
    { speedKmh: 90, expected: [10.5] },
    { speedKmh: 15, expected: [] },
  ])('alerts only at speed: $speedKmh km/h', ({ speedKmh, expected }) => {
    expect(evaluateHazardSteps([queue], [{ km: 10.5, speedKmh }]).firedAtKms).toEqual(expected);
  });

  it.each([
    { km: 10.9, cardCount: 1 },
    { km: 11.1, cardCount: 0 },
  ])('has $cardCount card at km $km', ({ km, cardCount }) => {
    expect(evaluateHazardSteps([queue], [{ km: 10.5 }, { km }]).openAlerts).toHaveLength(cardCount);
  });
});

describe('a new hazard near the driver', () => {
  const standstill = { speedKmh: 0, standstillMs: 5 * MINUTE_MS };

  it.each([
    { km: 11.89, expected: [11.89] },
    { km: 11.91, expected: [] },
  ])('alerts at a standstill only from 100 m away: km $km', ({ km, expected }) => {
    expect(evaluateHazardSteps([ACCIDENT], [{ ...standstill, km }]).firedAtKms).toEqual(expected);
  });

  it('alerts at any distance while the car moves', () => {
    expect(evaluateHazardSteps([ACCIDENT], [{ km: 11.99 }]).firedAtKms).toEqual([11.99]);
  });

  it('alerts at any distance when it is a wrong-way driver', () => {
    const events = [createEvent({ type: 'other', subtype: 'wrong_way_driver' })];

    expect(evaluateHazardSteps(events, [{ ...standstill, km: 11.99 }]).firedAtKms).toEqual([11.99]);
  });
});

describe('the card', () => {
  it('counts down to a tail that moves', () => {
    const events = [{ ...ACCIDENT, startKm: 11.5 }];

    const { openAlerts } = evaluateHazardSteps([ACCIDENT], [{ km: 10 }, { km: 11, events }]);

    expect(openAlerts).toMatchObject([{ distanceM: 500, initialDistanceM: 2_000 }]);
  });

  it('shows the nearest hazard first', () => {
    const queue = createEvent({ type: 'queue', startKm: 11.4 });

    const { openAlerts } = evaluateHazardSteps(
      [ACCIDENT],
      [{ km: 10 }, { km: 11, events: [ACCIDENT, queue] }],
    );

    expect(openAlerts.map(alert => alert.subject?.event)).toEqual([queue, ACCIDENT]);
  });

  it.each<[string, HazardStep]>([
    ['the driver reaches the event', { km: 12.01 }],
    ['the event is cleared', { km: 11.1, events: [] }],
    ['the event ends', { km: 11.1, events: [{ ...ACCIDENT, endsAt: '2020-01-01T00:00:00Z' }] }],
    ['hazard alerts are turned off', { km: 11.1, hazardAlerts: false }],
    ['the driver reverses', { direction: 'E', km: 10.9 }],
    ['the driver leaves the road', {}],
  ])('clears when %s', (_name, step) => {
    expect(evaluateHazardSteps([ACCIDENT], [{ km: 11 }, step]).openAlerts).toEqual([]);
  });
});
