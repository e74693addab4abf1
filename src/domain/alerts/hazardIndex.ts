import type { RoadSegment, TrafficEvent } from '../../shared/api/types';
import { isHazard } from '../events';
import { findSegmentAt, getKmSign, type RoadPoint } from '../roadOrder';
import { createPointIndex, type PointIndex } from './pointIndex';

/** Operators give km to one decimal, so a closure from a junction can start just before it. */
const JUNCTION_TOLERANCE_KM = 0.05;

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
  byKm: PointIndex<HazardTarget>;
}

/** A closure keeps its own start as a second target, for a driver who is beyond the exit. */
function getTargets({ event, receivedAtMs }: DatedEvent, segments: RoadSegment[]): HazardTarget[] {
  const { direction, startKm } = event;
  const start: HazardTarget = { event, receivedAtMs, direction, km: startKm, exitName: null };
  if (event.type !== 'closure') {
    return [start];
  }
  const km = startKm + JUNCTION_TOLERANCE_KM * getKmSign(segments, direction);
  const segment = findSegmentAt(segments, { direction, km });
  return segment
    ? [{ ...start, km: segment.startKm, exitName: segment.fromJunction }, start]
    : [start];
}

export function createHazardIndex(events: DatedEvent[], segments: RoadSegment[]): HazardIndex {
  const hazards = events.filter(({ event }) => isHazard(event));
  const byEventId = new Map(hazards.map(hazard => [hazard.event.id, getTargets(hazard, segments)]));
  return { byEventId, byKm: createPointIndex([...byEventId.values()].flat()) };
}
