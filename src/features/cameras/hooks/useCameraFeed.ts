import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppStore, useSession } from '../../../hooks/useAppStore';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import type { Camera, StaticData } from '../../../shared/api/types';
import { SECOND_MS } from '../../../shared/constants/units';
import type { QueryStatus } from '../../../shared/types/queryStatus';

const REFRESH_INTERVAL_MS = 60 * SECOND_MS;

export interface CameraFeed {
  cameras: Camera[];
  staticData: StaticData;
  /** The time of the latest successful refresh, which is when failed images are retried. */
  refreshedAtMs: number;
}

/** Follows `value` only while `isVisible`, so that a covered screen downloads no new frame. */
function useVisibleValue<Value>(value: Value, isVisible: boolean): Value {
  const [visibleValue, setVisibleValue] = useState(value);
  if (isVisible && visibleValue !== value) {
    setVisibleValue(value);
  }
  return visibleValue;
}

/** The cameras with their latest frames. `feed` is null until `status.phase` is `ready`. */
export function useCameraFeed({ autoRefresh }: { autoRefresh: boolean }): {
  feed: CameraFeed | null;
  status: QueryStatus;
} {
  const { queries, queryClient } = useAppStore();
  const isFocused = useIsFocused();
  const isForeground = useSession(session => session.isForeground);
  const isVisible = isFocused && isForeground;

  const staticDataQuery = useStaticDataQuery();
  const camerasQuery = useQuery({
    ...queries.cameras,
    // Without `autoRefresh`, only a failed load is repeated.
    enabled: ({ state }) => isVisible && (autoRefresh || state.status === 'error'),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  // A list that is not refreshed on purpose is not offline. Each picture shows its own age.
  const status = useQueryStatus(
    [staticDataQuery, camerasQuery],
    autoRefresh ? undefined : Infinity,
  );
  const latestCameras = useVisibleValue(camerasQuery.data, isVisible);
  const refreshedAtMs = useVisibleValue(camerasQuery.dataUpdatedAt, isVisible);

  // Opening the screen loads the frames once, also without `autoRefresh`.
  useEffect(() => {
    void queryClient.prefetchQuery(queries.cameras);
  }, [queries, queryClient]);

  const staticData = staticDataQuery.data;
  if (staticData && latestCameras) {
    return { feed: { cameras: latestCameras, staticData, refreshedAtMs }, status };
  }
  // The camera list has never loaded. The static data has the same cameras, with older frames.
  if (staticData && camerasQuery.errorUpdateCount > 0) {
    return {
      feed: { cameras: staticData.cameras, staticData, refreshedAtMs },
      status: { ...status, phase: 'ready', updatedAtMs: staticDataQuery.dataUpdatedAt },
    };
  }
  return { feed: null, status };
}
