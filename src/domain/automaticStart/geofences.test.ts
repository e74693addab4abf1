import { createFix } from '../../../dev/testing/factories';
import { createForkedTestRoadSegments } from '../../../dev/testing/testRoad';
import type { Coordinates } from '../../shared/types/geo';
import { getDistanceBetweenM } from '../road/geometry';
import { getRoadNetwork } from '../road/network';
import { addExitGeofence, getEntryGeofences } from './geofences';

const segments = createForkedTestRoadSegments();
const geofences = getEntryGeofences(getRoadNetwork(segments));

function getPositionBesideRoad(offsetM: number): Coordinates {
  return createFix({ km: 5, offsetM });
}

describe('getEntryGeofences', () => {
  it('leaves room for the exit geofence within the 20 of iOS', () => {
    expect(geofences.length).toBeLessThanOrEqual(18);
  });

  it('puts every point of the main line and the branch 3 km inside a geofence', () => {
    const points = segments.flatMap(({ polyline }) => polyline.map(([lat, lng]) => ({ lat, lng })));

    const depthsM = points.map(point =>
      Math.max(...geofences.map(circle => circle.radiusM - getDistanceBetweenM(circle, point))),
    );

    expect(Math.min(...depthsM)).toBeGreaterThan(2_950);
  });

  it('gives none without a road', () => {
    expect(getEntryGeofences(getRoadNetwork([]))).toEqual([]);
  });
});

describe('addExitGeofence', () => {
  it('adds one around a phone near the road', () => {
    const { lat, lng } = getPositionBesideRoad(2_000);

    expect(addExitGeofence(geofences, { lat, lng }).slice(geofences.length)).toEqual([
      { id: 'exit', lat, lng, radiusM: 200, transition: 'exit' },
    ]);
  });

  it('adds none far from the road', () => {
    expect(addExitGeofence(geofences, getPositionBesideRoad(15_000))).toEqual(geofences);
  });
});
