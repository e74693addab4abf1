import { getRoadIndex } from '../../src/domain/roadGeometry';
import type { RoadPosition } from '../../src/domain/roadOrder';
import type { Progress, Signal } from '../../src/domain/tracking/progress';
import { INITIAL_TRACKER, type Tracker, trackFix } from '../../src/domain/tracking/tracker';
import { startTrip } from '../../src/domain/tracking/trip';
import { SECOND_MS } from '../../src/shared/constants/units';
import { createFix, createRoadPosition, type FixOptions } from './factories';
import { createTestRoadSegments, getTestRoadCoordinates } from './testRoad';

export const TEST_ROAD_INDEX = getRoadIndex(createTestRoadSegments());

/** Tracks one fix a second on the test road, continuing from `initialTracker`. */
export function trackFixes(fixes: FixOptions[], initialTracker = INITIAL_TRACKER): Tracker {
  return fixes.reduce((tracker, options) => {
    const nowMs = tracker.history.lastReceivedAtMs + SECOND_MS;
    return trackFix(tracker, TEST_ROAD_INDEX, createFix({ timestampMs: nowMs, ...options }), nowMs);
  }, initialTracker);
}

/** A tracker that has just entered the road in direction W, and is at km 10. */
export function createOnRoadTracker(options: FixOptions = {}): Tracker {
  return trackFixes([9.98, 10].map(km => ({ ...options, km })));
}

export interface ProgressOptions extends Partial<RoadPosition> {
  signal?: Signal;
  timeMs?: number;
  /** The furthest km of any fix. Default: `km`. */
  furthestKm?: number;
}

export function createProgress({
  signal = 'measured',
  timeMs = 0,
  furthestKm,
  ...overrides
}: ProgressOptions): Progress {
  const position = createRoadPosition(overrides);
  const { direction, km, speedKmh } = position;
  const sample = { ...getTestRoadCoordinates(direction, km), timeMs, speedKmh };
  const trip = { ...startTrip(position, sample, timeMs), furthestKm: furthestKm ?? km };
  return { position, signal, timeMs, trip };
}
