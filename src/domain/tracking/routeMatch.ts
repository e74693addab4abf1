import type { Direction } from '../../shared/api/types';
import type { Coordinates } from '../../shared/types/geo';
import { findMatches, type RoadMatch } from '../road/geometry';
import { findCarriageway, type RoadNetwork, type Route } from '../road/network';
import { findNetworkOffsetM, findOffsetM } from '../road/offsets';
import type { RoadPosition } from '../road/position';
import type { Sample } from './sample';

/** A line stays possible until another is nearer by this much, or by the fix's accuracy if more. */
const MIN_FORK_MARGIN_M = 15;

export interface TrackedRoad {
  network: RoadNetwork;
  /** Which route to follow until the fork decides, best first. Null is the main line. */
  preferredBranches: (string | null)[];
}

interface MatchOptions {
  direction: Direction;
  maxDistanceM: number;
  /** The previous position's possible routes. Default: every route. */
  previousRoutes?: Route[];
}

/** The same km on the opposite carriageway, for a contraflow where the two are far apart. */
function transferMatch(network: RoadNetwork, match: RoadMatch, direction: Direction): RoadMatch[] {
  const point = { branch: match.branch, direction, km: match.km };
  const carriageway = findCarriageway(network, point);
  const offsetM = findNetworkOffsetM(network, point);
  return carriageway && offsetM !== undefined
    ? [{ ...point, carriageway, offsetM, distanceM: match.distanceM }]
    : [];
}

/** Prefers the carriageways of `direction`, even when an opposite one is nearer. */
function findDirectionMatches(
  network: RoadNetwork,
  coordinates: Coordinates,
  { direction, maxDistanceM }: MatchOptions,
): RoadMatch[] {
  const ownCarriageways = network.carriageways.filter(own => own.direction === direction);
  const matches = findMatches(ownCarriageways, coordinates, maxDistanceM);
  return matches.length > 0
    ? matches
    : findMatches(network.carriageways, coordinates, maxDistanceM).flatMap(match =>
        transferMatch(network, match, direction),
      );
}

function isOnRoute(match: RoadMatch, route: Route): boolean {
  return findOffsetM(route, match) !== undefined;
}

/** A line that the driver cannot have reached, such as one that crosses theirs, is only a fallback. */
function selectPlausibleMatches(
  matches: RoadMatch[],
  sample: Sample,
  previousRoutes: Route[],
): RoadMatch[] {
  const limitM = (matches[0]?.distanceM ?? 0) + Math.max(MIN_FORK_MARGIN_M, sample.accuracyM);
  const nearMatches = matches.filter(match => match.distanceM <= limitM);
  const reachableMatches = nearMatches.filter(match =>
    previousRoutes.some(route => isOnRoute(match, route)),
  );
  return reachableMatches.length > 0 ? reachableMatches : nearMatches;
}

function selectRoute(routes: Route[], preferredBranches: (string | null)[]): Route | undefined {
  const preferredRoutes = preferredBranches.flatMap(branch =>
    routes.filter(route => route.branch === branch),
  );
  return preferredRoutes[0] ?? routes[0];
}

/** The position of a driver who travels in `options.direction`, or undefined off the road. */
export function findPosition(
  { network, preferredBranches }: TrackedRoad,
  sample: Sample,
  options: MatchOptions,
): RoadPosition | undefined {
  const matches = selectPlausibleMatches(
    findDirectionMatches(network, sample, options),
    sample,
    options.previousRoutes ?? network.routes,
  );
  const possibleRoutes = network.routes.filter(route =>
    matches.some(match => isOnRoute(match, route)),
  );
  const route = selectRoute(possibleRoutes, preferredBranches);
  const match = route && matches.find(candidate => isOnRoute(candidate, route));
  if (!route || !match) {
    return undefined;
  }
  const { branch, direction, km, offsetM } = match;
  return { branch, direction, km, offsetM, speedKmh: sample.speedKmh, route, possibleRoutes };
}
