/// <reference lib="dom.asynciterable" />
import type { PhotoService, PhotoSource } from '../../../src/shared/services';

const MAX_LONG_SIDE_PX = 1280;
const MAX_PHOTO_BYTES = 500_000;
const JPEG_QUALITIES = [0.7, 0.5, 0.3];

function chooseFiles(source: PhotoSource, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = source === 'gallery' && maxCount > 1;
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function encodePhoto(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_LONG_SIDE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  for (const quality of JPEG_QUALITIES) {
    const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    if (photo.size <= MAX_PHOTO_BYTES) {
      return photo;
    }
  }
  throw new Error(`Cannot compress "${file.name}" to ${MAX_PHOTO_BYTES} bytes`);
}

/** Photos come from a file dialog, and are kept in the browser's private file system. */
export async function createBrowserPhotos(): Promise<PhotoService> {
  const directory = await navigator.storage.getDirectory();
  const photos = new Map<string, { file: File; uri: string }>();

  async function loadPhoto(photoId: string): Promise<void> {
    const file = await (await directory.getFileHandle(photoId)).getFile();
    photos.set(photoId, { file, uri: URL.createObjectURL(file) });
  }

  async function storePhoto(chosenFile: File): Promise<string> {
    const photo = await encodePhoto(chosenFile);
    const photoId = `${crypto.randomUUID()}.jpg`;
    const handle = await directory.getFileHandle(photoId, { create: true });
    await photo.stream().pipeTo(await handle.createWritable());
    await loadPhoto(photoId);
    return photoId;
  }

  // getPhotoUri is synchronous, so the stored photos are loaded in advance.
  for await (const photoId of directory.keys()) {
    await loadPhoto(photoId);
  }

  return {
    pickPhotos: async (source, maxCount) => {
      const files = await chooseFiles(source, maxCount);
      if (files.length === 0) {
        return { status: 'cancelled' };
      }
      return { status: 'picked', photoIds: await Promise.all(files.map(storePhoto)) };
    },
    getPhotoUri: photoId => photos.get(photoId)?.uri ?? 'data:,',
    // The browser's FormData reads the file itself, and ignores `uri`.
    createUploadPart: photoId => {
      const photo = photos.get(photoId);
      return Promise.resolve(photo ? Object.assign(photo.file, { uri: photo.uri }) : null);
    },
    deletePhoto: async photoId => {
      if (photos.delete(photoId)) {
        await directory.removeEntry(photoId);
      }
    },
  };
}
