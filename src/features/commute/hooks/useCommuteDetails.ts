import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  type CommuteTrip,
  countCheckpointsOnTrip,
  isBlockingClosure,
} from '../../../domain/commute';
import { countMostSeriousKind } from '../../../domain/eventCounts';
import { useFreshness } from '../../../hooks/useFreshness';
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

/** "1 accident · 2 checkpoints". A closure within a day, or old data, replaces the checkpoints. */
export function useCommuteDetails(trip: CommuteTrip): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatStartDay } = useEventTimeLabels();
  const { canReportNoEvents } = useFreshness();
  const { activeEvents, planned } = useTripEvents(trip);
  const checkpoints = useStaticDataQuery().data?.checkpoints ?? [];
  const nowMs = useServerNowMs();

  const closure = planned.events
    .filter(isBlockingClosure)
    .find(event => Date.parse(event.startedAt) - nowMs <= DAY_MS);
  const closureText =
    closure &&
    t(`commute.plannedClosure.${closure.scope}`, {
      day: formatStartDay(closure),
      time: formatTime(closure.startedAt),
    });
  const eventCountText = formatEventCount(activeEvents, t);

  if (!canReportNoEvents) {
    return [eventCountText, t('commute.eventsUnknown'), closureText].filter(Boolean).join(' · ');
  }
  const count = countCheckpointsOnTrip(checkpoints, trip, nowMs);
  return [
    eventCountText ?? t('commute.noEvents'),
    closureText ?? t('commute.checkpointCount', { count }),
  ].join(' · ');
}
