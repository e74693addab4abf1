import { useTranslation } from 'react-i18next';

import { isCheckpointActive } from '../../../domain/checkpoints';
import { type CommuteTrip, getEventsOnTrip, getPointsOnTrip } from '../../../domain/commute';
import { countMostSeriousKind } from '../../../domain/eventCounts';
import { useFreshness } from '../../../hooks/useFreshness';
import { useActiveEvents, useStaticDataQuery } from '../../../hooks/useRoadData';
import { useServerNowMs } from '../../../hooks/useServerNowMs';

/** Empty without events. Events of several kinds are counted together. */
function useEventCountText(trip: CommuteTrip): string | undefined {
  const { t } = useTranslation();
  const events = getEventsOnTrip(useActiveEvents(), trip);
  const mostSerious = countMostSeriousKind(events);
  if (!mostSerious) {
    return undefined;
  }
  const count = events.length;
  return mostSerious.count === count
    ? t(`common.eventCount.${mostSerious.kind}`, { count })
    : t('commute.eventCount', { count });
}

/** "1 accident" and "2 checkpoints". */
export function useCommuteDetails(trip: CommuteTrip): string[] {
  const { t } = useTranslation();
  const { canReportNoEvents } = useFreshness();
  const eventCountText = useEventCountText(trip);
  const nowMs = useServerNowMs();
  const checkpoints = useStaticDataQuery().data?.checkpoints ?? [];
  const count = getPointsOnTrip(checkpoints, trip).filter(checkpoint =>
    isCheckpointActive(checkpoint, nowMs),
  ).length;

  if (!canReportNoEvents) {
    return [eventCountText, t('commute.eventsUnknown')].filter(text => text !== undefined);
  }
  return [eventCountText ?? t('commute.noEvents'), t('commute.checkpointCount', { count })];
}
