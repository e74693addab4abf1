import type { Unsubscribe } from '../../shared/services';
import type { ReportsState } from '../../store/reportsStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';

function getReferencedPhotoIds({ reports, drafts }: ReportsState): string[] {
  return [...reports, ...Object.values(drafts)].flatMap(entry => entry?.photoIds ?? []);
}

/** Deletes a photo's file once no report or draft refers to it, in memory or in storage. */
export function startPhotoCleanup({ services, store }: RuntimeContext): Unsubscribe {
  const knownPhotoIds = new Set(getReferencedPhotoIds(store.reports.getState()));

  function recordPhotos(state: ReportsState): void {
    getReferencedPhotoIds(state).forEach(photoId => knownPhotoIds.add(photoId));
  }

  function deleteUnreferencedPhotos(): void {
    const referencedPhotoIds = getReferencedPhotoIds(store.reports.getState());
    for (const photoId of [...knownPhotoIds].filter(id => !referencedPhotoIds.includes(id))) {
      knownPhotoIds.delete(photoId);
      services.photos.deletePhoto(photoId).catch((error: unknown) => {
        services.logger.warn(`Cannot delete photo "${photoId}"`, error);
      });
    }
  }

  return combineUnsubscribes(
    store.reports.subscribe(recordPhotos),
    store.reports.subscribeToSaves(deleteUnreferencedPhotos),
  );
}
