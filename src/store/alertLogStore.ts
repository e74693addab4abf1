import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

const alertLogSchema = z.object({
  entries: z.array(z.object({ checkpointId: z.string(), firedAt: z.iso.datetime() })).catch([]),
});

/** The recent checkpoint alerts, kept so that a restart does not repeat them. */
export type AlertLogState = z.infer<typeof alertLogSchema>;

export function createAlertLogStore(
  services: PersistenceServices,
): Promise<PersistedStore<AlertLogState>> {
  return createPersistedStore(services, { name: 'alertLog', version: 1, schema: alertLogSchema });
}
