import type { RoadNetwork } from '../../../domain/road/network';
import { findDistanceAlongM } from '../../../domain/road/offsets';
import type { RoadPoint } from '../../../domain/road/roadPoint';
import type { Camera } from '../../../shared/api/types';

const MAX_CAMERA_DISTANCE_M = 5_000;

/** The nearest camera on a route through `point`, if it is close enough to be relevant. */
export function findNearestCamera(
  network: RoadNetwork,
  cameras: Camera[],
  point: RoadPoint,
): Camera | undefined {
  const [nearest] = cameras
    .map(camera => ({
      camera,
      distanceM: Math.abs(findDistanceAlongM(network, point, camera) ?? Infinity),
    }))
    .filter(({ distanceM }) => distanceM <= MAX_CAMERA_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.camera;
}
