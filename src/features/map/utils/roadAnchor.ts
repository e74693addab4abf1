import type { Carriageway } from '../../../domain/road/carriageway';
import { getLocationAt } from '../../../domain/road/geometry';
import { findCarriageway, type RoadNetwork } from '../../../domain/road/network';
import { findNetworkOffsetM } from '../../../domain/road/offsets';
import type { RoadPoint } from '../../../domain/road/roadPoint';
import {
  getDistanceDp,
  getMetresPerDp,
  type MapPoint,
  projectCoordinates,
} from '../../../shared/utils/mercator';

/** Bends shorter than twice this do not affect which way is "right". */
const TANGENT_HALF_LENGTH_DP = 24;

/** A point of a carriageway, with the unit vector to the driver's right. */
export interface RoadAnchor {
  point: MapPoint;
  normal: MapPoint;
}

/** The unit vector to the right of travel from `start` to `end`; zero when they coincide. */
export function getRightNormal(start: MapPoint, end: MapPoint): MapPoint {
  const lengthDp = getDistanceDp(start, end);
  if (lengthDp === 0) {
    return { x: 0, y: 0 };
  }
  return { x: (start.y - end.y) / lengthDp, y: (end.x - start.x) / lengthDp };
}

export function getOffsetPoint({ point, normal }: RoadAnchor, offsetDp: number): MapPoint {
  return { x: point.x + normal.x * offsetDp, y: point.y + normal.y * offsetDp };
}

function getRoadAnchor(carriageway: Carriageway, offsetM: number, zoom: number): RoadAnchor {
  const location = getLocationAt(carriageway, offsetM);
  const stepM = TANGENT_HALF_LENGTH_DP * getMetresPerDp(location.lat, zoom);
  const behind = getLocationAt(carriageway, offsetM - stepM);
  const ahead = getLocationAt(carriageway, offsetM + stepM);
  return {
    point: projectCoordinates(location, zoom),
    normal: getRightNormal(projectCoordinates(behind, zoom), projectCoordinates(ahead, zoom)),
  };
}

/** Undefined when the road lacks the point's branch. */
export function findRoadAnchor(
  network: RoadNetwork,
  point: RoadPoint,
  zoom: number,
): RoadAnchor | undefined {
  const carriageway = findCarriageway(network, point);
  const offsetM = findNetworkOffsetM(network, point);
  return carriageway && offsetM !== undefined
    ? getRoadAnchor(carriageway, offsetM, zoom)
    : undefined;
}
