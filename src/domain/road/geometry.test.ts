import { createSegment } from '../../../dev/testing/factories';
import {
  createForkedTestRoadSegments,
  getTestRoadCoordinates,
  TEST_BRANCH,
} from '../../../dev/testing/testRoad';
import { findLocation, findNearestRoadPoint, getDistanceBetweenM } from './geometry';
import { getRoadNetwork } from './network';

const network = getRoadNetwork(createForkedTestRoadSegments());

describe('findNearestRoadPoint', () => {
  it.each(['E', 'W'] as const)('finds the km and distance on carriageway %s', direction => {
    const match = findNearestRoadPoint(network, getTestRoadCoordinates(direction, 12.3, 20), 40);

    expect(match?.direction).toBe(direction);
    expect(match?.km).toBeCloseTo(12.3, 3);
    expect(match?.distanceM).toBeCloseTo(20, 1);
  });

  it('finds the branch and its own km', () => {
    const match = findNearestRoadPoint(network, getTestRoadCoordinates('W', 3, 0, TEST_BRANCH), 40);

    expect(match?.branch).toBe(TEST_BRANCH);
    expect(match?.km).toBeCloseTo(3, 3);
  });

  it('finds nothing beyond the maximum distance', () => {
    const coordinates = getTestRoadCoordinates('W', 12.3, 41);

    expect(findNearestRoadPoint(network, coordinates, 40)).toBeUndefined();
  });

  it('finds nothing on a road without segments', () => {
    expect(findNearestRoadPoint(getRoadNetwork([]), { lat: 45, lng: 10 }, 40)).toBeUndefined();
  });

  it('spreads km by length over a polyline with uneven and repeated points', () => {
    const polyline = [0, 1, 1, 5].map((km): [number, number] => {
      const { lat, lng } = getTestRoadCoordinates('W', km);
      return [lat, lng];
    });
    const unevenNetwork = getRoadNetwork([createSegment({ startKm: 100, endKm: 110, polyline })]);

    const match = findNearestRoadPoint(unevenNetwork, getTestRoadCoordinates('W', 2), 40);

    expect(match?.km).toBeCloseTo(104, 3);
  });
});

describe('findLocation', () => {
  it.each([
    ['W', 270],
    ['E', 90],
  ] as const)('gives the point and bearing in direction %s', (direction, bearingDeg) => {
    const location = findLocation(network, { branch: null, direction, km: 17.5 })!;

    expect(getDistanceBetweenM(location, getTestRoadCoordinates(direction, 17.5))).toBeLessThan(1);
    expect(location.bearingDeg).toBeCloseTo(bearingDeg);
  });

  it.each([
    [-1, 0],
    [31, 30],
  ])('gives the nearest end for km %d', (km, endKm) => {
    const location = findLocation(network, { branch: null, direction: 'W', km })!;

    expect(getDistanceBetweenM(location, getTestRoadCoordinates('W', endKm))).toBeLessThan(1);
  });

  it('finds nothing on a branch that the road lacks', () => {
    expect(findLocation(network, { branch: 'Airport', direction: 'W', km: 1 })).toBeUndefined();
  });
});
