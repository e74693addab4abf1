import { createSegment } from '../../dev/testing/factories';
import { createTestRoadSegments, getTestRoadCoordinates } from '../../dev/testing/testRoad';
import {
  findNearestRoadPoint,
  getDistanceBetweenM,
  getLocationAtKm,
  getRoadIndex,
} from './roadGeometry';

const segments = createTestRoadSegments();
const index = getRoadIndex(segments);

describe('getRoadIndex', () => {
  it('builds the index once for a segments array', () => {
    expect(getRoadIndex(segments)).toBe(index);
  });
});

describe('findNearestRoadPoint', () => {
  it.each(['E', 'W'] as const)('finds the km and distance on carriageway %s', direction => {
    const match = findNearestRoadPoint(index, getTestRoadCoordinates(direction, 12.3, 20), 40);

    expect(match?.direction).toBe(direction);
    expect(match?.km).toBeCloseTo(12.3, 3);
    expect(match?.distanceM).toBeCloseTo(20, 1);
  });

  it('keeps to the given carriageway when the other is nearer', () => {
    const match = findNearestRoadPoint(index, getTestRoadCoordinates('W', 12.3), 40, 'E');

    expect(match?.direction).toBe('E');
    expect(match?.distanceM).toBeCloseTo(9, 1);
  });

  it('finds nothing beyond the maximum distance', () => {
    expect(findNearestRoadPoint(index, getTestRoadCoordinates('W', 12.3, 41), 40)).toBeUndefined();
  });

  it('finds nothing on a road without segments', () => {
    expect(findNearestRoadPoint(getRoadIndex([]), { lat: 45, lng: 10 }, 40)).toBeUndefined();
  });

  it('spreads km by length over a polyline with uneven and repeated points', () => {
    const polyline = [0, 1, 1, 5].map((km): [number, number] => {
      const { lat, lng } = getTestRoadCoordinates('W', km);
      return [lat, lng];
    });
    const unevenIndex = getRoadIndex([createSegment({ startKm: 100, endKm: 110, polyline })]);

    const match = findNearestRoadPoint(unevenIndex, getTestRoadCoordinates('W', 2), 40);

    expect(match?.km).toBeCloseTo(104, 3);
  });
});

describe('getLocationAtKm', () => {
  it.each([
    ['W', 270],
    ['E', 90],
  ] as const)('gives the point and bearing in direction %s', (direction, bearingDeg) => {
    const location = getLocationAtKm(index, { direction, km: 17.5 });

    expect(getDistanceBetweenM(location, getTestRoadCoordinates(direction, 17.5))).toBeLessThan(1);
    expect(location.bearingDeg).toBeCloseTo(bearingDeg);
  });

  it.each([
    [-1, 0],
    [31, 30],
  ])('gives the nearest end for km %d', (km, endKm) => {
    const location = getLocationAtKm(index, { direction: 'W', km });

    expect(getDistanceBetweenM(location, getTestRoadCoordinates('W', endKm))).toBeLessThan(1);
  });
});
