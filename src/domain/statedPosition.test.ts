import { createFix } from '../../dev/testing/factories';
import { createTestRoadSegments, getTestRoadCoordinates } from '../../dev/testing/testRoad';
import { getFixPosition, getKmPostPosition, getSectionPosition } from './statedPosition';

const segments = createTestRoadSegments();

it('takes the km of a fix 195 m from the road', () => {
  expect(getFixPosition(segments, createFix({ km: 12, offsetM: 195 })).km).toBeCloseTo(12, 2);
});

it('keeps only the coordinates of a fix 205 m from the road', () => {
  const fix = createFix({ km: 12, offsetM: 205, accuracyM: 9 });

  const position = getFixPosition(segments, fix);

  expect(position).toEqual({ source: 'gps', lat: fix.lat, lng: fix.lng, accuracyM: 9, km: null });
});

it('places a km post on the carriageway of its direction', () => {
  const expected = getTestRoadCoordinates('E', 12);

  const position = getKmPostPosition(segments, 12, 'E');

  expect(position.lat).toBeCloseTo(expected.lat, 5);
  expect(position.lng).toBeCloseTo(expected.lng, 5);
});

it.each([
  [12, 500],
  [12.3, 100],
])('gives the post of km %d an accuracy of %i m', (km, accuracyM) => {
  expect(getKmPostPosition(segments, km, null)).toMatchObject({ km, accuracyM });
});

it('places a section at its middle, with half its length as the accuracy', () => {
  const segment = segments.find(({ id }) => id === 'e-golf-foxtrot')!;

  expect(getSectionPosition(segments, segment)).toMatchObject({ km: 27.5, accuracyM: 2500 });
});
