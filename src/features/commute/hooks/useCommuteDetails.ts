import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  type CommuteTrip,
  countCheckpointsOnTrip,
  isBlockingClosure,
} from '../../../domain/commute';
import { countMostSeriousKind } from '../../../domain/eventCounts';
import { useFreshness } from '../../../hooks/useFreshness';
import type { PlannedEvents } from '../../../hooks/usePlannedEvents';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { usePossibleServerTimesMs, useServerNowMs } from '../../../hooks/useServerNowMs';
import type { TrafficEvent } from '../../../shared/api/types';
import { DAY_MS } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { getEventKind } from '../../../shared/utils/eventKind';
import { useEventTimeLabels } from '../../events/hooks/useEventTimeLabels';
import { useTripEvents } from './useTripEvents';

/** Undefined without events. Events of several kinds are counted together. */
function formatEventCount(events: TrafficEvent[], t: TFunction): string | undefined {
  const mostSerious = countMostSeriousKind(events);
  if (!mostSerious) {
    return undefined;
  }
  const count = events.length;
  return mostSerious.count === count
    ? t(`common.eventCount.${mostSerious.kind}`, { count })
    : t('commute.eventCount', { count });
}

/** One count for each kind, so that "2 events" never stands for a closure that blocks the trip. */
function formatClosureCounts(closures: TrafficEvent[], t: TFunction): string[] {
  const kinds = closures.map(closure => getEventKind({ ...closure, subtype: null }));
  return [...new Set(kinds)].map(kind =>
    t(`common.eventCount.${kind}`, { count: kinds.filter(other => other === kind).length }),
  );
}

function hasStarted({ startedAt }: TrafficEvent, nowMs: number): boolean {
  return Date.parse(startedAt) <= nowMs;
}

/** A closure that starts within a day, or that the plans are unknown. Otherwise undefined. */
function usePlannedText({ events, hasFailed }: PlannedEvents): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatStartDay } = useEventTimeLabels();
  const nowMs = useServerNowMs();

  const closure = events
    .filter(isBlockingClosure)
    .find(event => !hasStarted(event, nowMs) && hasStarted(event, nowMs + DAY_MS));
  if (closure) {
    return t(`commute.plannedClosure.${closure.scope}`, {
      day: formatStartDay(closure),
      time: formatTime(closure.startedAt),
    });
  }
  return hasFailed ? t('commute.plannedUnknown') : undefined;
}

/** "1 accident · 2 checkpoints". The checkpoints are omitted when there is more to report. */
export function useCommuteDetails(trip: CommuteTrip): string {
  const { t } = useTranslation();
  const { canReportNoEvents } = useFreshness();
  const { activeEvents, planned } = useTripEvents(trip);
  const plannedText = usePlannedText(planned);
  const checkpoints = useStaticDataQuery().data?.checkpoints ?? [];
  const serverTimesMs = usePossibleServerTimesMs();
  const nowMs = useServerNowMs();

  // Offline, a planned event that has started is never among `activeEvents`.
  const events = [...activeEvents, ...planned.events.filter(event => hasStarted(event, nowMs))];
  const otherEvents = events.filter(event => !isBlockingClosure(event));
  const parts = [
    ...formatClosureCounts(events.filter(isBlockingClosure), t),
    formatEventCount(otherEvents, t),
    canReportNoEvents && events.length === 0 && t('commute.noEvents'),
    !canReportNoEvents && t('commute.eventsUnknown'),
    plannedText,
  ].filter(Boolean);

  if (canReportNoEvents && parts.length === 1) {
    const count = countCheckpointsOnTrip(checkpoints, trip, serverTimesMs);
    parts.push(t('commute.checkpointCount', { count }));
  }
  return parts.join(' · ');
}
