import type { Camera } from '../../../shared/api/types';
import { useCamerasQuery } from '../../../store/hooks/useRoadData';

/** The camera with its latest frame. The static data's own frame may be long gone. */
export function useLatestCamera(cameraId: string): Camera | undefined {
  return useCamerasQuery().data?.find(camera => camera.id === cameraId);
}
