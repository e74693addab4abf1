import type { TrafficEvent } from '../../shared/api/types';
import type { RoadSection } from '../../shared/types/traffic';
import type { CommuteTrip } from '../commute';
import type { RoadNetwork, Route } from '../road/network';
import { type ExitAdvice, getExitAdvice } from './exitAdvice';
import { type Exit, getExits } from './exits';
import {
  getEventsOnRoute,
  getWarningRange,
  groupHazards,
  type Hazard,
  type HazardGroup,
  isOnCarriageway,
} from './hazardGroups';
import { createRangeIndex, type RangeIndex } from './rangeIndex';

interface RouteHazards {
  groups: RangeIndex<HazardGroup>;
  exitAdvice: ExitAdvice[];
}

export type HazardIndex = Map<Route, RouteHazards>;

interface HazardSources {
  /** Only those that are active and recent enough to warn of. */
  events: TrafficEvent[];
  sections: RoadSection[];
  commuteTrip: CommuteTrip | undefined;
}

function findClosedCommuteExit(
  route: Route,
  exits: Exit[],
  trip: CommuteTrip | undefined,
): Hazard | undefined {
  const exit = exits.find(({ name }) => name === trip?.exit);
  return exit?.rampClosure && route.direction === trip?.route.direction
    ? { event: exit.rampClosure, startM: exit.offsetM, endM: exit.offsetM }
    : undefined;
}

function indexRoute(network: RoadNetwork, route: Route, sources: HazardSources): RouteHazards {
  const events = getEventsOnRoute(sources.events, route);
  const exits = getExits(network, route, events);
  const closedCommuteExit = findClosedCommuteExit(route, exits, sources.commuteTrip);
  const sectionsBySegmentId = new Map(
    sources.sections.map(section => [section.segment.id, section]),
  );
  const groups = groupHazards(network, events.filter(isOnCarriageway));
  if (closedCommuteExit) {
    groups.push([closedCommuteExit]);
  }
  return {
    groups: createRangeIndex(groups, getWarningRange),
    exitAdvice: getExitAdvice({
      network,
      route,
      exits,
      events,
      sectionsBySegmentId,
      closedCommuteExit,
    }),
  };
}

export function createHazardIndex(network: RoadNetwork, sources: HazardSources): HazardIndex {
  return new Map(network.routes.map(route => [route, indexRoute(network, route, sources)]));
}
