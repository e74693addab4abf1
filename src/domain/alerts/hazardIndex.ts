import type { TrafficEvent } from '../../shared/api/types';
import { isHazard } from '../events';
import { findCarriageway, type RoadNetwork } from '../road/network';
import { findNetworkOffsetM, getSpanAt, JUNCTION_TOLERANCE_M } from '../road/offsets';
import { createPointIndex, type PointIndex } from '../road/pointIndex';
import { getStartPoint, type RoadPoint } from '../road/roadPoint';

export interface DatedEvent {
  event: TrafficEvent;
  /** When the phone last received the event, by a poll or a push. */
  receivedAtMs: number;
}

/** The point that a warning counts down to: the event's start, or the last exit before it. */
export interface HazardTarget extends RoadPoint, DatedEvent {
  exitName: string | null;
}

export interface HazardIndex {
  /** An event's targets in driving order. */
  byEventId: Map<string, HazardTarget[]>;
  byRoute: PointIndex<HazardTarget>;
}

/** A closure keeps its own start as a second target, for a driver who is beyond the exit. */
function getTargets({ event, receivedAtMs }: DatedEvent, network: RoadNetwork): HazardTarget[] {
  const start: HazardTarget = { event, receivedAtMs, ...getStartPoint(event), exitName: null };
  const carriageway = findCarriageway(network, event);
  const offsetM = findNetworkOffsetM(network, start);
  if (event.type !== 'closure' || !carriageway || offsetM === undefined) {
    return [start];
  }
  const { segment } = getSpanAt(carriageway, offsetM + JUNCTION_TOLERANCE_M);
  return [{ ...start, km: segment.startKm, exitName: segment.fromJunction }, start];
}

export function createHazardIndex(network: RoadNetwork, events: DatedEvent[]): HazardIndex {
  const hazards = events.filter(({ event }) => isHazard(event));
  const byEventId = new Map(hazards.map(hazard => [hazard.event.id, getTargets(hazard, network)]));
  return { byEventId, byRoute: createPointIndex(network, [...byEventId.values()].flat()) };
}
