import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_LIVE_AGE_MS } from '../domain/freshness';
import { getFailureKind } from '../shared/api/apiError';
import type { QueryStatus } from '../shared/types/queryStatus';
import { isWithinAge } from '../shared/utils/isWithinAge';
import { useSession } from './useAppStore';
import { useReplyClockNowMs } from './useServerNowMs';

function getPhase(queries: UseQueryResult[]): QueryStatus['phase'] {
  const emptyQueries = queries.filter(query => query.data === undefined);
  if (emptyQueries.length === 0) {
    return 'ready';
  }
  return emptyQueries.some(query => query.isError) ? 'failed' : 'loading';
}

/** Combines the queries behind one screen into its loading, failure and offline state. */
export function useQueryStatus(
  queries: UseQueryResult[],
  maxLiveAgeMs: number = MAX_LIVE_AGE_MS,
): QueryStatus {
  const isConnected = useSession(session => session.isConnected);
  const nowMs = useReplyClockNowMs();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  const phase = getPhase(queries);
  const updatedAtMs = Math.min(...queries.map(query => query.dataUpdatedAt));
  const error = queries.find(query => query.isError)?.error;
  const isRecent = isWithinAge(updatedAtMs, nowMs, maxLiveAgeMs);
  return {
    phase,
    isLive: phase === 'ready' && isConnected && !error && isRecent,
    updatedAtMs,
    failureKind: getFailureKind(error, isConnected),
    isRefreshing,
    refresh: () => void refreshQueries(),
  };
}
