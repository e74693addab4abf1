/** The only conversions between km labels and offsets, which are real metres along a route. */
import type { RoadSegment } from '../../shared/api/types';
import { METRES_PER_KM } from '../../shared/constants/units';
import { findPartitionPoint } from '../../shared/utils/findPartitionPoint';
import type { Carriageway, OffsetRange, SegmentSpan } from './carriageway';
import { findCarriageway, type RoadNetwork, type Route, type RoutePart } from './network';
import {
  type CarriagewayKey,
  isSameCarriageway,
  type RoadPoint,
  type RoadRange,
} from './roadPoint';

/** Operators give km to one decimal, so a range from a junction can start this far before it. */
export const JUNCTION_TOLERANCE_M = 50;

function findSpanAtKm({ spans, isKmIncreasing }: Carriageway, km: number): SegmentSpan {
  const index = findPartitionPoint(spans, ({ segment }) =>
    isKmIncreasing ? segment.endKm <= km : segment.endKm >= km,
  );
  return spans[Math.min(index, spans.length - 1)]!;
}

/** A segment's km are spread evenly over its length. The result is rounded to 1 mm. */
function convertKmToOffsetM(carriageway: Carriageway, km: number): number {
  const { segment, startM, endM } = findSpanAtKm(carriageway, km);
  const fraction = (km - segment.startKm) / (segment.endKm - segment.startKm);
  return Math.round((startM + (endM - startM) * fraction) * 1000) / 1000;
}

function findPart(route: Route, key: CarriagewayKey): RoutePart | undefined {
  return route.parts.find(({ carriageway }) => isSameCarriageway(carriageway, key));
}

/** Undefined when `point` is not on `route`. */
export function findOffsetM(route: Route, point: RoadPoint): number | undefined {
  const part = findPart(route, point);
  if (!part) {
    return undefined;
  }
  const offsetM = convertKmToOffsetM(part.carriageway, point.km);
  return offsetM >= part.startM - 0.001 && offsetM <= part.endM + 0.001 ? offsetM : undefined;
}

/** The offset that `point` has on each of its routes. Undefined when the road lacks its branch. */
export function findNetworkOffsetM(network: RoadNetwork, point: RoadPoint): number | undefined {
  const carriageway = findCarriageway(network, point);
  return carriageway && convertKmToOffsetM(carriageway, point.km);
}

/**
 * True when `range` lies within `bounds` or reaches into them by more than the junction tolerance.
 * A range that only touches `bounds` does not overlap them.
 */
export function isOverlapping(range: OffsetRange, bounds: OffsetRange): boolean {
  const isWithin = range.startM >= bounds.startM && range.endM <= bounds.endM;
  const overlapM = Math.min(range.endM, bounds.endM) - Math.max(range.startM, bounds.startM);
  return isWithin || overlapM > JUNCTION_TOLERANCE_M;
}

/** The offsets of the part of `range` that is on `route`, if any. */
export function findOffsetRange(route: Route, range: RoadRange): OffsetRange | undefined {
  const part = findPart(route, range);
  if (!part) {
    return undefined;
  }
  const startM = convertKmToOffsetM(part.carriageway, range.startKm);
  const endM = convertKmToOffsetM(part.carriageway, range.endKm);
  // A short range across the fork has no more than the tolerance on either side, and blocks both.
  const isCentreOnPart = (startM + endM) / 2 >= part.startM && (startM + endM) / 2 <= part.endM;
  return isCentreOnPart || isOverlapping({ startM, endM }, part)
    ? { startM: Math.max(startM, part.startM), endM: Math.min(endM, part.endM) }
    : undefined;
}

/** A junction belongs to the span that starts there; an offset beyond the road, to the nearest. */
export function getSpanAt({ spans }: Route | Carriageway, offsetM: number): SegmentSpan {
  const index = findPartitionPoint(spans, ({ endM }) => endM <= offsetM);
  return spans[Math.min(index, spans.length - 1)]!;
}

/** An offset beyond the road gives its nearest end. */
export function getRoadPointAt(line: Route | Carriageway, offsetM: number): RoadPoint {
  const { segment, startM, endM } = getSpanAt(line, offsetM);
  const { branch, direction, startKm, endKm } = segment;
  const fraction = Math.min(1, Math.max(0, (offsetM - startM) / (endM - startM)));
  return { branch, direction, km: startKm + (endKm - startKm) * fraction };
}

/** The spans that `range` covers. A point at a junction belongs to the span that starts there. */
export function getSpansIn(route: Route, range: OffsetRange): SegmentSpan[] {
  const spans = route.spans.filter(span => span.endM > range.startM && isOverlapping(range, span));
  return spans.length > 0 ? spans : [getSpanAt(route, (range.startM + range.endM) / 2)];
}

/** A junction belongs to the segment that starts there; a km beyond the road, to the nearest. */
export function findSegmentAt(network: RoadNetwork, point: RoadPoint): RoadSegment | undefined {
  const carriageway = findCarriageway(network, point);
  return carriageway && findSpanAtKm(carriageway, point.km).segment;
}

/** The routes that pass `point`, with the main line first. */
export function getRoutesThrough(network: RoadNetwork, point: RoadPoint): Route[] {
  return network.routes.filter(route => findOffsetM(route, point) !== undefined);
}

/** The routes that pass some part of `range`, with the main line first. */
export function getRoutesOverlapping(network: RoadNetwork, range: RoadRange): Route[] {
  return network.routes.filter(route => findOffsetRange(route, range) !== undefined);
}

/** The distance along a route from `from` to `to`, negative when `to` is behind. */
export function findDistanceAlongM(
  network: RoadNetwork,
  from: RoadPoint,
  to: RoadPoint,
): number | undefined {
  for (const route of network.routes) {
    const fromM = findOffsetM(route, from);
    const toM = findOffsetM(route, to);
    if (fromM !== undefined && toM !== undefined) {
      return toM - fromM;
    }
  }
  return undefined;
}

/** Rounds the km to 1 m. */
export function roundRoadPoint({ branch, direction, km }: RoadPoint): RoadPoint {
  return { branch, direction, km: Math.round(km * METRES_PER_KM) / METRES_PER_KM };
}
