import { indexRoadData, type RoadData, type RoadSources } from '../../src/domain/alerts/roadData';
import type { AlertSettings } from '../../src/domain/alerts/types';
import { findRoute, getRoadNetwork } from '../../src/domain/road/network';
import { findOffsetM, getRoutesThrough } from '../../src/domain/road/offsets';
import type { RoadPosition } from '../../src/domain/road/position';
import type { RoadPoint } from '../../src/domain/road/roadPoint';
import { isDrivingSpeed } from '../../src/domain/tracking/sample';
import type { TrackedRoad } from '../../src/domain/tracking/routeMatch';
import { INITIAL_TRACKER, type Tracker, trackFix } from '../../src/domain/tracking/tracker';
import { startTrip } from '../../src/domain/tracking/trip';
import type { Signal, VehicleState } from '../../src/domain/tracking/vehicleState';
import { SECOND_MS } from '../../src/shared/constants/units';
import { createFix, type FixOptions } from './factories';
import {
  createForkedTestRoadSegments,
  createTestRoadSegments,
  getTestRoadCoordinates,
} from './testRoad';

/** Routes are compared by identity, so an index and its positions must share one network. */
export const TEST_SEGMENTS = createTestRoadSegments();
export const TEST_NETWORK = getRoadNetwork(TEST_SEGMENTS);
export const FORKED_TEST_SEGMENTS = createForkedTestRoadSegments();
export const FORKED_TEST_NETWORK = getRoadNetwork(FORKED_TEST_SEGMENTS);

export const TEST_ALERT_SETTINGS: AlertSettings = {
  alertDistanceM: 500,
  mobileAlerts: true,
  hazardAlerts: true,
};

export function createRoadData(overrides: Partial<RoadSources>): RoadData {
  return indexRoadData({
    segments: TEST_SEGMENTS,
    checkpoints: [],
    events: [],
    travelTimes: [],
    commuteJunctions: null,
    nowMs: Date.now(),
    ...overrides,
  });
}

/** Tracks one fix a second, continuing from `initialTracker`. */
export function trackFixes(
  fixes: FixOptions[],
  initialTracker = INITIAL_TRACKER,
  network = TEST_NETWORK,
): Tracker {
  const road: TrackedRoad = { network, preferredBranches: [] };
  return fixes.reduce((tracker, options) => {
    const nowMs = tracker.history.lastReceivedAtMs + (tracker.history.outlierCount + 1) * SECOND_MS;
    return trackFix(tracker, road, createFix({ timestampMs: nowMs, ...options }), nowMs);
  }, initialTracker);
}

/** A tracker that has just entered the road in direction W, and is at km 10. */
export function createOnRoadTracker(options: FixOptions = {}): Tracker {
  return trackFixes([9.98, 10].map(km => ({ ...options, km })));
}

interface PositionOptions extends Partial<RoadPoint> {
  speedKmh?: number;
}

/** It follows the point's own line. Default: km 10 of the main line in direction W, at 80 km/h. */
export function createRoadPosition(
  { branch = null, direction = 'W', km = 10, speedKmh = 80 }: PositionOptions = {},
  network = TEST_NETWORK,
): RoadPosition {
  const point = { branch, direction, km };
  const route = findRoute(network, point)!;
  const offsetM = findOffsetM(route, point)!;
  return { ...point, offsetM, speedKmh, route, possibleRoutes: getRoutesThrough(network, point) };
}

export interface VehicleOptions extends PositionOptions {
  signal?: Signal;
  fixAgeMs?: number;
  standstillMs?: number;
  timeMs?: number;
  /** The furthest km of any fix. Default: `km`. */
  furthestKm?: number;
}

export function createVehicleState(
  {
    signal = 'measured',
    fixAgeMs = 0,
    standstillMs = 0,
    timeMs = 0,
    furthestKm,
    ...options
  }: VehicleOptions,
  network = TEST_NETWORK,
): VehicleState {
  const position = createRoadPosition(options, network);
  const { branch, direction, km, speedKmh } = position;
  const furthest = createRoadPosition({ ...options, km: furthestKm ?? km }, network);
  const coordinates = getTestRoadCoordinates(direction, km, 0, branch);
  const sample = {
    ...coordinates,
    timeMs,
    speedKmh,
    accuracyM: 5,
    isDriving: isDrivingSpeed(speedKmh),
    standstillMs,
  };
  const trip = { ...startTrip(position, sample, timeMs), furthestOffsetM: furthest.offsetM };
  return { position, signal, fixAgeMs, timeMs, trip };
}
