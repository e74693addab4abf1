import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

const lastRouteSchema = z.object({ branch: z.string().nullable().catch(null) });

/** The branch that the driver last drove at the fork. Null is the main line. */
export type LastRouteState = z.infer<typeof lastRouteSchema>;

export function createLastRouteStore(
  services: PersistenceServices,
): Promise<PersistedStore<LastRouteState>> {
  return createPersistedStore(services, { name: 'lastRoute', version: 1, schema: lastRouteSchema });
}
