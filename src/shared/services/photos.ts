export type PhotoSource = 'camera' | 'gallery';

export type PickPhotosResult =
  | { status: 'picked'; photoIds: string[] }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

/** A file reference, as React Native's `FormData` takes it. */
export interface UploadPart {
  uri: string;
  name: string;
  type: string;
}

/** A photo id names a JPEG in the app's own storage, and stays valid across restarts and updates. */
export interface PhotoService {
  /** Stores each photo at 1280 px or less on its long side and 500 KB or less. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PickPhotosResult>;
  getPhotoUri: (photoId: string) => string;
  /** Resolves to null when the photo's file no longer exists. */
  createUploadPart: (photoId: string) => Promise<UploadPart | null>;
  /** Succeeds when the photo is already deleted. */
  deletePhoto: (photoId: string) => Promise<void>;
}
