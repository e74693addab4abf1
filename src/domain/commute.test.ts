import { createEvent, createTravelTimes } from '../../dev/testing/factories';
import { createForkedTestRoadSegments, TEST_BRANCH } from '../../dev/testing/testRoad';
import type { TrafficEvent } from '../shared/api/types';
import { findCommuteTrip, findTotalToExit, getEventsOnTrip } from './commute';
import { getRoadNetwork } from './road/network';
import { getSections } from './travelTimes';

const segments = createForkedTestRoadSegments();
const network = getRoadNetwork(segments);
/** From km 5 to km 15. */
const trip = findCommuteTrip(network, { entry: 'Bravo', exit: 'Delta' })!;

describe('findCommuteTrip', () => {
  it.each([
    ['Charlie', 'Hotel', ['w-charlie-delta', 'w-delta-hotel']],
    ['Hotel', 'Charlie', ['e-hotel-delta', 'e-delta-charlie']],
  ])('leads from %s to %s over the fork', (entry, exit, expectedIds) => {
    const spans = findCommuteTrip(network, { entry, exit })?.spans;

    expect(spans?.map(({ segment }) => segment.id)).toEqual(expectedIds);
  });

  it('finds no trip between the two arms of the fork', () => {
    expect(findCommuteTrip(network, { entry: 'Hotel', exit: 'Echo' })).toBeUndefined();
  });
});

describe('getEventsOnTrip', () => {
  it.each<[string, Partial<TrafficEvent>]>([
    ['a queue that reaches into the trip', { type: 'queue', startKm: 4, endKm: 6 }],
    ['its own closed exit', { type: 'closure', scope: 'exit', startKm: 15.1 }],
    ['its own closed entry', { type: 'closure', scope: 'entry', startKm: 4.8 }],
  ])('includes %s', (_description, overrides) => {
    expect(getEventsOnTrip([createEvent(overrides)], trip)).toHaveLength(1);
  });

  it.each<[string, Partial<TrafficEvent>]>([
    ['a closure that starts at the exit', { type: 'closure', startKm: 15, endKm: 16.8 }],
    ['a closure that ends at the entry', { type: 'closure', startKm: 3, endKm: 5 }],
    ['another closed exit', { type: 'closure', scope: 'exit', startKm: 10 }],
    ['the same km on the branch', { branch: TEST_BRANCH, startKm: 7 }],
    ['the other carriageway', { direction: 'E', startKm: 7 }],
  ])('excludes %s', (_description, overrides) => {
    expect(getEventsOnTrip([createEvent(overrides)], trip)).toEqual([]);
  });
});

describe('findTotalToExit', () => {
  function findMinutesAt(km: number): number | null | undefined {
    const travelTimes = createTravelTimes({ 'w-bravo-charlie': { minutes: 10 } });
    const sections = getSections(segments, travelTimes, Date.now());
    return findTotalToExit(trip, { branch: null, direction: 'W', km }, sections)?.minutes;
  }

  it('counts only what is left of the current section', () => {
    expect(findMinutesAt(9)).toBe(5);
  });

  it.each([4, 16])('is undefined at km %d, outside the trip', km => {
    expect(findMinutesAt(km)).toBeUndefined();
  });
});
