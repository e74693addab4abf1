import type { UseQueryOptions } from '@tanstack/react-query';

import type { RoadApi } from '../shared/api/roadApi';
import type { CameraFrame } from '../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../shared/constants/units';

const FRAMES_LIFETIME_MS = 10 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** The driving display's loop. Frames are most of its data use, so they are refetched rarely. */
export function createCameraFramesQuery(
  api: RoadApi,
  cameraId: string,
): UseQueryOptions<CameraFrame[]> {
  return {
    queryKey: ['cameraFrames', cameraId],
    queryFn: () => api.getCameraFrames(cameraId),
    staleTime: FRAMES_LIFETIME_MS,
    gcTime: FRAMES_LIFETIME_MS,
    refetchInterval: query =>
      query.state.status === 'error' ? RETRY_INTERVAL_MS : FRAMES_LIFETIME_MS,
  };
}
