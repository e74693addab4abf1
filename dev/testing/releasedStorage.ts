import type { FakeServices } from '../fakes/createFakeServices';
import fixture from './fixtures/phone-storage-1.0.0.json';

export const RELEASED_DEVICE_ID = fixture.items.deviceId;

/**
 * Gives the phone the storage and photos that release 1.0.0 wrote on the test road, and sets the
 * clock to when it wrote them. The fixture is that release's own output, so never edit it.
 */
export function loadReleasedStorage(fakes: FakeServices): void {
  jest.setSystemTime(new Date(fixture.savedAt));
  fakes.storage.items.clear();
  Object.entries(fixture.items).forEach(([key, value]) => fakes.storage.items.set(key, value));
  fixture.photoIds.forEach(photoId => fakes.photos.storedIds.add(photoId));
}
