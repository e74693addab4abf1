import { createEvent, createTravelTimes } from '../../../dev/testing/factories';
import { evaluateHazardSteps, getWestboundSteps } from '../../../dev/testing/hazardScenario';
import { TEST_BRANCH } from '../../../dev/testing/testRoad';
import { FORKED_TEST_SEGMENTS } from '../../../dev/testing/trackingFactories';
import type { TrafficEvent, TravelTime } from '../../shared/api/types';

// The fork is at km 15, and the last exit before it at km 10.
const QUEUE = createEvent({ id: 'queue', type: 'queue', startKm: 14, endKm: 15 });
const BRANCH_ACCIDENT = createEvent({ id: 'branch', branch: TEST_BRANCH, startKm: 0, endKm: 0.3 });
const MAIN_ACCIDENT = createEvent({ id: 'main', startKm: 15, endKm: 15.3 });

/** The location of each warning up to `toKm`. It decides which branch the warning names. */
function getLocations(events: TrafficEvent[], toKm: number, travelTimes: TravelTime[] = []) {
  const road = { segments: FORKED_TEST_SEGMENTS, travelTimes };
  const { firedAlerts } = evaluateHazardSteps(events, getWestboundSteps(7, toKm), road);
  return firedAlerts.map(alert => alert.location);
}

function createDelays(minutesBySegmentId: Record<string, number>): TravelTime[] {
  const [template] = createTravelTimes();
  return Object.entries(minutesBySegmentId).map(([segmentId, delayMinutes]) => ({
    ...template!,
    segmentId,
    minutes: template!.freeFlowMinutes + delayMinutes,
  }));
}

describe('a queue up to the fork', () => {
  it.each([
    ['on the branch', [BRANCH_ACCIDENT]],
    ['on the main line', [MAIN_ACCIDENT]],
    ['on each line', [MAIN_ACCIDENT, BRANCH_ACCIDENT]],
  ])('has one warning, and an accident beyond it %s has another', (_name, accidents) => {
    expect(getLocations([QUEUE, ...accidents], 14.9)).toEqual([QUEUE, ...accidents]);
  });

  it('has its own warning when the accident starts within 500 m', () => {
    const queue = { ...QUEUE, startKm: 14.7 };

    expect(getLocations([queue, BRANCH_ACCIDENT], 14.9)).toEqual([queue, BRANCH_ACCIDENT]);
  });

  it('shares its warning with a queue that continues on the branch', () => {
    const branchQueue = createEvent({ type: 'queue', branch: TEST_BRANCH, startKm: 0, endKm: 1 });

    expect(getLocations([QUEUE, branchQueue], 14.9)).toEqual([QUEUE]);
  });
});

describe('a delay after the last exit', () => {
  it('is located on the branch when most of it is there', () => {
    const travelTimes = createDelays({ 'w-charlie-delta': 3, 'w-delta-hotel': 12 });

    expect(getLocations([QUEUE], 9, travelTimes)).toMatchObject([{ branch: TEST_BRANCH }]);
  });

  it('before the fork warns for the branch too, despite an accident on the main line', () => {
    const travelTimes = createDelays({ 'w-charlie-delta': 12 });

    expect(getLocations([QUEUE, MAIN_ACCIDENT], 9, travelTimes)).toEqual([MAIN_ACCIDENT, QUEUE]);
  });
});
