import { createSegment } from '../../../dev/testing/factories';
import { createForkedTestRoadSegments, TEST_BRANCH } from '../../../dev/testing/testRoad';
import { findRoute, getRoadNetwork } from './network';
import {
  findDistanceAlongM,
  findOffsetM,
  findOffsetRange,
  findSegmentAt,
  getRoadPointAt,
  getSpansIn,
} from './offsets';
import type { RoadPoint } from './roadPoint';

const network = getRoadNetwork(createForkedTestRoadSegments());
const mainRoute = findRoute(network, { branch: null, direction: 'W' })!;
const branchRoute = findRoute(network, { branch: TEST_BRANCH, direction: 'W' })!;

function createPoint(km: number, overrides: Partial<RoadPoint> = {}): RoadPoint {
  return { branch: null, direction: 'W', km, ...overrides };
}

describe('findOffsetM', () => {
  it('continues the offsets on a branch whose km restart at 0', () => {
    expect(findOffsetM(branchRoute, createPoint(2, { branch: TEST_BRANCH }))).toBeCloseTo(17_000);
  });

  it('finds the fork on both routes', () => {
    const offsetsM = [mainRoute, branchRoute].map(route => findOffsetM(route, createPoint(15)));

    expect(offsetsM).toEqual([15_000, 15_000]);
  });

  it.each([
    ['the main line beyond the fork', createPoint(15.1)],
    ['the other direction', createPoint(10, { direction: 'E' })],
    ['an unknown branch', createPoint(1, { branch: 'Airport' })],
  ])('does not find %s on the route over the branch', (_name, point) => {
    expect(findOffsetM(branchRoute, point)).toBeUndefined();
  });

  it('measures the geometry where the km posts are 15% shorter', () => {
    const [route] = getRoadNetwork([{ ...createSegment(), endKm: 4.25 }]).routes;

    expect(findOffsetM(route!, createPoint(0.85))).toBe(1_000);
  });
});

describe('findOffsetRange', () => {
  it.each([
    { startKm: 14, endKm: 17, expected: { startM: 14_000, endM: 15_000 } },
    { startKm: 15, endKm: 17, expected: undefined },
    { startKm: 14.97, endKm: 17, expected: undefined },
    { startKm: 14.98, endKm: 15.01, expected: { startM: 14_980, endM: 15_000 } },
  ])('clips main-line km $startKm to $endKm at the fork', ({ expected, ...kms }) => {
    expect(findOffsetRange(branchRoute, { ...createPoint(0), ...kms })).toEqual(expected);
  });
});

describe('getSpansIn', () => {
  it.each([
    { startM: 5_000, endM: 10_000, expected: ['w-bravo-charlie'] },
    { startM: 5_000, endM: 5_000, expected: ['w-bravo-charlie'] },
    { startM: 4_000, endM: 6_000, expected: ['w-alpha-bravo', 'w-bravo-charlie'] },
    { startM: 30_000, endM: 30_000, expected: ['w-foxtrot-golf'] },
  ])('finds the sections from $startM to $endM m', ({ expected, ...range }) => {
    expect(getSpansIn(mainRoute, range).map(span => span.segment.id)).toEqual(expected);
  });
});

describe('getRoadPointAt', () => {
  it('gives the km of the branch beyond the fork', () => {
    expect(getRoadPointAt(branchRoute, 17_500)).toEqual(createPoint(2.5, { branch: TEST_BRANCH }));
  });

  it('stops at the end of the route', () => {
    expect(getRoadPointAt(mainRoute, 31_000).km).toBe(30);
  });
});

describe('findSegmentAt', () => {
  it.each([
    [createPoint(5), 'w-bravo-charlie'],
    [createPoint(5, { direction: 'E' }), 'e-bravo-alpha'],
    [createPoint(5, { branch: TEST_BRANCH }), 'w-hotel-india'],
    [createPoint(30), 'w-foxtrot-golf'],
  ])('assigns the junction at %o to %s', (point, id) => {
    expect(findSegmentAt(network, point)?.id).toBe(id);
  });
});

describe('findDistanceAlongM', () => {
  const onBranch = createPoint(2, { branch: TEST_BRANCH, direction: 'E' });

  it('measures from the branch through the merge', () => {
    const afterMerge = createPoint(14, { direction: 'E' });

    expect(findDistanceAlongM(network, onBranch, afterMerge)).toBeCloseTo(3_000, 0);
  });

  it('has no distance between points that no route joins', () => {
    const beforeMerge = createPoint(16, { direction: 'E' });

    expect(findDistanceAlongM(network, onBranch, beforeMerge)).toBeUndefined();
  });
});
