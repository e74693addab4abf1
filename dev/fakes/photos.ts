import type { PhotoService, PhotoSource } from '../../src/shared/services';
import { type Failable, runUnlessFailing } from './failure';

interface FakePhotos extends PhotoService, Failable {
  /** What the user does in the picker: choose this many photos, cancel, or refuse access. */
  pickerResult: number | 'cancelled' | 'permission_denied';
  pickerCalls: { source: PhotoSource; maxCount: number }[];
  /** The ids of the stored photos: `photo-1`, `photo-2` and so on. */
  storedIds: Set<string>;
}

/** A photo's upload part is a `File` named `<id>.jpg`, whose content is its id. */
export function createFakePhotos(): FakePhotos {
  let pickedCount = 0;

  function storePhoto(): string {
    pickedCount += 1;
    const photoId = `photo-${pickedCount}`;
    photos.storedIds.add(photoId);
    return photoId;
  }

  const photos: FakePhotos = {
    shouldFail: false,
    pickerResult: 1,
    pickerCalls: [],
    storedIds: new Set(),
    pickPhotos: (source, maxCount) =>
      runUnlessFailing(photos, 'pickPhotos', () => {
        photos.pickerCalls.push({ source, maxCount });
        if (typeof photos.pickerResult === 'string') {
          return { status: photos.pickerResult };
        }
        const length = Math.min(photos.pickerResult, maxCount);
        return { status: 'picked', photoIds: Array.from({ length }, storePhoto) };
      }),
    getPhotoUri: photoId => `/fake-photos/${photoId}.jpg`,
    createUploadPart: photoId => {
      const file = new File([photoId], `${photoId}.jpg`, { type: 'image/jpeg' });
      const part = Object.assign(file, { uri: photos.getPhotoUri(photoId) });
      return Promise.resolve(photos.storedIds.has(photoId) ? part : null);
    },
    deletePhoto: photoId => {
      photos.storedIds.delete(photoId);
      return Promise.resolve();
    },
  };
  return photos;
}
