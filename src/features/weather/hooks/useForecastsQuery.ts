import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppStore, useSession } from '../../../hooks/useAppStore';
import type { Forecast } from '../../../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../../../shared/constants/units';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** The server sends no past day, so one in `forecasts` shows that the last day is missing. */
function hasPastDay(forecasts: Forecast[] | undefined, today: string | undefined): boolean {
  return today !== undefined && (forecasts ?? []).some(({ date }) => date < today);
}

/** Refreshes at the road's midnight and after a failure. `today` is the road's current date. */
export function useForecastsQuery(today: string | undefined): UseQueryResult<Forecast[]> {
  const isForeground = useSession(session => session.isForeground);
  const query = useQuery({
    ...useAppStore().queries.forecasts,
    enabled: isForeground,
    refetchInterval: ({ state }) =>
      state.status === 'error' || hasPastDay(state.data, today)
        ? RETRY_INTERVAL_MS
        : REFRESH_INTERVAL_MS,
  });

  const { data, refetch } = query;
  const isFetchDue = isForeground && hasPastDay(data, today);
  useEffect(() => {
    if (isFetchDue) {
      void refetch({ cancelRefetch: false });
    }
  }, [isFetchDue, refetch]);

  return query;
}
