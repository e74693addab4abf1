import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

/** The outcome of the requests to `/status`, which gives the age of the statuses on screen. */
const statusFetchSchema = z.object({
  succeededAtMs: z.number().nullable().catch(null),
  hasLatestFailed: z.boolean().catch(false),
});

export type StatusFetchState = z.infer<typeof statusFetchSchema>;

export function createStatusFetchStore(
  services: PersistenceServices,
): Promise<PersistedStore<StatusFetchState>> {
  return createPersistedStore(services, {
    name: 'statusFetch',
    version: 1,
    schema: statusFetchSchema,
  });
}
