import { createCamera } from '../../../../dev/testing/factories';
import { createForkedTestRoadSegments, TEST_BRANCH } from '../../../../dev/testing/testRoad';
import { getRoadNetwork } from '../../../domain/road/network';
import type { RoadPoint } from '../../../domain/road/roadPoint';
import { findNearestCamera } from './nearestCamera';

const network = getRoadNetwork(createForkedTestRoadSegments());

describe('findNearestCamera', () => {
  const point: RoadPoint = { branch: null, direction: 'W', km: 10 };

  it('ignores a nearer camera on the other carriageway', () => {
    const cameras = [createCamera({ direction: 'E', km: 10 }), createCamera({ km: 12 })];

    expect(findNearestCamera(network, cameras, point)).toBe(cameras[1]);
  });

  it('finds none beyond 5 km', () => {
    expect(findNearestCamera(network, [createCamera({ km: 15.1 })], point)).toBeUndefined();
  });

  it("measures over the fork, not between the branch's km and the main line's", () => {
    const cameras = [createCamera({ km: 1 }), createCamera({ km: 14 })];

    expect(findNearestCamera(network, cameras, { ...point, branch: TEST_BRANCH, km: 1 })).toBe(
      cameras[1],
    );
  });
});
