import { createCamera, createRoadPosition, createSegment } from '../../dev/testing/factories';
import { createTestRoadSegments } from '../../dev/testing/testRoad';
import { findSegmentAt, getDirections, getPointsAhead } from './roadOrder';

describe('getDirections', () => {
  it('takes the direction of increasing km from the data', () => {
    const segments = [
      createSegment({ direction: 'W', startKm: 5, endKm: 0 }),
      createSegment({ direction: 'E', startKm: 0, endKm: 5 }),
    ];

    expect(getDirections(segments)).toEqual(['E', 'W']);
  });
});

describe('findSegmentAt', () => {
  it.each([
    ['W', 'w-bravo-charlie'],
    ['E', 'e-bravo-alpha'],
  ] as const)(
    'assigns a junction to the section that starts there, direction %s',
    (direction, id) => {
      expect(findSegmentAt(createTestRoadSegments(), { direction, km: 5 })?.id).toBe(id);
    },
  );

  it('assigns the end of the road to the last section', () => {
    expect(findSegmentAt(createTestRoadSegments(), { direction: 'W', km: 30 })?.id).toBe(
      'w-foxtrot-golf',
    );
  });
});

describe('getPointsAhead', () => {
  it('lists the points ahead, nearest first, where km decreases', () => {
    const cameras = [4, 12, 8].map(km => createCamera({ direction: 'E', km }));

    const ahead = getPointsAhead(cameras, createRoadPosition({ direction: 'E', km: 10 }));

    expect(ahead.map(({ distanceM }) => distanceM)).toEqual([2_000, 6_000]);
  });

  it('omits a point in the opposite direction', () => {
    const camera = createCamera({ direction: 'E', km: 12 });

    expect(getPointsAhead([camera], createRoadPosition({ direction: 'W', km: 10 }))).toEqual([]);
  });
});
