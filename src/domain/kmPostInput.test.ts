import { createSegment } from '../../dev/testing/factories';
import { createForkedTestRoadSegments, TEST_BRANCH } from '../../dev/testing/testRoad';
import { findKmPost } from './kmPostInput';
import { getKmRange } from './kmPosts';
import { getRoadNetwork } from './road/network';

const network = getRoadNetwork(createForkedTestRoadSegments());

it.each([
  ['only the main line has', '20', null, { branch: null, km: 20 }],
  ['the chosen branch lacks', '20', { branch: TEST_BRANCH }, { branch: null, km: 20 }],
  ['both lines have, without a choice', '7', null, undefined],
  ['both lines have, on the main line', '7', { branch: null }, { branch: null, km: 7 }],
  ['both lines have, on the branch', '7', { branch: TEST_BRANCH }, { branch: TEST_BRANCH, km: 7 }],
  ['no line has', '30.1', { branch: null }, undefined],
])('resolves a km that %s', (_name, km, line, expected) => {
  expect(findKmPost(network, { km, line })).toEqual(expected);
});

describe('getKmRange', () => {
  it('rounds the ends of the road outwards', () => {
    const segments = [createSegment({ startKm: 77.4, endKm: 2.6 })];

    expect(getKmRange(getRoadNetwork(segments))).toEqual({ minKm: 2, maxKm: 78 });
  });

  it("is the server's range without road data", () => {
    expect(getKmRange(getRoadNetwork([]))).toEqual({ minKm: 0, maxKm: 2000 });
  });
});
