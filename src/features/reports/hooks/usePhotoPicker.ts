import { useState } from 'react';

import { useServices } from '../../../hooks/useRuntime';
import type { PhotoSource } from '../../../shared/services';

type PhotoPickerState =
  { status: 'idle' | 'failed' } | { status: 'picking' | 'permission_denied'; source: PhotoSource };

export interface PhotoPicker {
  state: PhotoPickerState;
  /** Resolves to no ids when the driver cancels, or when `state` names a problem. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[]>;
}

export function usePhotoPicker(): PhotoPicker {
  const { photos, logger } = useServices();
  const [state, setState] = useState<PhotoPickerState>({ status: 'idle' });

  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
    setState({ status: 'picking', source });
    try {
      const result = await photos.pickPhotos(source, maxCount);
      const { status } = result;
      setState(status === 'permission_denied' ? { status, source } : { status: 'idle' });
      return status === 'picked' ? result.photoIds : [];
    } catch (error) {
      logger.warn(`Cannot pick photos from source "${source}"`, error);
      setState({ status: 'failed' });
      return [];
    }
  }

  return { state, pickPhotos };
}
