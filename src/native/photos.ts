import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { v4 as createUuid } from 'uuid';

import type { PhotoService, PhotoSource, PickPhotosResult } from '../shared/services';

const MAX_SIDE_PX = 1280;
const MAX_PHOTO_BYTES = 500_000;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: MAX_SIDE_PX,
  compressImageMaxHeight: MAX_SIDE_PX,
  compressImageQuality: 0.7,
  forceJpg: true,
} as const;

/** Tried in order on a photo above `MAX_PHOTO_BYTES`. The last one fits even random noise. */
const RECOMPRESSION_STEPS = [
  { sidePx: MAX_SIDE_PX, qualityPct: 50 },
  { sidePx: 960, qualityPct: 50 },
  { sidePx: 640, qualityPct: 40 },
];

const RESULTS_BY_ERROR_CODE: Record<string, PickPhotosResult> = {
  E_PICKER_CANCELLED: { status: 'cancelled' },
  E_NO_CAMERA_PERMISSION: { status: 'permission_denied' },
  E_NO_LIBRARY_PERMISSION: { status: 'permission_denied' },
};

/** An iOS update moves the document directory, so an id never contains it. */
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/report-photos`;

function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

function getPhotoUri(photoId: string): string {
  return `file://${getPhotoPath(photoId)}`;
}

async function deleteFile(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function takePhoto(): Promise<Image> {
  const image = await ImagePicker.openCamera(PICKER_OPTIONS);
  // Android keeps the full-size original, with its GPS tags, beside the resized copy.
  if (Platform.OS === 'android' && image.filename) {
    const directory = image.path.slice(0, image.path.lastIndexOf('/'));
    await deleteFile(`${directory}/${image.filename}`);
  }
  return image;
}

async function selectPhotos(maxCount: number): Promise<Image[]> {
  const images = await ImagePicker.openPicker({
    ...PICKER_OPTIONS,
    multiple: true,
    maxFiles: maxCount,
  });
  // The fallback picker of older Android versions ignores `maxFiles`.
  await Promise.all(images.slice(maxCount).map(image => deleteFile(image.path)));
  return images.slice(0, maxCount);
}

/** Returns the path of a file within `MAX_PHOTO_BYTES`, and deletes the larger versions. */
async function compressToLimit(image: Image): Promise<string> {
  let file: { path: string; size: number } = image;
  for (const { sidePx, qualityPct } of RECOMPRESSION_STEPS) {
    if (file.size <= MAX_PHOTO_BYTES) {
      break;
    }
    const largerPath = file.path;
    file = await resizeJpeg(largerPath, sidePx, qualityPct);
    await deleteFile(largerPath);
  }
  return file.path;
}

function resizeJpeg(
  path: string,
  sidePx: number,
  qualityPct: number,
): Promise<{ path: string; size: number }> {
  const uri = path.startsWith('file://') ? path : `file://${path}`;
  const rotationDeg = 0;
  const outputPath = null;
  const keepsMetadata = false;
  return ImageResizer.createResizedImage(
    uri,
    sidePx,
    sidePx,
    'JPEG',
    qualityPct,
    rotationDeg,
    outputPath,
    keepsMetadata,
    { onlyScaleDown: true },
  );
}

/** The picker writes to a directory that the system may purge while a report is queued. */
async function storePhoto(image: Image): Promise<string> {
  const photoId = createUuid();
  await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await moveFile(await compressToLimit(image), getPhotoPath(photoId));
  return photoId;
}

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickPhotosResult> {
  try {
    const images = source === 'camera' ? [await takePhoto()] : await selectPhotos(maxCount);
    return { status: 'picked', photoIds: await Promise.all(images.map(storePhoto)) };
  } catch (error) {
    const code = error instanceof Object && 'code' in error ? String(error.code) : '';
    const result = RESULTS_BY_ERROR_CODE[code];
    if (!result) {
      throw error;
    }
    return result;
  }
}

export const photos: PhotoService = {
  pickPhotos,
  getPhotoUri,
  createUploadPart: async photoId => {
    if (!(await exists(getPhotoPath(photoId)))) {
      return null;
    }
    return { uri: getPhotoUri(photoId), name: `${photoId}.jpg`, type: 'image/jpeg' };
  },
  deletePhoto: photoId => deleteFile(getPhotoPath(photoId)),
};
