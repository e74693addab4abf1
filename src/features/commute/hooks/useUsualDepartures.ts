import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CommuteTrip } from '../../../domain/commute';
import {
  type Departure,
  getDepartureTimesMs,
  getUsualDeparture,
} from '../../../domain/usualDepartures';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { UsualTravelTimes } from '../../../shared/api/types';
import { METRES_PER_KM, MINUTE_MS } from '../../../shared/constants/units';
import type { QueryStatus } from '../../../shared/types/queryStatus';
import { getZonedTime } from '../../../shared/utils/zonedTime';

/** The next day's times are loaded when the last departure, at this pace, would reach into it. */
const SLOWEST_PACE_MS_PER_KM = 2 * MINUTE_MS;

interface UsualDepartures {
  /** Rounded down to a minute. It is the time of one of `departures`. */
  nowMs: number;
  departures: Departure[];
  /** `ready` once today's times have loaded. */
  phase: QueryStatus['phase'];
  /** False while the times of a day that a departure reaches have not loaded. */
  hasAllDays: boolean;
  retry: () => void;
}

/** Outside the hook, so that the library keeps the result's identity between renders. */
function combineResults(results: UseQueryResult<UsualTravelTimes>[]): {
  days: UsualTravelTimes[];
  isError: boolean;
} {
  return {
    days: results.flatMap(({ data }) => data ?? []),
    isError: results.some(({ isError }) => isError),
  };
}

export function useUsualDepartures(
  { spans, startM, endM }: CommuteTrip,
  timeZone: string,
): UsualDepartures {
  const { queries, queryClient } = useAppStore();
  const nowMs = Math.floor(useServerNowMs() / MINUTE_MS) * MINUTE_MS;
  const timesMs = useMemo(() => getDepartureTimesMs(nowMs, timeZone), [nowMs, timeZone]);
  const maxDurationMs = ((endM - startM) / METRES_PER_KM) * SLOWEST_PACE_MS_PER_KM;
  const today = getZonedTime(nowMs, timeZone).weekday;
  const lastDay = getZonedTime(Math.max(...timesMs) + maxDurationMs, timeZone).weekday;

  const dayQueries = queries.usualTravelTimes.filter((_query, index) =>
    [today, lastDay].includes(index + 1),
  );
  const { days, isError } = useQueries({
    queries: dayQueries,
    combine: combineResults,
  });
  const departures = useMemo(
    () => timesMs.map(timeMs => getUsualDeparture(spans, days, timeMs, timeZone)),
    [timesMs, spans, days, timeZone],
  );

  const emptyPhase = isError ? 'failed' : 'loading';
  return {
    nowMs,
    departures,
    phase: days.some(({ weekday }) => weekday === today) ? 'ready' : emptyPhase,
    hasAllDays: days.length === dayQueries.length,
    retry: () => dayQueries.forEach(query => void queryClient.prefetchQuery(query)),
  };
}
