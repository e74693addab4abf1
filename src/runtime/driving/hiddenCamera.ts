import type { Camera } from '../../shared/api/types';
import type { AppStore } from '../../store/appStore';
import { clearCameraFrames } from '../../store/cameraFramesQuery';

const NO_FRAME: Partial<Camera> = { capturedAt: null, imageUrl: null, thumbUrl: null };

/** Removes the camera's pictures from the driving display and from the stored list of cameras. */
export function removeCameraPictures({ queryClient, queries }: AppStore, cameraId: string): void {
  void clearCameraFrames(queryClient, cameraId);
  const { queryKey } = queries.cameras;
  queryClient.setQueryData(
    queryKey,
    cameras =>
      cameras?.map(camera => (camera.id === cameraId ? { ...camera, ...NO_FRAME } : camera)),
    // The other cameras are as old as before.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}
