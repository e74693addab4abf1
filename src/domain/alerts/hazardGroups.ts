import type { TrafficEvent } from '../../shared/api/types';
import { type EventKind, getEventKind } from '../../shared/utils/eventKind';
import { compareBySeverity } from '../events';
import type { OffsetRange } from '../road/carriageway';
import type { RoadNetwork, Route } from '../road/network';
import { findOffsetRange, getRoutesOverlapping } from '../road/offsets';

export const WARNING_DISTANCE_M = 2_000;
const WRONG_WAY_WARNING_DISTANCE_M = 15_000;
/** An open card outlasts this much position jitter beyond the warning distance. */
export const RANGE_TOLERANCE_M = 100;
/** Hazards that start within this distance share a warning. */
export const SAME_HAZARD_DISTANCE_M = 500;

const RAMP_CLOSURE_KINDS: EventKind[] = ['entry_closure', 'exit_closure'];
/** Traffic keeps its speed through these, and they can be many kilometres long. */
const PASSABLE_KINDS: EventKind[] = ['fog', 'ice', 'flooding', 'lane_closure'];

/** An event's extent on one route. */
export interface Hazard extends OffsetRange {
  event: TrafficEvent;
}

/** The hazards that share one warning, in driving order. */
export type HazardGroup = [Hazard, ...Hazard[]];

export function isWrongWayDriver({ event }: Pick<Hazard, 'event'>): boolean {
  return getEventKind(event) === 'wrong_way_driver';
}

export function getWarningDistanceM(hazard: Hazard): number {
  return isWrongWayDriver(hazard) ? WRONG_WAY_WARNING_DISTANCE_M : WARNING_DISTANCE_M;
}

/** The offsets at which the warning of `group` can apply. */
export function getWarningRange(group: HazardGroup): OffsetRange {
  const warningOffsetsM = group.map(hazard => hazard.startM - getWarningDistanceM(hazard));
  return {
    startM: Math.min(...warningOffsetsM) - RANGE_TOLERANCE_M,
    endM: Math.max(...group.map(({ endM }) => endM)),
  };
}

/** In driving order. */
export function getEventsOnRoute(events: TrafficEvent[], route: Route): Hazard[] {
  return events
    .flatMap(event => {
      const range = findOffsetRange(route, event);
      return range ? [{ ...range, event }] : [];
    })
    .sort((first, second) => first.startM - second.startM);
}

export function isOnCarriageway({ event }: Pick<Hazard, 'event'>): boolean {
  return event.isHazard && !RAMP_CLOSURE_KINDS.includes(getEventKind(event));
}

/** The first in driving order among equals. */
export function findMostSerious(hazards: Hazard[]): Hazard | undefined {
  return [...hazards].sort((first, second) => compareBySeverity(first.event, second.event))[0];
}

/** `later` does not start before `earlier`. */
function shouldShareWarning(earlier: Hazard, later: Hazard): boolean {
  if (isWrongWayDriver(earlier) !== isWrongWayDriver(later)) {
    return false;
  }
  const startGapM = later.startM - earlier.startM;
  // An accident 10 km into a fog bank needs its own warning.
  const needsOwnWarning =
    PASSABLE_KINDS.includes(getEventKind(earlier.event)) &&
    compareBySeverity(later.event, earlier.event) < 0 &&
    startGapM > WARNING_DISTANCE_M;
  return startGapM <= SAME_HAZARD_DISTANCE_M || (later.startM <= earlier.endM && !needsOwnWarning);
}

/** A warning has one location, so `later` would be announced without its branch. */
function isMoreSeriousBeyondFork(network: RoadNetwork, first: Hazard, later: Hazard): boolean {
  return (
    compareBySeverity(later.event, first.event) < 0 &&
    getRoutesOverlapping(network, first.event).some(route => !findOffsetRange(route, later.event))
  );
}

/** `hazards` are in driving order. */
export function groupHazards(network: RoadNetwork, hazards: Hazard[]): HazardGroup[] {
  const groups: HazardGroup[] = [];
  for (const hazard of hazards) {
    const group = groups.find(
      members =>
        members.some(other => shouldShareWarning(other, hazard)) &&
        !isMoreSeriousBeyondFork(network, members[0], hazard),
    );
    if (group) {
      group.push(hazard);
    } else {
      groups.push([hazard]);
    }
  }
  return groups;
}
