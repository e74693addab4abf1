import type { Checkpoint, Direction, RoadSegment, TrafficEvent } from '../shared/api/types';
import { getDirections, getSegmentsInDrivingOrder } from './roadOrder';

export interface Junction {
  name: string;
  km: number;
}

interface CommuteRoute {
  direction: Direction;
  /** In driving order. */
  segments: RoadSegment[];
  minKm: number;
  maxKm: number;
}

/** Every junction, in km order. */
export function getJunctions(segments: RoadSegment[]): Junction[] {
  const orderedSegments = getSegmentsInDrivingOrder(segments, getDirections(segments)[0]);
  const [first] = orderedSegments;
  if (!first) {
    return [];
  }
  return [
    { name: first.fromJunction, km: first.startKm },
    ...orderedSegments.map(segment => ({ name: segment.toJunction, km: segment.endKm })),
  ];
}

/** Undefined when either junction is not on the road. */
export function findCommuteRoute(
  segments: RoadSegment[],
  junctions: { entry: string; exit: string },
): CommuteRoute | undefined {
  for (const direction of getDirections(segments)) {
    const orderedSegments = getSegmentsInDrivingOrder(segments, direction);
    const firstIndex = orderedSegments.findIndex(
      segment => segment.fromJunction === junctions.entry,
    );
    const lastIndex = orderedSegments.findIndex(segment => segment.toJunction === junctions.exit);
    if (firstIndex >= 0 && lastIndex >= firstIndex) {
      const routeSegments = orderedSegments.slice(firstIndex, lastIndex + 1);
      const kms = routeSegments.flatMap(segment => [segment.startKm, segment.endKm]);
      return {
        direction,
        segments: routeSegments,
        minKm: Math.min(...kms),
        maxKm: Math.max(...kms),
      };
    }
  }
  return undefined;
}

export function isEventOnRoute(event: TrafficEvent, route: CommuteRoute): boolean {
  return (
    event.direction === route.direction &&
    Math.max(event.startKm, event.endKm) >= route.minKm &&
    Math.min(event.startKm, event.endKm) <= route.maxKm
  );
}

export function isCheckpointOnRoute(checkpoint: Checkpoint, route: CommuteRoute): boolean {
  return (
    checkpoint.direction === route.direction &&
    checkpoint.km >= route.minKm &&
    checkpoint.km <= route.maxKm
  );
}
