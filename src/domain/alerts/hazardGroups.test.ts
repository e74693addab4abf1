import { createEvent } from '../../../dev/testing/factories';
import { evaluateHazardSteps, getWestboundSteps } from '../../../dev/testing/hazardScenario';

const ACCIDENT = createEvent({ type: 'accident', startKm: 12 });
const QUEUE = createEvent({ type: 'queue', startKm: 12, endKm: 14 });

describe('hazards that share a warning', () => {
  it.each([
    ['the same accident from two sources', { ...ACCIDENT, id: 'desk' }],
    [
      'a hazard that starts 500 m later',
      createEvent({ subtype: 'obstacle', type: 'other', startKm: 12.5 }),
    ],
    ['a queue that overlaps it', QUEUE],
  ])('warn once: an accident and %s', (_name, other) => {
    const { firedAlerts } = evaluateHazardSteps([other, ACCIDENT], getWestboundSteps(9, 15));

    expect(firedAlerts).toMatchObject([{ subject: { event: { type: 'accident' } } }]);
  });

  it("warn before a queue's tail, for the accident at its head", () => {
    const accident = createEvent({ startKm: 14 });

    const { firedAlerts } = evaluateHazardSteps([QUEUE, accident], getWestboundSteps(9, 15));

    expect(firedAlerts).toMatchObject([
      { distanceM: 2_000, precedingEvent: QUEUE, subject: { event: accident, distanceM: 4_000 } },
    ]);
  });

  it('do not warn again when a second source replaces the first', () => {
    const copy = { ...ACCIDENT, id: 'desk' };
    const steps = [
      { km: 10 },
      { km: 10.1, events: [ACCIDENT, copy] },
      { km: 10.2, events: [copy] },
    ];

    expect(evaluateHazardSteps([ACCIDENT], steps).firedAtKms).toEqual([10]);
  });

  it('warn again when a more serious one joins', () => {
    const steps = [{ km: 10 }, { km: 10.5, events: [QUEUE, ACCIDENT] }];

    expect(evaluateHazardSteps([QUEUE], steps).firedAtKms).toEqual([10, 10.5]);
  });

  it('do not warn again when only the less serious one remains', () => {
    const steps = [{ km: 10 }, { km: 10.5, events: [QUEUE] }];

    expect(evaluateHazardSteps([QUEUE, ACCIDENT], steps).firedAtKms).toEqual([10]);
  });
});

describe('separate hazards', () => {
  it('each warn when they start 600 m apart', () => {
    const events = [ACCIDENT, createEvent({ startKm: 12.6 })];

    expect(evaluateHazardSteps(events, getWestboundSteps(9, 13)).firedAtKms).toEqual([10, 10.6]);
  });

  it('include an accident far into a fog bank', () => {
    const fog = createEvent({ type: 'weather', subtype: 'fog', startKm: 4, endKm: 20 });

    expect(evaluateHazardSteps([fog, ACCIDENT], getWestboundSteps(1, 21)).firedAtKms).toEqual([
      2, 10,
    ]);
  });
});

describe('a wrong-way driver', () => {
  const wrongWay = createEvent({ type: 'other', subtype: 'wrong_way_driver', startKm: 20 });

  it('warns once, as soon as it is within 15 km', () => {
    expect(evaluateHazardSteps([wrongWay], getWestboundSteps(4, 21)).firedAtKms).toEqual([5]);
  });

  it('warns a slow driver who is inside its range', () => {
    const events = [{ ...wrongWay, startKm: 10, endKm: 11 }];

    expect(evaluateHazardSteps(events, [{ km: 10.9, speedKmh: 10 }]).openAlerts).toHaveLength(1);
  });

  it('has the first card, before a nearer hazard', () => {
    const { openAlerts } = evaluateHazardSteps([ACCIDENT, wrongWay], [{ km: 11 }]);

    expect(openAlerts.map(alert => alert.subject?.event)).toEqual([wrongWay, ACCIDENT]);
  });

  it('does not suppress the warning of an accident at the same location', () => {
    const events = [wrongWay, createEvent({ startKm: 20 })];

    expect(evaluateHazardSteps(events, getWestboundSteps(4, 21)).firedAtKms).toEqual([5, 18]);
  });
});
