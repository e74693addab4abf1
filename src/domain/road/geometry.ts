import CheapRuler from 'cheap-ruler';

import type { Coordinates } from '../../shared/types/geo';
import { findPartitionPoint } from '../../shared/utils/findPartitionPoint';
import type { Carriageway, LngLat } from './carriageway';
import { findCarriageway, type RoadNetwork } from './network';
import { findNetworkOffsetM, getRoadPointAt } from './offsets';
import type { RoadPoint } from './roadPoint';

/** The shortest degree of latitude, so that a search box is never too small. */
const METRES_PER_LATITUDE_DEGREE = 110_574;

/** The point of a carriageway that is nearest to some coordinates. */
export interface RoadMatch extends RoadPoint {
  carriageway: Carriageway;
  offsetM: number;
  /** From the coordinates to the carriageway. */
  distanceM: number;
}

interface RoadLocation extends Coordinates {
  /** The driving direction, in degrees clockwise from north. */
  bearingDeg: number;
}

/** The straight-line distance, accurate for points up to a few hundred kilometres apart. */
export function getDistanceBetweenM(from: Coordinates, to: Coordinates): number {
  return new CheapRuler(from.lat, 'meters').distance([from.lng, from.lat], [to.lng, to.lat]);
}

export function findCarriagewayMatch(
  carriageway: Carriageway,
  { lat, lng }: Coordinates,
  maxDistanceM: number,
): RoadMatch | undefined {
  const latMargin = maxDistanceM / METRES_PER_LATITUDE_DEGREE;
  const lngMargin = latMargin / Math.cos((lat * Math.PI) / 180);
  const edgeIndexes = carriageway.tree.search(
    lng - lngMargin,
    lat - latMargin,
    lng + lngMargin,
    lat + latMargin,
  );

  const point: LngLat = [lng, lat];
  let distanceM = maxDistanceM;
  let offsetM: number | undefined;
  for (const edgeIndex of edgeIndexes) {
    const { line, ruler, startM, endM } = carriageway.edges[edgeIndex]!;
    const { dist, t: fraction } = ruler.pointOnLine(line, point);
    if (dist <= distanceM) {
      distanceM = dist;
      offsetM = startM + (endM - startM) * fraction;
    }
  }
  if (offsetM === undefined) {
    return undefined;
  }
  const { branch, direction, km } = getRoadPointAt(carriageway, offsetM);
  return { branch, direction, km, carriageway, offsetM, distanceM };
}

/** One match for each of `carriageways` that is within `maxDistanceM`, nearest first. */
export function findMatches(
  carriageways: Carriageway[],
  coordinates: Coordinates,
  maxDistanceM: number,
): RoadMatch[] {
  return carriageways
    .flatMap(carriageway => findCarriagewayMatch(carriageway, coordinates, maxDistanceM) ?? [])
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** The nearest point of any carriageway within `maxDistanceM`. */
export function findNearestRoadPoint(
  network: RoadNetwork,
  coordinates: Coordinates,
  maxDistanceM: number,
): RoadMatch | undefined {
  return findMatches(network.carriageways, coordinates, maxDistanceM)[0];
}

/** An offset beyond the carriageway gives its nearest end. */
export function getLocationAt({ edges }: Carriageway, offsetM: number): RoadLocation {
  const edgeIndex = findPartitionPoint(edges, ({ endM }) => endM <= offsetM);
  const { line, startM, endM, bearingDeg } = edges[Math.min(edgeIndex, edges.length - 1)]!;
  const fraction = Math.min(1, Math.max(0, (offsetM - startM) / (endM - startM)));
  // Indexed, because array destructuring is slow in an interpreter and each marker calls this.
  const start = line[0];
  const end = line[1];
  return {
    lat: start[1] + (end[1] - start[1]) * fraction,
    lng: start[0] + (end[0] - start[0]) * fraction,
    bearingDeg,
  };
}

/** The location `aheadM` beyond `point`. Undefined when the road lacks the point's branch. */
export function findLocation(
  network: RoadNetwork,
  point: RoadPoint,
  aheadM = 0,
): RoadLocation | undefined {
  const carriageway = findCarriageway(network, point);
  const offsetM = findNetworkOffsetM(network, point);
  return carriageway && offsetM !== undefined
    ? getLocationAt(carriageway, offsetM + aheadM)
    : undefined;
}
