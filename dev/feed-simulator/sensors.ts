import {
  getStartPoint,
  isSameCarriageway,
  type RoadPoint,
  type RoadRange,
} from '../../src/domain/road/roadPoint';
import type { EventType, RoadSegment } from '../../src/shared/api/types';
import { MINUTE_MS } from '../../src/shared/constants/units';
import type { FeedEvent, SensorReading } from './feedTypes';
import { getRangeAround } from './locations';

const MAX_SENSOR_SPACING_KM = 0.5;
const DRIFT_PERIOD_MS = 40 * MINUTE_MS;
const FREE_FLOW_DRIFT_RATIO = 0.05;
const CONGESTED_DRIFT_RATIO = 0.2;

/** The share of the free-flow speed that remains, and how far before the event that begins. */
const EFFECT_BY_TYPE: Record<EventType, { speedRatio: number; tailbackM: number }> = {
  accident: { speedRatio: 0.16, tailbackM: 2_200 },
  closure: { speedRatio: 0.1, tailbackM: 2_000 },
  queue: { speedRatio: 0.24, tailbackM: 800 },
  roadwork: { speedRatio: 0.45, tailbackM: 800 },
  weather: { speedRatio: 0.8, tailbackM: 0 },
  other: { speedRatio: 0.85, tailbackM: 500 },
};

export interface Slowdown extends RoadRange {
  /** The share of the free-flow speed that remains. */
  speedRatio: number;
}

interface TrafficConditions {
  segments: RoadSegment[];
  slowdowns: Slowdown[];
  freeFlowSpeedKmh: number;
  nowMs: number;
}

export function getEventSlowdowns(segments: RoadSegment[], events: FeedEvent[]): Slowdown[] {
  return events.map(event => {
    const { speedRatio, tailbackM } =
      EFFECT_BY_TYPE[event.scope === 'lane' ? 'roadwork' : event.type];
    const tailback = getRangeAround(segments, getStartPoint(event), {
      startM: -tailbackM,
      endM: 0,
    });
    return { ...tailback, endKm: event.endKm, speedRatio };
  });
}

/** Evenly spaced, and at least one in even the shortest segment. */
function getSensorPoints({ branch, direction, startKm, endKm }: RoadSegment): RoadPoint[] {
  const length = Math.ceil(Math.abs(endKm - startKm) / MAX_SENSOR_SPACING_KM);
  return Array.from({ length }, (_, index) => {
    const km = startKm + ((endKm - startKm) * (index + 0.5)) / length;
    return { branch, direction, km: Number(km.toFixed(3)) };
  });
}

function isInRange(point: RoadPoint, range: RoadRange): boolean {
  return (
    isSameCarriageway(point, range) &&
    point.km >= Math.min(range.startKm, range.endKm) &&
    point.km <= Math.max(range.startKm, range.endKm)
  );
}

function getSpeedRatio(point: RoadPoint, { slowdowns, nowMs }: TrafficConditions): number {
  const ratios = slowdowns
    .filter(slowdown => isInRange(point, slowdown))
    .map(slowdown => slowdown.speedRatio);

  // A wave that travels along the road, so that sections rise and fall at different times.
  const wave = Math.sin((2 * Math.PI * nowMs) / DRIFT_PERIOD_MS + point.km / 5);
  const driftRatio = ratios.length > 0 ? CONGESTED_DRIFT_RATIO : FREE_FLOW_DRIFT_RATIO;
  return Math.min(1, ...ratios) * (1 + driftRatio * wave);
}

export function getSensorReadings(conditions: TrafficConditions): SensorReading[] {
  const measuredAt = new Date(conditions.nowMs).toISOString();
  return conditions.segments.flatMap(getSensorPoints).map(point => ({
    ...point,
    speedKmh: Math.round(conditions.freeFlowSpeedKmh * getSpeedRatio(point, conditions)),
    measuredAt,
  }));
}
