import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { compareByStartTime, hasEnded } from '../domain/events';
import type { TrafficEvent } from '../shared/api/types';
import { HOUR_MS } from '../shared/constants/units';
import { isWithinAge } from '../shared/utils/isWithinAge';
import { useAppStore, useSession } from './useAppStore';
import { useActiveEvents } from './useRoadData';
import { usePossibleServerTimesMs } from './useServerNowMs';

/** The server caches the list and its version separately, so a stored pair can be mismatched. */
const MAX_LIST_AGE_MS = 12 * HOUR_MS;

export interface PlannedEvents {
  /** By start time. One whose start has passed stays here until it is among the active events. */
  events: TrafficEvent[];
  /** True when the list is the one that the latest poll announced. */
  isCurrent: boolean;
  /** True when a failed fetch has left the list missing or out of date. */
  hasFailed: boolean;
  retry: () => void;
}

/** With `shouldFetch`, the list is fetched whenever a poll announces another version of it. */
export function usePlannedEvents({ shouldFetch }: { shouldFetch: boolean }): PlannedEvents {
  const { queries } = useAppStore();
  const isForeground = useSession(session => session.isForeground);
  const { data: feedStatus, dataUpdatedAt: polledAtMs } = useQuery(queries.feedStatus);
  const { data, dataUpdatedAt, isError, refetch } = useQuery(queries.plannedEvents);
  const activeEvents = useActiveEvents();
  const earliestNowMs = Math.min(...usePossibleServerTimesMs());

  const isCurrent =
    data !== undefined &&
    data.version === feedStatus?.plannedVersion &&
    isWithinAge(dataUpdatedAt, polledAtMs, MAX_LIST_AGE_MS);
  const isFetchDue = shouldFetch && isForeground && feedStatus !== undefined && !isCurrent;

  // `polledAtMs` repeats a failed fetch after each poll.
  useEffect(() => {
    if (isFetchDue) {
      void refetch({ cancelRefetch: false });
    }
  }, [isFetchDue, polledAtMs, refetch]);

  const events = useMemo(() => {
    const activeIds = new Set(activeEvents.map(({ id }) => id));
    return (data?.events ?? [])
      .filter(event => !activeIds.has(event.id) && !hasEnded(event, earliestNowMs))
      .sort(compareByStartTime);
  }, [data, activeEvents, earliestNowMs]);

  return { events, isCurrent, hasFailed: isError && !isCurrent, retry: () => void refetch() };
}
