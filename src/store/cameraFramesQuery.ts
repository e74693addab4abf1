import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import type { RoadApi } from '../shared/api/roadApi';
import type { CameraFrame } from '../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../shared/constants/units';
import { isWithinAge } from '../shared/utils/isWithinAge';

const QUERY_NAME = 'cameraFrames';
/** The list is small, and shows that the camera is hidden even if the push was lost. */
const LIST_INTERVAL_MS = 200 * SECOND_MS;
/** Images are most of the display's data, so only every third list replaces them. */
const MIN_LOOP_LIFETIME_MS = 9 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

interface CameraLoop {
  /** Oldest first. Empty for a hidden camera. */
  frames: CameraFrame[];
  loadedAtMs: number;
}

function selectLoop(previous: CameraLoop | undefined, frames: CameraFrame[]): CameraLoop {
  const shouldKeepPrevious =
    previous !== undefined &&
    previous.frames.length > 0 &&
    frames.length > 0 &&
    isWithinAge(previous.loadedAtMs, Date.now(), MIN_LOOP_LIFETIME_MS);
  return shouldKeepPrevious ? previous : { frames, loadedAtMs: Date.now() };
}

/** The driving display's loop. */
export function createCameraFramesQuery(
  api: RoadApi,
  cameraId: string,
): UseQueryOptions<CameraLoop> {
  return {
    queryKey: [QUERY_NAME, cameraId],
    queryFn: async ({ client, queryKey }) =>
      selectLoop(client.getQueryData(queryKey), await api.getCameraFrames(cameraId)),
    staleTime: LIST_INTERVAL_MS,
    gcTime: MIN_LOOP_LIFETIME_MS,
    refetchInterval: query =>
      query.state.status === 'error' ? RETRY_INTERVAL_MS : LIST_INTERVAL_MS,
  };
}

/** Empties the camera's loop until its next list. A reply to an earlier request is discarded. */
export async function clearCameraFrames(queryClient: QueryClient, cameraId: string): Promise<void> {
  const queryKey = [QUERY_NAME, cameraId];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<CameraLoop>(queryKey, { frames: [], loadedAtMs: Date.now() });
}

/** Fetches the list of the loop on screen now, and any other list when it is next shown. */
export function invalidateCameraFrames(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}
