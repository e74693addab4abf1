import type { Direction, RoadSegment } from '../../shared/api/types';
import {
  type Carriageway,
  createCarriageway,
  getSegmentLengthM,
  type OffsetRange,
  type SegmentSpan,
  sortInDrivingOrder,
} from './carriageway';
import { type CarriagewayKey, getOppositeDirection, isSameCarriageway } from './roadPoint';

const DIRECTIONS: Direction[] = ['W', 'E'];

/** The offsets at which a route uses `carriageway`. They are infinite except at the fork. */
export interface RoutePart extends OffsetRange {
  carriageway: Carriageway;
}

/**
 * One drive from end to end. `branch` is the branch that it takes or comes from.
 * A point has the same offset on every route that contains it, so `startM` need not be 0.
 */
export interface Route extends CarriagewayKey, OffsetRange {
  /** In driving order, as are `spans` and `parts`. */
  segments: RoadSegment[];
  spans: SegmentSpan[];
  parts: RoutePart[];
}

/** In each direction of both lists, the main line precedes the branches. */
export interface RoadNetwork {
  carriageways: Carriageway[];
  routes: Route[];
  /** In the order of the segments. Empty for a road without branches. */
  branches: string[];
  /** Both directions, starting with the one in which the main line's km increase. */
  directions: [Direction, Direction];
}

function createRoute({ branch, direction }: CarriagewayKey, parts: RoutePart[]): Route {
  const spans = parts.flatMap(({ carriageway, startM, endM }) =>
    carriageway.spans.filter(span => span.startM >= startM && span.endM <= endM),
  );
  return {
    branch,
    direction,
    startM: spans[0]!.startM,
    endM: spans[spans.length - 1]!.endM,
    segments: spans.map(span => span.segment),
    spans,
    parts,
  };
}

function createWholePart(carriageway: Carriageway): RoutePart {
  return { carriageway, startM: -Infinity, endM: Infinity };
}

/** The parts of the route over a branch, which either leaves `main` or joins it. */
function createBranchParts(main: Carriageway, segments: RoadSegment[]): RoutePart[] {
  const firstJunction = segments[0]?.fromJunction;
  const beforeFork = main.spans.find(({ segment }) => segment.toJunction === firstJunction);
  if (beforeFork) {
    return [
      { ...createWholePart(main), endM: beforeFork.endM },
      createWholePart(createCarriageway(segments, beforeFork.endM)),
    ];
  }

  const lastJunction = segments[segments.length - 1]?.toJunction;
  const afterMerge = main.spans.find(({ segment }) => segment.fromJunction === lastJunction);
  if (afterMerge) {
    const lengthM = segments.reduce((sumM, segment) => sumM + getSegmentLengthM(segment), 0);
    return [
      createWholePart(createCarriageway(segments, afterMerge.startM - lengthM)),
      { ...createWholePart(main), startM: afterMerge.startM },
    ];
  }
  // The fork is an end of the main line, so this route shares no segment with it.
  return [createWholePart(createCarriageway(segments, 0))];
}

function createRoutes(segments: RoadSegment[], direction: Direction, branches: string[]): Route[] {
  function getSegments(branch: string | null): RoadSegment[] {
    return sortInDrivingOrder(
      segments.filter(segment => isSameCarriageway(segment, { branch, direction })),
    );
  }

  const mainSegments = getSegments(null);
  if (mainSegments.length === 0) {
    return [];
  }
  const main = createCarriageway(mainSegments, 0);
  const branchRoutes = branches.flatMap(branch => {
    const branchSegments = getSegments(branch);
    return branchSegments.length > 0
      ? [createRoute({ branch, direction }, createBranchParts(main, branchSegments))]
      : [];
  });
  return [createRoute(main, [createWholePart(main)]), ...branchRoutes];
}

function createNetwork(segments: RoadSegment[]): RoadNetwork {
  const branches = [...new Set(segments.flatMap(({ branch }) => branch ?? []))];
  const routes = DIRECTIONS.flatMap(direction => createRoutes(segments, direction, branches));
  const carriageways = [
    ...new Set(routes.flatMap(({ parts }) => parts.map(part => part.carriageway))),
  ];
  const ascending = carriageways.find(({ branch, isKmIncreasing }) => !branch && isKmIncreasing);
  const firstDirection = ascending?.direction ?? 'W';
  return {
    carriageways,
    routes,
    branches,
    directions: [firstDirection, getOppositeDirection(firstDirection)],
  };
}

const networks = new WeakMap<RoadSegment[], RoadNetwork>();

/** Builds the network once for each `segments` array, so its routes can be compared by identity. */
export function getRoadNetwork(segments: RoadSegment[]): RoadNetwork {
  const network = networks.get(segments) ?? createNetwork(segments);
  networks.set(segments, network);
  return network;
}

/** Undefined for a branch that the road lacks, as when an event is newer than the cached road. */
export function findCarriageway(
  network: RoadNetwork,
  key: CarriagewayKey,
): Carriageway | undefined {
  return network.carriageways.find(carriageway => isSameCarriageway(carriageway, key));
}

/** The route over `key.branch`, or along the whole main line when that is null. */
export function findRoute(network: RoadNetwork, key: CarriagewayKey): Route | undefined {
  return network.routes.find(route => isSameCarriageway(route, key));
}
