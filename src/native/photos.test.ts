import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';

import type { PhotoSource } from '../shared/services';
import { photos } from './photos';

/** File sizes in bytes, by path. */
const mockFiles = new Map<string, number>();

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const getPath = (uri: string): string => uri.replace('file://', '');
  return {
    DocumentDirectoryPath: '/documents',
    mkdir: jest.fn(),
    exists: (uri: string) => mockFiles.has(getPath(uri)),
    unlink: (uri: string) => {
      if (!mockFiles.delete(getPath(uri))) {
        throw new Error('File does not exist');
      }
    },
    moveFile: (sourceUri: string, targetPath: string) => {
      mockFiles.set(targetPath, mockFiles.get(getPath(sourceUri)) ?? NaN);
      mockFiles.delete(getPath(sourceUri));
    },
  };
});

const picker = jest.mocked(ImagePicker);
const createResizedImage = jest.mocked(ImageResizer.createResizedImage);

/** Android reports a file URI where iOS reports a path. */
function createImage(name: string, size = 200_000): Image {
  mockFiles.set(`/picker/${name}`, size);
  const path = `${Platform.OS === 'android' ? 'file://' : ''}/picker/${name}`;
  return { path, size, width: 1280, height: 960, mime: 'image/jpeg' };
}

function queueResizedImage(size: number): void {
  const name = `${size}.jpg`;
  const path = `/resizer/${name}`;
  createResizedImage.mockImplementationOnce(() => {
    mockFiles.set(path, size);
    return Promise.resolve({ path, uri: `file://${path}`, name, size, width: 1280, height: 960 });
  });
}

async function pickPhotoIds(source: PhotoSource, maxCount = 3): Promise<string[]> {
  const result = await photos.pickPhotos(source, maxCount);
  return result.status === 'picked' ? result.photoIds : [];
}

function createPickerError(code: string): Error {
  return Object.assign(new Error('Picker failure'), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('asks for a JPEG of 1280 px at quality 0.7', async () => {
    picker.openCamera.mockResolvedValue(createImage('a.jpg'));

    await pickPhotoIds('camera');

    expect(picker.openCamera.mock.lastCall?.[0]).toEqual({
      mediaType: 'photo',
      compressImageMaxWidth: 1280,
      compressImageMaxHeight: 1280,
      compressImageQuality: 0.7,
      forceJpg: true,
    });
  });

  it("moves a photo out of the picker's directory", async () => {
    picker.openPicker.mockResolvedValue([createImage('a.jpg')]);

    const [photoId] = await pickPhotoIds('gallery');

    expect([...mockFiles.keys()]).toEqual([`/documents/report-photos/${photoId}.jpg`]);
  });

  it('discards photos beyond the maximum count', async () => {
    picker.openPicker.mockResolvedValue(['a.jpg', 'b.jpg', 'c.jpg'].map(name => createImage(name)));

    expect(await pickPhotoIds('gallery', 2)).toHaveLength(2);
    expect(mockFiles.size).toBe(2);
  });

  it('does not recompress a photo at the size limit', async () => {
    picker.openPicker.mockResolvedValue([createImage('a.jpg', 500_000)]);

    await pickPhotoIds('gallery');

    expect(createResizedImage).not.toHaveBeenCalled();
  });

  it('recompresses a larger photo until it fits, and keeps only that version', async () => {
    picker.openPicker.mockResolvedValue([createImage('a.jpg', 800_000)]);
    queueResizedImage(500_001);
    queueResizedImage(300_000);

    await pickPhotoIds('gallery');

    expect([...mockFiles.values()]).toEqual([300_000]);
  });

  it('gives the resizer a file URI', async () => {
    picker.openPicker.mockResolvedValue([createImage('a.jpg', 800_000)]);
    queueResizedImage(300_000);

    await pickPhotoIds('gallery');

    expect(createResizedImage.mock.lastCall?.[0]).toBe('file:///picker/a.jpg');
  });
});

it("deletes the Android camera's full-size original", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockFiles.set('/picker/original.jpg', 4_000_000);
  picker.openCamera.mockResolvedValue({ ...createImage('a.jpg'), filename: 'original.jpg' });

  await pickPhotoIds('camera');

  expect(mockFiles.has('/picker/original.jpg')).toBe(false);
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'permission_denied'],
  ['E_NO_LIBRARY_PERMISSION', 'permission_denied'],
])('reports %s as %s', async (code, status) => {
  picker.openCamera.mockRejectedValue(createPickerError(code));

  expect(await photos.pickPhotos('camera', 1)).toEqual({ status });
});

it('rejects on any other picker error', async () => {
  picker.openPicker.mockRejectedValue(createPickerError('E_NO_IMAGE_DATA_FOUND'));

  await expect(photos.pickPhotos('gallery', 1)).rejects.toThrow('Picker failure');
});

it('describes a stored photo as a multipart file', async () => {
  mockFiles.set('/documents/report-photos/photo-1.jpg', 200_000);

  expect(await photos.createUploadPart('photo-1')).toEqual({
    uri: 'file:///documents/report-photos/photo-1.jpg',
    name: 'photo-1.jpg',
    type: 'image/jpeg',
  });
});

it('has no upload part for a deleted photo', async () => {
  mockFiles.set('/documents/report-photos/photo-1.jpg', 200_000);

  await photos.deletePhoto('photo-1');

  expect(await photos.createUploadPart('photo-1')).toBeNull();
});

it('succeeds in deleting a photo that no longer exists', async () => {
  await expect(photos.deletePhoto('photo-1')).resolves.toBeUndefined();
});
