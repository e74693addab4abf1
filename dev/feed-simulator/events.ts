/** Each value is a function of the time alone, so that a restarted simulator publishes the same. */
import dayjs from 'dayjs';

import type { RoadSegment } from '../../src/shared/api/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/constants/units';
import type { EventTemplate, FeedCheckpoint, FeedEvent } from './feedTypes';
import { getRangeAround, type RelativeLocation, resolveLocation } from './locations';

const MOBILE_CHECKPOINT_LOCATION: RelativeLocation = { directionIndex: 0, fraction: 0.72 };
const NIGHT_CLOSURE_LOCATION: RelativeLocation = { directionIndex: 0, fraction: 0.38 };
const NIGHT_CLOSURE_LENGTH_M = 2_000;
const NIGHT_CLOSURE_START_HOUR = 22;
const NIGHT_CLOSURE_DURATION_HOURS = 7;
/** From tomorrow, so that the demo road is always open. */
const NIGHT_CLOSURE_DAY_OFFSETS = [1, 2];

interface RecurringEvent extends EventTemplate, RelativeLocation {
  /** A new occurrence, with a new id, starts each period. */
  periodMs: number;
  /** Without it, an occurrence lasts until the next one starts. */
  durationMs?: number;
}

const RECURRING_EVENTS: RecurringEvent[] = [
  {
    type: 'accident',
    directionIndex: 0,
    fraction: 0.25,
    lengthM: 600,
    periodMs: 2 * HOUR_MS,
    description: 'Two vehicles involved, right lane closed. Recovery is on site.',
  },
  {
    type: 'queue',
    directionIndex: 1,
    fraction: 0.96,
    lengthM: 2_500,
    periodMs: 90 * MINUTE_MS,
    description: 'Heavy traffic towards the end of the expressway.',
  },
  {
    type: 'roadwork',
    directionIndex: 0,
    fraction: 0.57,
    lengthM: 2_500,
    periodMs: 14 * DAY_MS,
    description: 'Resurfacing, one lane open.',
  },
  {
    type: 'weather',
    subtype: 'fog',
    directionIndex: 0,
    fraction: 0.83,
    lengthM: 6_000,
    periodMs: 5 * HOUR_MS,
    description: 'Fog banks, visibility under 100 m.',
  },
  {
    type: 'other',
    subtype: 'stopped_vehicle',
    directionIndex: 1,
    fraction: 0.32,
    lengthM: 0,
    periodMs: 45 * MINUTE_MS,
    durationMs: 20 * MINUTE_MS,
    description: 'Broken-down lorry on the hard shoulder.',
  },
  {
    type: 'closure',
    scope: 'lane',
    directionIndex: 1,
    isOnBranch: true,
    fraction: 0.5,
    lengthM: 800,
    periodMs: 8 * HOUR_MS,
    description: 'Left lane closed for barrier repairs.',
  },
];

export function getRecurringEvents(segments: RoadSegment[], nowMs: number): FeedEvent[] {
  return RECURRING_EVENTS.flatMap(event => {
    const { type, subtype, scope, description, periodMs, durationMs = periodMs } = event;
    const occurrence = Math.floor(nowMs / periodMs);
    const startedAtMs = occurrence * periodMs;
    if (nowMs >= startedAtMs + durationMs) {
      return [];
    }
    return {
      id: `${type}-${occurrence}`,
      type,
      subtype,
      scope,
      description,
      ...getRangeAround(segments, resolveLocation(segments, event), { endM: event.lengthM }),
      startedAt: new Date(startedAtMs).toISOString(),
      endsAt: type === 'roadwork' ? new Date(startedAtMs + durationMs).toISOString() : null,
    };
  });
}

export function getPlannedEvents(segments: RoadSegment[], nowMs: number): FeedEvent[] {
  const start = resolveLocation(segments, NIGHT_CLOSURE_LOCATION);
  return NIGHT_CLOSURE_DAY_OFFSETS.map(dayOffset => {
    const startTime = dayjs(nowMs)
      .add(dayOffset, 'day')
      .hour(NIGHT_CLOSURE_START_HOUR)
      .startOf('hour');
    return {
      id: `night-closure-${startTime.format('YYYY-MM-DD')}`,
      type: 'closure',
      description: 'Closed overnight for work on the viaduct. Follow the diversion.',
      ...getRangeAround(segments, start, { endM: NIGHT_CLOSURE_LENGTH_M }),
      startedAt: startTime.toISOString(),
      endsAt: startTime.add(NIGHT_CLOSURE_DURATION_HOURS, 'hour').toISOString(),
    };
  });
}

/** Its window moves only once a day, because each change makes every phone fetch /static. */
export function getMobileCheckpoint(segments: RoadSegment[], nowMs: number): FeedCheckpoint {
  const today = dayjs(nowMs).startOf('day');
  return {
    id: 'mobile-patrol',
    kind: 'mobile',
    limitKmh: 70,
    ...resolveLocation(segments, MOBILE_CHECKPOINT_LOCATION),
    activeFrom: today.toISOString(),
    activeTo: today.add(1, 'day').add(1, 'hour').toISOString(),
  };
}
