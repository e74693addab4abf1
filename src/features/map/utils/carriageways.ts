import type { RoadSegment } from '../../../shared/api/types';
import type { Coordinates } from '../../../shared/types/geo';
import {
  getDistanceDp,
  type MapPoint,
  projectCoordinates,
  unprojectPoint,
} from '../../../shared/utils/mercator';
import { getOffsetPoint, getRightNormal } from './roadAnchor';

export const CARRIAGEWAY_WIDTH_DP = 4;
/** From the real carriageway to its drawn line, which leaves a gap between the two colours. */
export const CARRIAGEWAY_OFFSET_DP = 2.75;
/** Offsetting points that are closer together than the offset would draw loops at bends. */
const MIN_POINT_SPACING_DP = 4;

interface CarriagewayPath {
  /** The whole carriageway. */
  coordinates: Coordinates[];
  coordinatesBySegmentId: Map<string, Coordinates[]>;
}

export function getSegmentCoordinates({ polyline }: RoadSegment): Coordinates[] {
  return polyline.map(([lat, lng]) => ({ lat, lng }));
}

/** Keeps both ends, so that neighbouring segments still meet. */
function dropClosePoints(points: MapPoint[]): MapPoint[] {
  const lastPoint = points[points.length - 1]!;
  const keptPoints = points.slice(0, 1);
  for (const point of points) {
    const spacingDp = Math.min(
      getDistanceDp(point, keptPoints[keptPoints.length - 1]!),
      getDistanceDp(point, lastPoint),
    );
    if (spacingDp >= MIN_POINT_SPACING_DP) {
      keptPoints.push(point);
    }
  }
  return [...keptPoints, lastPoint];
}

/** `before` and `after` belong to the neighbouring segments, and give both one shared end. */
function offsetLine(line: MapPoint[], before?: MapPoint, after?: MapPoint): MapPoint[] {
  return line.map((point, index) => {
    const previous = line[index - 1] ?? before ?? point;
    const next = line[index + 1] ?? after ?? point;
    return getOffsetPoint({ point, normal: getRightNormal(previous, next) }, CARRIAGEWAY_OFFSET_DP);
  });
}

/** A carriageway's `segments`, in driving order, moved to the driver's right by a distance that is constant on screen. */
export function getCarriagewayPath(segments: RoadSegment[], zoom: number): CarriagewayPath {
  const lines = segments.map(segment =>
    dropClosePoints(getSegmentCoordinates(segment).map(point => projectCoordinates(point, zoom))),
  );

  const coordinatesBySegmentId = new Map<string, Coordinates[]>();
  segments.forEach((segment, index) => {
    const line = offsetLine(lines[index]!, lines[index - 1]?.at(-2), lines[index + 1]?.at(1));
    const coordinates = line.map(point => unprojectPoint(point, zoom));
    coordinatesBySegmentId.set(segment.id, coordinates);
  });
  return { coordinates: [...coordinatesBySegmentId.values()].flat(), coordinatesBySegmentId };
}
