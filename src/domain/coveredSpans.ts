import type { SegmentSpan } from './road/carriageway';
import { findRoute, type RoadNetwork } from './road/network';
import { findOffsetRange, getSpansIn } from './road/offsets';
import type { RoadRange } from './road/roadPoint';

/** The spans that `range` covers, in driving order. */
export function getCoveredSpans(network: RoadNetwork, range: RoadRange): SegmentSpan[] {
  const route = findRoute(network, range);
  const offsetRange = route && findOffsetRange(route, range);
  return offsetRange ? getSpansIn(route, offsetRange) : [];
}
