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
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { TrafficEvent } from '../../../shared/api/types';
import { DAY_MS } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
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

/** A closure that starts within a day, or that the plans are unknown. Otherwise undefined. */
function usePlannedText({ events, hasFailed }: PlannedEvents): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatStartDay } = useEventTimeLabels();
  const nowMs = useServerNowMs();

  const closure = events
    .filter(isBlockingClosure)
    .find(event => Date.parse(event.startedAt) - nowMs <= DAY_MS);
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
  const nowMs = useServerNowMs();

  // Counted apart, so that "2 events" never stands for a closure that blocks the trip.
  const closures: TrafficEvent[] = activeEvents.filter(isBlockingClosure);
  const otherEvents = activeEvents.filter(event => !closures.includes(event));
  const parts = [
    formatEventCount(closures, t),
    formatEventCount(otherEvents, t),
    canReportNoEvents && activeEvents.length === 0 && t('commute.noEvents'),
    !canReportNoEvents && t('commute.eventsUnknown'),
    plannedText,
  ].filter(Boolean);

  if (canReportNoEvents && parts.length === 1) {
    const count = countCheckpointsOnTrip(checkpoints, trip, nowMs);
    parts.push(t('commute.checkpointCount', { count }));
  }
  return parts.join(' · ');
}
