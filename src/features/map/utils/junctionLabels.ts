import { getJunctionLines } from '../../../domain/junctions';
import type { RoadNetwork } from '../../../domain/road/network';
import { MAP_LABEL_SIZE_DP } from '../../../shared/services/map';
import type { Coordinates } from '../../../shared/types/geo';
import { type MapPoint, unprojectPoint } from '../../../shared/utils/mercator';
import { createCollisionGrid } from './collisionGrid';
import { findRoadAnchor, type RoadAnchor } from './roadAnchor';

/** From the road to the end of a label's leader line, beyond the markers. */
const LEADER_LENGTH_DP = 46;

interface JunctionLabel {
  name: string;
  point: MapPoint;
  coordinates: Coordinates;
  leaderCoordinates: Coordinates[];
}

/** `side` is 1 for the right of the anchor's carriageway, and -1 for its left. */
function createLabel(
  name: string,
  { point, normal }: RoadAnchor,
  side: number,
  zoom: number,
): JunctionLabel {
  const leaderEnd = {
    x: point.x + normal.x * side * LEADER_LENGTH_DP,
    y: point.y + normal.y * side * LEADER_LENGTH_DP,
  };
  const center = {
    x: leaderEnd.x + (normal.x * side * MAP_LABEL_SIZE_DP.width) / 2,
    y: leaderEnd.y + (normal.y * side * MAP_LABEL_SIZE_DP.height) / 2,
  };
  return {
    name,
    point: center,
    coordinates: unprojectPoint(center, zoom),
    leaderCoordinates: [unprojectPoint(point, zoom), unprojectPoint(leaderEnd, zoom)],
  };
}

/** The road's ends, then as many junctions as fit. A branch's labels are opposite the main line's. */
export function layOutJunctionLabels(network: RoadNetwork, zoom: number): JunctionLabel[] {
  const lines = getJunctionLines(network).map(line => line.junctions);
  const ends = [
    ...(lines[0]?.slice(0, 1) ?? []),
    ...lines.flatMap(junctions => junctions.slice(-1)),
  ];
  const spacingDp = MAP_LABEL_SIZE_DP.width;
  const grid = createCollisionGrid(spacingDp);

  return [...ends, ...lines.flat()].flatMap(junction => {
    const anchor = findRoadAnchor(network, junction, zoom);
    const label =
      anchor && createLabel(junction.name, anchor, junction.branch === null ? -1 : 1, zoom);
    if (!label || grid.findCollision(label.point, spacingDp)) {
      return [];
    }
    grid.addPoint({ point: label.point, spacingDp });
    return label;
  });
}
