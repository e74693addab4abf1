import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, hydrate, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { migrateValue } from './migrations';
import type { PersistenceServices } from './persistedStore';
import type { Queries } from './queries';
import { QUERY_FORMATS, type QueryFormat } from './queryFormats';

/** The format's version is stored as the persister's `buster`, which release 1.0.0 left empty. */
const DEFAULT_VERSION = 1;

/**
 * Restores one query, then saves it after each successful fetch and at no other time, so that a
 * failed refresh never removes the offline copy. Each query has its own storage key.
 */
async function persistQuery(
  { storage, logger }: PersistenceServices,
  queryClient: QueryClient,
  queryKey: QueryKey,
  format: QueryFormat,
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
    // Not persistQueryClientRestore, which deletes an entry that is unreadable or of another version.
    const stored = await persister.restoreClient();
    if (stored) {
      const storedVersion = Number(stored.buster || DEFAULT_VERSION);
      const deserializeData = (data: unknown): unknown =>
        format.schema.parse(migrateValue(data, storedVersion, format));
      hydrate(queryClient, stored.clientState, { defaultOptions: { deserializeData } });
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
        buster: String(format.version),
        dehydrateOptions: { shouldDehydrateQuery: query => query.queryHash === queryHash },
      });
    }
  });
}

/** Resolves once the cache is restored. An invalid entry is logged and skipped. */
export async function persistQueries(
  services: PersistenceServices,
  queryClient: QueryClient,
  queries: Queries,
): Promise<void> {
  const names = Object.keys(queries) as (keyof Queries)[];
  await Promise.all(
    names.flatMap(name =>
      [queries[name]]
        .flat()
        .map(({ queryKey }) => persistQuery(services, queryClient, queryKey, QUERY_FORMATS[name])),
    ),
  );
}
