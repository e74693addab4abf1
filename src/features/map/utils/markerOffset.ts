import { findMatches } from '../../../domain/road/geometry';
import type { RoadNetwork } from '../../../domain/road/network';
import { getMetresPerDp, unprojectPoint } from '../../../shared/utils/mercator';
import { CARRIAGEWAY_OFFSET_DP, CARRIAGEWAY_WIDTH_DP } from './carriageways';
import { getOffsetPoint, type RoadAnchor } from './roadAnchor';

export const ROAD_EDGE_DP = CARRIAGEWAY_OFFSET_DP + CARRIAGEWAY_WIDTH_DP / 2;
const STEM_LENGTH_DP = 7;

interface MarkerOffsetInput {
  network: RoadNetwork;
  /** The line that the marker belongs to. */
  branch: string | null;
  anchor: RoadAnchor;
  diameterDp: number;
  zoom: number;
}

/**
 * The distance from the carriageway to the marker's centre, on the driver's right. Between the arms
 * of a fork that could put the marker on the other arm, so there it stays on its own carriageway.
 */
export function getMarkerOffsetDp({
  network,
  branch,
  anchor,
  diameterDp,
  zoom,
}: MarkerOffsetInput): number {
  const offsetDp = ROAD_EDGE_DP + STEM_LENGTH_DP + diameterDp / 2;
  const otherLines = network.carriageways.filter(carriageway => carriageway.branch !== branch);
  const center = unprojectPoint(getOffsetPoint(anchor, offsetDp), zoom);
  const radiusM = (diameterDp / 2) * getMetresPerDp(center.lat, zoom);
  return findMatches(otherLines, center, radiusM).length > 0 ? CARRIAGEWAY_OFFSET_DP : offsetDp;
}
