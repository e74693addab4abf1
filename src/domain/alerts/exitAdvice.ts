import type { RoadSection } from '../../shared/types/traffic';
import type { OffsetRange } from '../road/carriageway';
import type { RoadNetwork, Route } from '../road/network';
import { getRoutesOverlapping, isOverlapping, JUNCTION_TOLERANCE_M } from '../road/offsets';
import type { RoadRange } from '../road/roadPoint';
import { type Exit, isCarriagewayClosure } from './exits';
import { findMostSerious, type Hazard, isOnCarriageway, isWrongWayDriver } from './hazardGroups';

const MIN_DELAY_MINUTES = 10;

/** A reason to leave the road at `exit`, the last open one before it. */
export interface ExitAdvice {
  /** The same on every route that passes both `exit` and `location`. */
  key: string;
  exit: Exit;
  reason: 'closure' | 'delay' | 'commute_exit_closed';
  /** Undefined for a delay that no event explains. */
  cause: Hazard | undefined;
  /** Where the cause or the delay is. */
  location: RoadRange;
  /** Null unless the reason is a delay. */
  delayMinutes: number | null;
}

type Advice = Omit<ExitAdvice, 'key'>;

interface ExitAdviceInput {
  network: RoadNetwork;
  route: Route;
  exits: Exit[];
  /** The active events on `route`. */
  events: Hazard[];
  sectionsBySegmentId: Map<string, RoadSection>;
  /** The commute's exit as a hazard, while its ramp is closed. */
  closedCommuteExit: Hazard | undefined;
}

function getDelayMinutes(section: RoadSection | undefined): number {
  if (!section?.travelTime || section.state === 'stale' || section.state === 'closed') {
    return 0;
  }
  return section.travelTime.minutes - section.travelTime.freeFlowMinutes;
}

function startsIn({ startM }: Hazard, range: OffsetRange): boolean {
  const toleratedStartM = startM + JUNCTION_TOLERANCE_M;
  return toleratedStartM >= range.startM && toleratedStartM < range.endM;
}

function findDelayAdvice(
  exit: Exit,
  range: OffsetRange,
  { network, route, events, sectionsBySegmentId }: ExitAdviceInput,
): Advice | undefined {
  const delays = route.spans
    .filter(span => span.startM >= range.startM && span.endM <= range.endM)
    .map(({ segment }) => ({
      segment,
      minutes: getDelayMinutes(sectionsBySegmentId.get(segment.id)),
    }))
    .sort((first, second) => second.minutes - first.minutes);
  const delayMinutes = delays.reduce((sum, { minutes }) => sum + minutes, 0);
  if (!delays[0] || delayMinutes < MIN_DELAY_MINUTES) {
    return undefined;
  }
  const cause = findMostSerious(
    events
      .filter(hazard => isOnCarriageway(hazard) && !isWrongWayDriver(hazard))
      .filter(hazard => isOverlapping(hazard, range)),
  );
  // The one that fewer routes pass decides whether the warning names a branch.
  const { segment } = delays[0];
  const isCauseAsSpecific =
    cause &&
    getRoutesOverlapping(network, cause.event).length <=
      getRoutesOverlapping(network, segment).length;
  const location = isCauseAsSpecific ? cause.event : segment;
  return { exit, reason: 'delay', cause, location, delayMinutes };
}

/** `range` runs from `exit` to the next open exit. */
function findAdvice(exit: Exit, range: OffsetRange, input: ExitAdviceInput): Advice | undefined {
  const closure = input.events.find(event => isCarriagewayClosure(event) && startsIn(event, range));
  if (closure) {
    return { exit, reason: 'closure', cause: closure, location: closure.event, delayMinutes: null };
  }
  const cause = input.closedCommuteExit;
  if (cause && startsIn(cause, range)) {
    const reason = 'commute_exit_closed';
    return { exit, reason, cause, location: cause.event, delayMinutes: null };
  }
  return findDelayAdvice(exit, range, input);
}

function getKey(network: RoadNetwork, { exit, location }: Advice): string {
  const branches = getRoutesOverlapping(network, location).map(route => route.branch);
  return `exit:${location.direction}:${exit.name}:${JSON.stringify(branches)}`;
}

/** At most one for each open exit, in driving order. */
export function getExitAdvice(input: ExitAdviceInput): ExitAdvice[] {
  const openExits = input.exits.filter(exit => exit.isOpen);
  return openExits.flatMap((exit, index) => {
    const range = { startM: exit.offsetM, endM: openExits[index + 1]?.offsetM ?? Infinity };
    const advice = findAdvice(exit, range, input);
    return advice ? { ...advice, key: getKey(input.network, advice) } : [];
  });
}
