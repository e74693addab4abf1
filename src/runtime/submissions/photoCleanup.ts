import type { Unsubscribe } from '../../shared/services';
import type { ReportsState } from '../../store/reportsStore';
import type { RuntimeContext } from '../context';

function getReferencedPhotoIds({ reports, drafts }: ReportsState): Set<string> {
  return new Set([...reports, ...Object.values(drafts)].flatMap(entry => entry?.photoIds ?? []));
}

/** Deletes a photo's file once no report or draft refers to it, in memory or in storage. */
export function startPhotoCleanup({ services, store }: RuntimeContext): Unsubscribe {
  const knownPhotoIds = getReferencedPhotoIds(store.reports.getState());

  async function deleteUnreferencedPhotos(state: ReportsState): Promise<void> {
    const referencedPhotoIds = getReferencedPhotoIds(state);
    referencedPhotoIds.forEach(photoId => knownPhotoIds.add(photoId));

    // The store notifies its subscribers before it starts the write.
    await Promise.resolve();
    const isSaved = await store.reports.waitUntilSaved();
    if (!isSaved || state !== store.reports.getState()) {
      return;
    }

    for (const photoId of [...knownPhotoIds].filter(id => !referencedPhotoIds.has(id))) {
      knownPhotoIds.delete(photoId);
      services.photos.deletePhoto(photoId).catch((error: unknown) => {
        services.logger.warn(`Cannot delete photo "${photoId}"`, error);
      });
    }
  }

  return store.reports.subscribe(state => void deleteUnreferencedPhotos(state));
}
