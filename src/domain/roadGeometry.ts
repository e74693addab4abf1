import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import type { Direction, RoadSegment } from '../shared/api/types';
import type { Coordinates } from '../shared/types/geo';
import { findPartitionPoint } from '../shared/utils/findPartitionPoint';
import { getKmSign, getSegmentsInDrivingOrder, type KmSign, type RoadPoint } from './roadOrder';

const DIRECTIONS: Direction[] = ['E', 'W'];
const FULL_CIRCLE_DEG = 360;
/** The shortest degree of latitude, so that a search box is never too small. */
const METRES_PER_LATITUDE_DEGREE = 110_574;

type LngLat = [number, number];

/** The straight line between two successive points of a polyline. */
interface Edge {
  line: [LngLat, LngLat];
  startKm: number;
  endKm: number;
  bearingDeg: number;
  ruler: CheapRuler;
}

interface Carriageway {
  kmSign: KmSign;
  /** In driving order. */
  edges: Edge[];
  /** Indexes `edges`. Null when there are none. */
  tree: Flatbush | null;
}

export type RoadIndex = Record<Direction, Carriageway>;

export interface RoadMatch extends RoadPoint {
  distanceM: number;
}

interface RoadLocation extends Coordinates {
  /** The driving direction, in degrees clockwise from north. */
  bearingDeg: number;
}

/** Spreads the segment's km range over its polyline in proportion to length. */
function getEdges({ polyline, startKm, endKm }: RoadSegment): Edge[] {
  const points = polyline.map(([lat, lng]): LngLat => [lng, lat]);
  const [firstPoint] = points;
  if (!firstPoint) {
    return [];
  }
  const ruler = new CheapRuler(firstPoint[1], 'meters');
  const kmPerMetre = (endKm - startKm) / ruler.lineDistance(points);

  const edges: Edge[] = [];
  let start = firstPoint;
  let km = startKm;
  for (const end of points) {
    const lengthM = ruler.distance(start, end);
    if (lengthM > 0) {
      const edge: Edge = {
        line: [start, end],
        startKm: km,
        endKm: km + lengthM * kmPerMetre,
        bearingDeg: (ruler.bearing(start, end) + FULL_CIRCLE_DEG) % FULL_CIRCLE_DEG,
        ruler,
      };
      edges.push(edge);
      start = end;
      km = edge.endKm;
    }
  }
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

function createCarriageway(segments: RoadSegment[], direction: Direction): Carriageway {
  const edges = getSegmentsInDrivingOrder(segments, direction).flatMap(getEdges);
  return {
    kmSign: getKmSign(segments, direction),
    edges,
    tree: edges.length > 0 ? createTree(edges) : null,
  };
}

const roadIndexes = new WeakMap<RoadSegment[], RoadIndex>();

/** Builds the spatial index once for each `segments` array. */
export function getRoadIndex(segments: RoadSegment[]): RoadIndex {
  const index = roadIndexes.get(segments) ?? {
    E: createCarriageway(segments, 'E'),
    W: createCarriageway(segments, 'W'),
  };
  roadIndexes.set(segments, index);
  return index;
}

function findNearestCarriagewayPoint(
  index: RoadIndex,
  { lat, lng }: Coordinates,
  maxDistanceM: number,
  direction: Direction,
): RoadMatch | undefined {
  const { edges, tree } = index[direction];
  const latMargin = maxDistanceM / METRES_PER_LATITUDE_DEGREE;
  const lngMargin = latMargin / Math.cos((lat * Math.PI) / 180);
  const edgeIndexes = tree?.search(
    lng - lngMargin,
    lat - latMargin,
    lng + lngMargin,
    lat + latMargin,
  );

  const point: LngLat = [lng, lat];
  let nearest: RoadMatch | undefined;
  for (const edgeIndex of edgeIndexes ?? []) {
    const { line, ruler, startKm, endKm } = edges[edgeIndex]!;
    const { dist: distanceM, t: fraction } = ruler.pointOnLine(line, point);
    if (distanceM <= (nearest?.distanceM ?? maxDistanceM)) {
      nearest = { direction, km: startKm + (endKm - startKm) * fraction, distanceM };
    }
  }
  return nearest;
}

/** The nearest point within `maxDistanceM`, on the carriageway of `direction` or on either. */
export function findNearestRoadPoint(
  index: RoadIndex,
  coordinates: Coordinates,
  maxDistanceM: number,
  direction?: Direction,
): RoadMatch | undefined {
  if (direction) {
    return findNearestCarriagewayPoint(index, coordinates, maxDistanceM, direction);
  }
  let nearest: RoadMatch | undefined;
  for (const candidate of DIRECTIONS) {
    const limitM = nearest?.distanceM ?? maxDistanceM;
    nearest = findNearestCarriagewayPoint(index, coordinates, limitM, candidate) ?? nearest;
  }
  return nearest;
}

/** A km beyond the road gives its nearest end. Throws when `direction` has no geometry. */
export function getLocationAtKm(index: RoadIndex, { direction, km }: RoadPoint): RoadLocation {
  const { edges, kmSign } = index[direction];
  const edgeIndex = findPartitionPoint(edges, ({ endKm }) => (endKm - km) * kmSign <= 0);
  const edge = edges[edgeIndex] ?? edges[edges.length - 1];
  if (!edge) {
    throw new Error(`The road has no geometry in direction "${direction}"`);
  }
  const { line, startKm, endKm, bearingDeg } = edge;
  const fraction = Math.min(1, Math.max(0, (km - startKm) / (endKm - startKm)));
  // Indexed, because array destructuring is slow in an interpreter and each marker calls this.
  const start = line[0];
  const end = line[1];
  return {
    lat: start[1] + (end[1] - start[1]) * fraction,
    lng: start[0] + (end[0] - start[0]) * fraction,
    bearingDeg,
  };
}

/** The nearest km that exists on the carriageway of `direction`. */
export function clampKm(index: RoadIndex, { direction, km }: RoadPoint): number {
  const { edges } = index[direction];
  const startKm = edges[0]?.startKm ?? km;
  const endKm = edges[edges.length - 1]?.endKm ?? km;
  return Math.min(Math.max(km, Math.min(startKm, endKm)), Math.max(startKm, endKm));
}

/** The straight-line distance, accurate for points up to a few hundred kilometres apart. */
export function getDistanceBetweenM(from: Coordinates, to: Coordinates): number {
  return new CheapRuler(from.lat, 'meters').distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** The direction in which km changes by `kmSign`, if the road has such a carriageway. */
export function findDirection(index: RoadIndex, kmSign: KmSign): Direction | undefined {
  return DIRECTIONS.find(direction => index[direction].tree && index[direction].kmSign === kmSign);
}
