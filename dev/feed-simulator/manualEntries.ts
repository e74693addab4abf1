/** Converts the entries of the preview's panel to feed records. */
import { getRoadNetwork } from '../../src/domain/road/network';
import { findSegmentAt } from '../../src/domain/road/offsets';
import { getEndPoint, type RoadPoint } from '../../src/domain/road/roadPoint';
import type { RoadSegment } from '../../src/shared/api/types';
import { MINUTE_MS } from '../../src/shared/constants/units';
import type { EventTemplate, FeedCheckpoint, FeedEvent } from './feedTypes';
import { getRangeAround } from './locations';
import type { ManualKind } from './manualKinds';
import type { Slowdown } from './sensors';

export const MANUAL_ENTRY_DURATION_MS = 10 * MINUTE_MS;
const CHECKPOINT_LIMIT_KMH = 60;
const QUEUE_LENGTH_M = 2_000;
const QUEUE_GROWTH_M_PER_MINUTE = 500;
const QUEUE_SPEED_RATIO = 0.1;

export interface ManualEntry {
  kind: ManualKind;
  point: RoadPoint;
  createdAtMs: number;
}

type EventKind = Exclude<ManualKind, 'sensor_queue' | 'checkpoint'>;

const TEMPLATE_BY_KIND: Record<EventKind, EventTemplate> = {
  accident: { type: 'accident', lengthM: 300, description: 'Collision, left lane blocked.' },
  closure: { type: 'closure', lengthM: 1_000, description: 'Closed after a lorry fire.' },
  lane_closure: { type: 'closure', scope: 'lane', lengthM: 800, description: 'Right lane closed.' },
  exit_closure: { type: 'closure', scope: 'exit', lengthM: 0, description: 'Exit ramp closed.' },
  stopped_vehicle: { type: 'other', subtype: 'stopped_vehicle', lengthM: 0 },
  wrong_way_driver: { type: 'other', subtype: 'wrong_way_driver', lengthM: 2_000 },
  obstacle: { type: 'other', subtype: 'obstacle', lengthM: 0 },
  person_or_animal: { type: 'other', subtype: 'person_or_animal', lengthM: 0 },
  ice: { type: 'weather', subtype: 'ice', lengthM: 1_000 },
  fog: { type: 'weather', subtype: 'fog', lengthM: 3_000 },
  flooding: { type: 'weather', subtype: 'flooding', lengthM: 300 },
};

function getEndTime({ createdAtMs }: ManualEntry): string {
  return new Date(createdAtMs + MANUAL_ENTRY_DURATION_MS).toISOString();
}

function getNextJunction(segments: RoadSegment[], point: RoadPoint): RoadPoint {
  const segment = findSegmentAt(getRoadNetwork(segments), point);
  return segment ? getEndPoint(segment) : point;
}

export function createManualEvent(
  segments: RoadSegment[],
  entry: ManualEntry & { kind: EventKind },
): FeedEvent {
  const { lengthM, ...values } = TEMPLATE_BY_KIND[entry.kind];
  const start = values.scope === 'exit' ? getNextJunction(segments, entry.point) : entry.point;
  return {
    id: `manual-${entry.kind}-${entry.createdAtMs}`,
    ...values,
    ...getRangeAround(segments, start, { endM: lengthM }),
    startedAt: new Date(entry.createdAtMs).toISOString(),
    endsAt: getEndTime(entry),
  };
}

export function getManualEvents(segments: RoadSegment[], entries: ManualEntry[]): FeedEvent[] {
  return entries.flatMap(({ kind, ...entry }) =>
    kind === 'sensor_queue' || kind === 'checkpoint'
      ? []
      : createManualEvent(segments, { ...entry, kind }),
  );
}

export function getManualCheckpoints(entries: ManualEntry[]): FeedCheckpoint[] {
  return entries
    .filter(({ kind }) => kind === 'checkpoint')
    .map(entry => ({
      id: `manual-checkpoint-${entry.createdAtMs}`,
      kind: 'mobile',
      limitKmh: CHECKPOINT_LIMIT_KMH,
      ...entry.point,
      activeTo: getEndTime(entry),
    }));
}

/** A sensor queue has no event in the feed. Its tail starts at the point and moves upstream. */
export function getManualSlowdowns(
  segments: RoadSegment[],
  entries: ManualEntry[],
  nowMs: number,
): Slowdown[] {
  return entries
    .filter(({ kind }) => kind === 'sensor_queue')
    .map(({ point, createdAtMs }) => {
      const growthM = (QUEUE_GROWTH_M_PER_MINUTE * (nowMs - createdAtMs)) / MINUTE_MS;
      const range = getRangeAround(segments, point, { startM: -growthM, endM: QUEUE_LENGTH_M });
      return { ...range, speedRatio: QUEUE_SPEED_RATIO };
    });
}
