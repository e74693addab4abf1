import type { Checkpoint, Direction, RoadSegment } from '../../shared/api/types';
import { KMH_PER_MPS, SECOND_MS } from '../../shared/constants/units';
import { findPartitionPoint } from '../../shared/utils/findPartitionPoint';
import { isCheckpointActive } from '../checkpoints';
import { getDistanceAheadM, getPointsInDrivingOrder } from '../roadOrder';
import { hasPassed, type Progress } from '../tracking/progress';
import type { Trip } from '../tracking/trip';

export interface AverageSpeedZone {
  limitKmh: number;
  /** Null for a driver who joined inside the zone. */
  averageKmh: number | null;
  remainingM: number;
}

interface ZoneBounds {
  start: Checkpoint;
  end: Checkpoint;
}

/** Each direction's zones, in driving order. */
export type ZoneIndex = Record<Direction, ZoneBounds[]>;

/** What is needed to time a zone. It holds measurements only, never an estimate. */
export interface ZoneTimer {
  previousTrip: Trip | null;
  entry: { startId: string; timeMs: number } | null;
}

export const IDLE_ZONE_TIMER: ZoneTimer = { previousTrip: null, entry: null };

interface ZoneInput {
  progress: Progress;
  zones: ZoneIndex;
  nowMs: number;
}

function getZonesInDirection(
  checkpoints: Checkpoint[],
  segments: RoadSegment[],
  direction: Direction,
): ZoneBounds[] {
  // The sort is stable, so where two zones meet, the first one's end precedes the second's start.
  const ends = checkpoints.filter(({ kind }) => kind === 'average_end');
  const starts = checkpoints.filter(({ kind }) => kind === 'average_start');
  const bounds = getPointsInDrivingOrder([...ends, ...starts], segments, direction);
  return bounds.flatMap((start, index) => {
    const end = bounds[index + 1];
    return start.kind === 'average_start' && end?.kind === 'average_end' ? [{ start, end }] : [];
  });
}

/** Pairs each `average_start` with the `average_end` that follows it. */
export function createZoneIndex(checkpoints: Checkpoint[], segments: RoadSegment[]): ZoneIndex {
  return {
    E: getZonesInDirection(checkpoints, segments, 'E'),
    W: getZonesInDirection(checkpoints, segments, 'W'),
  };
}

function hasReached(progress: Progress, km: number): boolean {
  return getDistanceAheadM(progress.position, km) <= 0 || hasPassed(progress, km);
}

function findCurrentZone({ progress, zones, nowMs }: ZoneInput): ZoneBounds | undefined {
  const ownZones = zones[progress.position.direction];
  const zone = ownZones[findPartitionPoint(ownZones, ({ end }) => hasReached(progress, end.km))];
  const isInside =
    zone && hasReached(progress, zone.start.km) && isCheckpointActive(zone.start, nowMs);
  return isInside ? zone : undefined;
}

/** Interpolates between the last fix before `start` and the position after it. */
function getEntryTimeMs(
  { previousTrip, entry }: ZoneTimer,
  start: Checkpoint,
  progress: Progress,
): number | null {
  if (entry?.startId === start.id) {
    return entry.timeMs;
  }
  if (previousTrip?.position.direction !== start.direction) {
    return null;
  }
  const beforeStartM = getDistanceAheadM(previousTrip.position, start.km);
  const stepM = getDistanceAheadM(previousTrip.position, progress.position.km);
  if (beforeStartM <= 0 || stepM < beforeStartM) {
    return null;
  }
  const { timeMs } = previousTrip.sample;
  return timeMs + (progress.timeMs - timeMs) * (beforeStartM / stepM);
}

function getAverageKmh(
  { position, timeMs }: Progress,
  start: Checkpoint,
  entryTimeMs: number,
): number {
  const travelledM = Math.max(0, -getDistanceAheadM(position, start.km));
  const elapsedSeconds = (timeMs - entryTimeMs) / SECOND_MS;
  // Over less than a second, the quotient is mostly rounding error.
  return elapsedSeconds < 1 ? position.speedKmh : (travelledM / elapsedSeconds) * KMH_PER_MPS;
}

export function evaluateZone(
  timer: ZoneTimer,
  input: ZoneInput,
): { timer: ZoneTimer; zone: AverageSpeedZone | null } {
  const { progress } = input;
  const bounds = findCurrentZone(input);
  let entry: ZoneTimer['entry'] = null;
  let zone: AverageSpeedZone | null = null;
  if (bounds) {
    const { start, end } = bounds;
    const timeMs = getEntryTimeMs(timer, start, progress);
    entry = timeMs === null ? null : { startId: start.id, timeMs };
    zone = {
      limitKmh: start.limitKmh,
      averageKmh: entry && getAverageKmh(progress, start, entry.timeMs),
      remainingM: getDistanceAheadM(progress.position, end.km),
    };
  }
  const isMeasured = progress.signal === 'measured';
  return { timer: isMeasured ? { previousTrip: progress.trip, entry } : timer, zone };
}
