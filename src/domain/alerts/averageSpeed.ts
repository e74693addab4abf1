import type { Checkpoint } from '../../shared/api/types';
import { KMH_PER_MPS, SECOND_MS } from '../../shared/constants/units';
import { findPartitionPoint } from '../../shared/utils/findPartitionPoint';
import { isCheckpointActive } from '../checkpoints';
import type { RoadNetwork, Route } from '../road/network';
import type { Trip } from '../tracking/trip';
import { isAboveLimit, type VehicleState } from '../tracking/vehicleState';
import { getZones, type Zone } from './zones';

/** Over a shorter time, a few metres of position error move the average by several km/h. */
const MIN_WARNING_ELAPSED_MS = 15 * SECOND_MS;

export interface AverageSpeedZone {
  limitKmh: number;
  /** Null for a driver who joined inside the zone. */
  averageKmh: number | null;
  remainingM: number;
}

/** Each route's zones, in driving order. */
export type ZoneIndex = Map<Route, Zone[]>;

/** What is needed to time a zone. It holds measurements only, never an estimate. */
export interface ZoneTimer {
  previousTrip: Trip | null;
  entry: { startId: string; timeMs: number; hasWarned: boolean } | null;
}

export const IDLE_ZONE_TIMER: ZoneTimer = { previousTrip: null, entry: null };

interface ZoneInput {
  vehicle: VehicleState;
  zones: ZoneIndex;
  possibleTimesMs: number[];
}

interface ZoneResult {
  timer: ZoneTimer;
  zone: AverageSpeedZone | null;
  /** True in the one evaluation of a pass that first finds the average above the limit. */
  isWarningDue: boolean;
}

export function createZoneIndex(network: RoadNetwork, checkpoints: Checkpoint[]): ZoneIndex {
  return new Map(network.routes.map(route => [route, getZones(checkpoints, route)]));
}

function findCurrentZone({ vehicle, zones, possibleTimesMs }: ZoneInput): Zone | undefined {
  const reachedM = Math.max(vehicle.position.offsetM, vehicle.trip.furthestOffsetM);
  const routeZones = zones.get(vehicle.position.route) ?? [];
  const zone = routeZones[findPartitionPoint(routeZones, ({ endM }) => endM <= reachedM)];
  const isActive = zone && possibleTimesMs.some(timeMs => isCheckpointActive(zone.start, timeMs));
  return isActive && zone.startM <= reachedM ? zone : undefined;
}

/** A new entry's time is interpolated between the last fix before the zone and `vehicle`. */
function getEntry(
  { previousTrip, entry }: ZoneTimer,
  { start, startM }: Zone,
  vehicle: VehicleState,
): ZoneTimer['entry'] {
  if (entry?.startId === start.id) {
    return entry;
  }
  if (previousTrip?.position.direction !== start.direction) {
    return null;
  }
  const beforeStartM = startM - previousTrip.position.offsetM;
  const stepM = vehicle.position.offsetM - previousTrip.position.offsetM;
  if (beforeStartM <= 0 || stepM <= 0) {
    return null;
  }
  const previousTimeMs = previousTrip.sample.timeMs;
  const timeMs = previousTimeMs + (vehicle.timeMs - previousTimeMs) * (beforeStartM / stepM);
  return { startId: start.id, timeMs, hasWarned: false };
}

function getAverageKmh({ position }: VehicleState, zone: Zone, elapsedMs: number): number {
  const travelledM = Math.max(0, position.offsetM - zone.startM);
  // Over less than a second, the quotient is mostly rounding error.
  return elapsedMs < SECOND_MS
    ? position.speedKmh
    : (travelledM / (elapsedMs / SECOND_MS)) * KMH_PER_MPS;
}

function measureZone(timer: ZoneTimer, zone: Zone, vehicle: VehicleState): ZoneResult {
  const { limitKmh } = zone.start;
  const remainingM = zone.endM - vehicle.position.offsetM;
  const entry = getEntry(timer, zone, vehicle);
  if (!entry) {
    return {
      timer: { previousTrip: vehicle.trip, entry },
      zone: { limitKmh, averageKmh: null, remainingM },
      isWarningDue: false,
    };
  }

  const elapsedMs = vehicle.timeMs - entry.timeMs;
  const averageKmh = getAverageKmh(vehicle, zone, elapsedMs);
  const isWarningDue =
    vehicle.signal === 'measured' &&
    !entry.hasWarned &&
    elapsedMs >= MIN_WARNING_ELAPSED_MS &&
    isAboveLimit(averageKmh, limitKmh);
  return {
    timer: {
      previousTrip: vehicle.trip,
      entry: { ...entry, hasWarned: entry.hasWarned || isWarningDue },
    },
    zone: { limitKmh, averageKmh, remainingM },
    isWarningDue,
  };
}

export function evaluateZone(timer: ZoneTimer, input: ZoneInput): ZoneResult {
  const { vehicle } = input;
  const zone = findCurrentZone(input);
  const result = zone
    ? measureZone(timer, zone, vehicle)
    : { timer: { previousTrip: vehicle.trip, entry: null }, zone: null, isWarningDue: false };
  return vehicle.signal === 'measured' ? result : { ...result, timer };
}
