import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import type { RoadSegment } from '../../shared/api/types';
import type { CarriagewayKey } from './roadPoint';

const FULL_CIRCLE_DEG = 360;

export type LngLat = [number, number];

/** An interval of offsets, which are real metres in the driving direction. */
export interface OffsetRange {
  startM: number;
  endM: number;
}

export interface SegmentSpan extends OffsetRange {
  segment: RoadSegment;
}

/** The straight line between two successive points of a polyline. */
export interface Edge extends OffsetRange {
  line: [LngLat, LngLat];
  bearingDeg: number;
  ruler: CheapRuler;
}

/** Its spans and edges are in driving order, and neither list is empty. */
export interface Carriageway extends CarriagewayKey, OffsetRange {
  isKmIncreasing: boolean;
  spans: SegmentSpan[];
  edges: Edge[];
  /** Indexes `edges`. */
  tree: Flatbush;
}

function getPoints({ polyline }: RoadSegment): LngLat[] {
  return polyline.map(([lat, lng]) => [lng, lat]);
}

function createRuler({ polyline }: RoadSegment): CheapRuler {
  return new CheapRuler(polyline[0]?.[0] ?? 0, 'meters');
}

/** The real length, to 0.1 m. */
export function getSegmentLengthM(segment: RoadSegment): number {
  return Math.round(createRuler(segment).lineDistance(getPoints(segment)) * 10) / 10;
}

function createEdges({ segment, startM }: SegmentSpan): Edge[] {
  const ruler = createRuler(segment);
  const points = getPoints(segment);
  const edges: Edge[] = [];
  let offsetM = startM;
  points.slice(1).forEach((end, index) => {
    const start = points[index]!;
    const lengthM = ruler.distance(start, end);
    if (lengthM > 0) {
      const bearingDeg = (ruler.bearing(start, end) + FULL_CIRCLE_DEG) % FULL_CIRCLE_DEG;
      edges.push({
        line: [start, end],
        startM: offsetM,
        endM: offsetM + lengthM,
        bearingDeg,
        ruler,
      });
      offsetM += lengthM;
    }
  });
  return edges;
}

function createTree(edges: Edge[]): Flatbush {
  const tree = new Flatbush(edges.length);
  for (const { line } of edges) {
    const [[startLng, startLat], [endLng, endLat]] = line;
    tree.add(
      Math.min(startLng, endLng),
      Math.min(startLat, endLat),
      Math.max(startLng, endLng),
      Math.max(startLat, endLat),
    );
  }
  tree.finish();
  return tree;
}

/** `segments` are those of one carriageway. */
export function sortInDrivingOrder(segments: RoadSegment[]): RoadSegment[] {
  const ascending = [...segments].sort((first, second) => first.startKm - second.startKm);
  return segments.every(({ startKm, endKm }) => endKm > startKm) ? ascending : ascending.reverse();
}

/** `segments` are in driving order, and at least one. The first starts at offset `startM`. */
export function createCarriageway(segments: RoadSegment[], startM: number): Carriageway {
  let endM = startM;
  const spans = segments.map(segment => {
    const span = { segment, startM: endM, endM: endM + getSegmentLengthM(segment) };
    endM = span.endM;
    return span;
  });
  const { branch, direction, startKm, endKm } = segments[0]!;
  const edges = spans.flatMap(createEdges);
  const isKmIncreasing = endKm > startKm;
  return { branch, direction, startM, endM, isKmIncreasing, spans, edges, tree: createTree(edges) };
}
