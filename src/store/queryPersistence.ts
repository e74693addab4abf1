import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, hydrate, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import type { PersistenceServices } from './persistedStore';

/**
 * Restores one query, then saves it after each successful fetch and at no other time, so that a
 * failed refresh never removes the offline copy. Each query has its own storage key.
 */
export async function persistQuery(
  { storage, logger }: PersistenceServices,
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const key = `query:${queryKey.join(':')}`;
  const queryHash = hashKey(queryKey);
  const persister = createAsyncStoragePersister({
    storage,
    key,
    throttleTime: 0,
    retry: ({ error }) => {
      logger.warn(`Cannot write storage key "${key}"`, error);
      return undefined;
    },
  });

  try {
    // Not persistQueryClientRestore, which deletes the entry when a read fails.
    const stored = await persister.restoreClient();
    if (stored) {
      hydrate(queryClient, stored.clientState);
    }
  } catch (error) {
    logger.warn(`Cannot load storage key "${key}"`, error);
  }

  queryClient.getQueryCache().subscribe(event => {
    const isSuccess = event.type === 'updated' && event.action.type === 'success';
    if (isSuccess && event.query.queryHash === queryHash) {
      void persistQueryClientSave({
        queryClient,
        persister,
        dehydrateOptions: { shouldDehydrateQuery: query => query.queryHash === queryHash },
      });
    }
  });
}
