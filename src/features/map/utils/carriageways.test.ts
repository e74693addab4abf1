import { createSegment } from '../../../../dev/testing/factories';
import { createTestRoadSegments, getTestRoadCoordinates } from '../../../../dev/testing/testRoad';
import type { Direction } from '../../../shared/api/types';
import { projectCoordinates } from '../../../shared/utils/mercator';
import { CARRIAGEWAY_WIDTH_DP, getCarriagewayPath } from './carriageways';

function getScreenY(direction: Direction, zoom: number): number {
  const { coordinates } = getCarriagewayPath(
    createTestRoadSegments().filter(segment => segment.direction === direction),
    zoom,
  );
  return projectCoordinates(coordinates[0]!, zoom).y;
}

function createPolylinePoint(km: number, offsetM = 0): [number, number] {
  const { lat, lng } = getTestRoadCoordinates('W', km, offsetM);
  return [lat, lng];
}

it.each([6, 9, 13, 17])('keeps the two carriageways apart at zoom %i', zoom => {
  const separationDp = getScreenY('E', zoom) - getScreenY('W', zoom);

  expect(separationDp).toBeGreaterThan(CARRIAGEWAY_WIDTH_DP);
});

it('joins two segments that meet at a bend', () => {
  const segments = [
    createSegment({ id: 'first', startKm: 0, endKm: 5 }),
    createSegment({
      id: 'second',
      startKm: 5,
      endKm: 10,
      polyline: [createPolylinePoint(5), createPolylinePoint(8, 4_000)],
    }),
  ];

  const { coordinatesBySegmentId } = getCarriagewayPath(segments, 10);

  expect(coordinatesBySegmentId.get('first')?.at(-1)).toEqual(
    coordinatesBySegmentId.get('second')?.at(0),
  );
});

it('drops points that the zoom cannot show', () => {
  const polyline = Array.from({ length: 501 }, (_, index) => createPolylinePoint(index / 100));

  const { coordinates } = getCarriagewayPath([createSegment({ polyline })], 9);

  expect(coordinates.length).toBeLessThan(10);
});
