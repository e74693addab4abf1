import { getLocationAtKm, type RoadIndex } from '../../../domain/roadGeometry';
import type { RoadPoint } from '../../../domain/roadOrder';
import {
  getDistanceDp,
  getKmPerDp,
  type MapPoint,
  projectCoordinates,
} from '../../../shared/utils/mercator';

/** Bends shorter than twice this do not affect which way is "right". */
const TANGENT_HALF_LENGTH_DP = 24;

/** A point of a carriageway, with the unit vector to the driver's right. */
interface Roadside {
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

export function getOffsetPoint({ point, normal }: Roadside, offsetDp: number): MapPoint {
  return { x: point.x + normal.x * offsetDp, y: point.y + normal.y * offsetDp };
}

export function getRoadside(
  roadIndex: RoadIndex,
  { direction, km }: RoadPoint,
  zoom: number,
): Roadside {
  const location = getLocationAtKm(roadIndex, { direction, km });
  const stepKm =
    TANGENT_HALF_LENGTH_DP * getKmPerDp(location.lat, zoom) * roadIndex[direction].kmSign;
  const behind = getLocationAtKm(roadIndex, { direction, km: km - stepKm });
  const ahead = getLocationAtKm(roadIndex, { direction, km: km + stepKm });
  return {
    point: projectCoordinates(location, zoom),
    normal: getRightNormal(projectCoordinates(behind, zoom), projectCoordinates(ahead, zoom)),
  };
}
