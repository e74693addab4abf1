import { getKmSign, type RoadPoint } from '../../src/domain/roadOrder';
import type { EventType, RoadSegment, TrafficEvent } from '../../src/shared/api/types';
import { MINUTE_MS } from '../../src/shared/constants/units';
import type { SensorReading } from './feedTypes';

const MAX_SENSOR_SPACING_KM = 0.5;
const DRIFT_PERIOD_MS = 40 * MINUTE_MS;
const FREE_FLOW_DRIFT_RATIO = 0.05;
const CONGESTED_DRIFT_RATIO = 0.2;

/** The share of the free-flow speed that remains, and how far before the event that begins. */
const SLOWDOWNS: Record<EventType, { speedRatio: number; tailbackKm: number }> = {
  accident: { speedRatio: 0.16, tailbackKm: 2.2 },
  closure: { speedRatio: 0.1, tailbackKm: 2 },
  queue: { speedRatio: 0.24, tailbackKm: 0.8 },
  roadwork: { speedRatio: 0.45, tailbackKm: 0.8 },
  weather: { speedRatio: 0.8, tailbackKm: 0 },
  other: { speedRatio: 0.85, tailbackKm: 0.5 },
};

interface TrafficConditions {
  segments: RoadSegment[];
  events: TrafficEvent[];
  freeFlowSpeedKmh: number;
  nowMs: number;
}

/** Evenly spaced, and at least one in even the shortest segment. */
function getSensorSites({ direction, startKm, endKm }: RoadSegment): RoadPoint[] {
  const length = Math.ceil(Math.abs(endKm - startKm) / MAX_SENSOR_SPACING_KM);
  return Array.from({ length }, (_, index) => {
    const km = startKm + ((endKm - startKm) * (index + 0.5)) / length;
    return { direction, km: Number(km.toFixed(3)) };
  });
}

function getSpeedRatio(site: RoadPoint, { segments, events, nowMs }: TrafficConditions): number {
  const kmSign = getKmSign(segments, site.direction);
  const eventRatios = events
    .filter(event => event.direction === site.direction)
    .filter(event => (event.startKm - site.km) * kmSign <= SLOWDOWNS[event.type].tailbackKm)
    .filter(event => (event.endKm - site.km) * kmSign >= 0)
    .map(event => SLOWDOWNS[event.type].speedRatio);

  // A wave that travels along the road, so that sections rise and fall at different times.
  const wave = Math.sin((2 * Math.PI * nowMs) / DRIFT_PERIOD_MS + site.km / 5);
  const driftRatio = eventRatios.length > 0 ? CONGESTED_DRIFT_RATIO : FREE_FLOW_DRIFT_RATIO;
  return Math.min(1, ...eventRatios) * (1 + driftRatio * wave);
}

export function getSensorReadings(conditions: TrafficConditions): SensorReading[] {
  const measuredAt = new Date(conditions.nowMs).toISOString();
  return conditions.segments.flatMap(getSensorSites).map(site => ({
    ...site,
    speedKmh: Math.round(conditions.freeFlowSpeedKmh * getSpeedRatio(site, conditions)),
    measuredAt,
  }));
}
