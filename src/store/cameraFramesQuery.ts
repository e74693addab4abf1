import type { UseQueryOptions } from '@tanstack/react-query';

import type { RoadApi } from '../shared/api/roadApi';
import type { CameraFrame } from '../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../shared/constants/units';
import { isWithinAge } from '../shared/utils/isWithinAge';

/** The list is small, and shows whether the desk has hidden the camera. */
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
    queryKey: ['cameraFrames', cameraId],
    queryFn: async ({ client, queryKey }) =>
      selectLoop(client.getQueryData(queryKey), await api.getCameraFrames(cameraId)),
    staleTime: LIST_INTERVAL_MS,
    gcTime: MIN_LOOP_LIFETIME_MS,
    refetchInterval: query =>
      query.state.status === 'error' ? RETRY_INTERVAL_MS : LIST_INTERVAL_MS,
  };
}
