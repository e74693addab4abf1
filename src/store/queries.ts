import { type FetchQueryOptions, QueryClient, queryOptions } from '@tanstack/react-query';

import type { RoadApi } from '../shared/api/roadApi';
import type { StaticData } from '../shared/api/types';
import { DAY_MS, MINUTE_MS } from '../shared/constants/units';

const CAMERAS_STALE_TIME_MS = MINUTE_MS;
/** A weekday's times, first loaded on the evening before, last until that day ends. */
const USUAL_TIMES_STALE_TIME_MS = 2 * DAY_MS;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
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

type Query<Data> = FetchQueryOptions<Data, Error, Data, string[]>;

/**
 * Fetches `query` whatever its age. `staleTime: 0` is not enough: once the phone's clock is set
 * back, cached data counts as fresh until the clock reaches its fetch time.
 */
function refetchQuery<Data>(queryClient: QueryClient, query: Query<Data>): Promise<Data> {
  void queryClient.invalidateQueries({ queryKey: query.queryKey, refetchType: 'none' });
  return queryClient.fetchQuery(query);
}

/** `refetchQuery` that never rejects. The query's state records a failure. */
export async function refreshQuery<Data>(
  queryClient: QueryClient,
  query: Query<Data>,
): Promise<void> {
  await Promise.allSettled([refetchQuery(queryClient, query)]);
}

// The return type is inferred, because `queryOptions` tags each key with its data type.
export function createQueries(api: RoadApi) {
  const feedStatus = queryOptions({ queryKey: ['feedStatus'], queryFn: api.getFeedVersion });

  async function fetchStaticData(client: QueryClient, cached?: StaticData): Promise<StaticData> {
    if (cached && (await refetchQuery(client, feedStatus)).version === cached.version) {
      return cached;
    }
    return api.getStaticData();
  }

  return {
    feedStatus,
    staticData: queryOptions({
      queryKey: ['staticData'],
      queryFn: ({ client, queryKey }) => fetchStaticData(client, client.getQueryData(queryKey)),
    }),
    events: queryOptions({ queryKey: ['events'], queryFn: api.getEvents }),
    travelTimes: queryOptions({ queryKey: ['travelTimes'], queryFn: api.getTravelTimes }),
    plannedEvents: queryOptions({
      queryKey: ['plannedEvents'],
      queryFn: async ({ client }) => {
        // Read before the request, so that a change during it leaves the stored version outdated.
        const version = client.getQueryData(feedStatus.queryKey)?.plannedVersion ?? '';
        return { version, events: await api.getPlannedEvents() };
      },
      enabled: false,
    }),
    /** One for each weekday, from Monday. */
    usualTravelTimes: WEEKDAYS.map(weekday =>
      queryOptions({
        queryKey: ['usualTravelTimes', String(weekday)],
        queryFn: () => api.getUsualTravelTimes(weekday),
        staleTime: USUAL_TIMES_STALE_TIME_MS,
        refetchInterval: ({ state }) => state.status === 'error' && MINUTE_MS,
        retryOnMount: true,
      }),
    ),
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
