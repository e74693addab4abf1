import { createSegment } from '../../../dev/testing/factories';
import {
  createForkedTestRoadSegments,
  createTestRoadSegments,
  TEST_BRANCH,
} from '../../../dev/testing/testRoad';
import { findRoute, getRoadNetwork } from './network';

const segments = createForkedTestRoadSegments();
const network = getRoadNetwork(segments);

it('builds the network once for a segments array', () => {
  expect(getRoadNetwork(segments)).toBe(network);
});

it('has two routes on a road without branches', () => {
  expect(getRoadNetwork(createTestRoadSegments()).routes).toHaveLength(2);
});

it('has no route on a road without segments', () => {
  expect(getRoadNetwork([]).routes).toEqual([]);
});

it.each([
  ['W', ['Bravo', 'Charlie', 'Delta', 'Hotel', 'India']],
  ['E', ['Hotel', 'Delta', 'Charlie', 'Bravo', 'Alpha']],
] as const)('joins the branch to the main line in direction %s', (direction, expected) => {
  const route = findRoute(network, { branch: TEST_BRANCH, direction });

  expect(route?.segments.map(segment => segment.toJunction)).toEqual(expected);
});

it('takes the direction of increasing km from the data', () => {
  const { directions } = getRoadNetwork([
    createSegment({ direction: 'W', startKm: 5, endKm: 0 }),
    createSegment({ direction: 'E', startKm: 0, endKm: 5 }),
  ]);

  expect(directions).toEqual(['E', 'W']);
});
