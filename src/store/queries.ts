import { type FetchQueryOptions, QueryClient, queryOptions } from '@tanstack/react-query';

import type { RoadApi } from '../shared/api/roadApi';
import type { StaticData, TrafficEvent } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import { EVENTS_QUERY_KEY, mergePushedEvents } from './pushedEvents';

const CAMERAS_STALE_TIME_MS = MINUTE_MS;
const FORECASTS_STALE_TIME_MS = 30 * MINUTE_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The runtime decides when to poll. Cached data never expires, because it is the offline copy.
      queries: {
        gcTime: Infinity,
        staleTime: Infinity,
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: false,
        retryOnMount: false,
      },
    },
  });
}

/**
 * Fetches `query` whatever its age, and never rejects. `staleTime: 0` is not enough: once the
 * phone's clock is set back, cached data counts as fresh until the clock reaches its fetch time.
 */
export function refreshQuery<Data>(
  queryClient: QueryClient,
  query: FetchQueryOptions<Data, Error, Data, string[]>,
): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: query.queryKey, refetchType: 'none' });
  return queryClient.prefetchQuery(query);
}

async function fetchStaticData(api: RoadApi, cached: StaticData | undefined): Promise<StaticData> {
  if (cached && (await api.getFeedVersion()).version === cached.version) {
    return cached;
  }
  return api.getStaticData();
}

async function fetchEvents(api: RoadApi, queryClient: QueryClient): Promise<TrafficEvent[]> {
  const requestedAtMs = Date.now();
  return mergePushedEvents(queryClient, await api.getEvents(), requestedAtMs);
}

// The return type is inferred, because `queryOptions` tags each key with its data type.
export function createQueries(api: RoadApi) {
  return {
    staticData: queryOptions({
      queryKey: ['staticData'],
      queryFn: ({ client, queryKey }) => fetchStaticData(api, client.getQueryData(queryKey)),
    }),
    events: queryOptions({
      queryKey: EVENTS_QUERY_KEY,
      queryFn: ({ client }) => fetchEvents(api, client),
    }),
    travelTimes: queryOptions({ queryKey: ['travelTimes'], queryFn: api.getTravelTimes }),
    forecasts: queryOptions({
      queryKey: ['forecasts'],
      queryFn: api.getForecasts,
      staleTime: FORECASTS_STALE_TIME_MS,
      retryOnMount: true,
    }),
    cameras: queryOptions({
      queryKey: ['cameras'],
      queryFn: api.getCameras,
      staleTime: CAMERAS_STALE_TIME_MS,
      retryOnMount: true,
    }),
  };
}

export type Queries = ReturnType<typeof createQueries>;
