import dayjs from 'dayjs';

import { getDirections, getKmSign, type RoadPoint } from '../../src/domain/roadOrder';
import type { EventType, RoadSegment, TrafficEvent } from '../../src/shared/api/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/constants/units';
import type { FeedCheckpoint } from './feedTypes';

const MANUAL_ACCIDENT_DURATION_MS = 10 * MINUTE_MS;
const MANUAL_ACCIDENT_LENGTH_KM = 0.3;
const MOBILE_CHECKPOINT_SITE: Site = { carriagewayIndex: 0, roadFraction: 0.72 };

/** A place on any road. Carriageway 0 is the one on which km increases. */
interface Site {
  carriagewayIndex: 0 | 1;
  /** 0 at the road's lowest km, and 1 at its highest. */
  roadFraction: number;
}

interface RecurringEvent extends Site {
  type: EventType;
  lengthKm: number;
  /** A new occurrence, with a new id, starts each period. */
  periodMs: number;
  /** Without it, an occurrence lasts until the next one starts. */
  durationMs?: number;
  description: string;
}

const RECURRING_EVENTS: RecurringEvent[] = [
  {
    type: 'accident',
    carriagewayIndex: 0,
    roadFraction: 0.25,
    lengthKm: 0.6,
    periodMs: 2 * HOUR_MS,
    description: 'Two vehicles involved, right lane closed. Recovery is on site.',
  },
  {
    type: 'queue',
    carriagewayIndex: 1,
    roadFraction: 0.04,
    lengthKm: 2.5,
    periodMs: 90 * MINUTE_MS,
    description: 'Heavy traffic towards the end of the expressway.',
  },
  {
    type: 'roadwork',
    carriagewayIndex: 0,
    roadFraction: 0.57,
    lengthKm: 2.5,
    periodMs: 14 * DAY_MS,
    description: 'Resurfacing, one lane open.',
  },
  {
    type: 'weather',
    carriagewayIndex: 0,
    roadFraction: 0.83,
    lengthKm: 6,
    periodMs: 5 * HOUR_MS,
    description: 'Fog banks, visibility under 100 m.',
  },
  {
    type: 'other',
    carriagewayIndex: 1,
    roadFraction: 0.68,
    lengthKm: 0,
    periodMs: 45 * MINUTE_MS,
    durationMs: 20 * MINUTE_MS,
    description: 'Broken-down lorry on the hard shoulder.',
  },
];

function getKmRange(segments: RoadSegment[]): { minKm: number; maxKm: number } {
  const kms = segments.flatMap(segment => [segment.startKm, segment.endKm]);
  return { minKm: Math.min(...kms), maxKm: Math.max(...kms) };
}

function locateSite(segments: RoadSegment[], { carriagewayIndex, roadFraction }: Site): RoadPoint {
  const { minKm, maxKm } = getKmRange(segments);
  const km = Number((minKm + (maxKm - minKm) * roadFraction).toFixed(1));
  return { direction: getDirections(segments)[carriagewayIndex], km };
}

/** The stretch of `lengthKm` from `start` in the driving direction, cut off at the road's ends. */
function getStretch(
  segments: RoadSegment[],
  start: RoadPoint,
  lengthKm: number,
): Pick<TrafficEvent, 'direction' | 'startKm' | 'endKm'> {
  const { minKm, maxKm } = getKmRange(segments);
  const clampKm = (km: number): number => Math.min(Math.max(km, minKm), maxKm);
  const endKm = start.km + lengthKm * getKmSign(segments, start.direction);
  return { direction: start.direction, startKm: clampKm(start.km), endKm: clampKm(endKm) };
}

/** A function of the time alone, so that a restarted simulator publishes the same events. */
export function getRecurringEvents(segments: RoadSegment[], nowMs: number): TrafficEvent[] {
  return RECURRING_EVENTS.flatMap(event => {
    const { type, description, periodMs, durationMs = periodMs } = event;
    const occurrence = Math.floor(nowMs / periodMs);
    const startedAtMs = occurrence * periodMs;
    if (nowMs >= startedAtMs + durationMs) {
      return [];
    }
    return {
      id: `${type}-${occurrence}`,
      type,
      subtype: null,
      scope: 'carriageway',
      isHazard: type === 'accident' || type === 'queue',
      description,
      branch: null,
      ...getStretch(segments, locateSite(segments, event), event.lengthKm),
      startedAt: new Date(startedAtMs).toISOString(),
      endsAt: type === 'roadwork' ? new Date(startedAtMs + durationMs).toISOString() : null,
      status: 'active',
    };
  });
}

/** An accident that the preview's simulator panel asked for. */
export function createManualAccident(
  segments: RoadSegment[],
  point: RoadPoint,
  nowMs: number,
): TrafficEvent {
  return {
    id: `manual-accident-${nowMs}`,
    type: 'accident',
    subtype: null,
    scope: 'carriageway',
    isHazard: true,
    description: 'Collision, left lane blocked.',
    branch: null,
    ...getStretch(segments, point, MANUAL_ACCIDENT_LENGTH_KM),
    startedAt: new Date(nowMs).toISOString(),
    endsAt: new Date(nowMs + MANUAL_ACCIDENT_DURATION_MS).toISOString(),
    status: 'active',
  };
}

/** Its window moves only once a day, because each change makes every phone fetch /static. */
export function getMobileCheckpoint(segments: RoadSegment[], nowMs: number): FeedCheckpoint {
  const today = dayjs(nowMs).startOf('day');
  return {
    id: 'mobile-patrol',
    kind: 'mobile',
    limitKmh: 70,
    ...locateSite(segments, MOBILE_CHECKPOINT_SITE),
    activeFrom: today.toISOString(),
    activeTo: today.add(1, 'day').add(1, 'hour').toISOString(),
  };
}
