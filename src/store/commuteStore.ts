import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

// Junction names, unlike segment ids, stay valid when the operator adds a junction between them.
const commuteSchema = z.object({
  junctions: z.object({ entry: z.string(), exit: z.string() }).nullable().catch(null),
  isPromptDismissed: z.boolean().catch(false),
  /** The branch whose totals Home and Travel times show. Null is the main line. */
  selectedBranch: z.string().nullable().catch(null),
});

export type CommuteState = z.infer<typeof commuteSchema>;

export function createCommuteStore(
  services: PersistenceServices,
): Promise<PersistedStore<CommuteState>> {
  return createPersistedStore(services, { name: 'commute', version: 1, schema: commuteSchema });
}
