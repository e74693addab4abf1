import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

const checkpointPassSchema = z.object({
  offsetM: z.number(),
  limitKmh: z.number(),
  initialDistanceM: z.number(),
  isSuppressed: z.boolean(),
  isDismissed: z.boolean(),
  hasOverspeedFired: z.boolean(),
});

const entrySchema = z.object({
  checkpointId: z.string(),
  firedAt: z.iso.datetime(),
  pass: checkpointPassSchema.nullable().catch(null),
});

const hazardPassSchema = z.object({
  id: z.string(),
  keys: z.array(z.string()),
  severity: z.number(),
  direction: z.enum(['E', 'W']),
  startM: z.number(),
  endM: z.number(),
  firedAtOffsetM: z.number(),
  initialDistanceM: z.number(),
  renewedAtMs: z.number(),
  isClosed: z.boolean(),
});

const alertLogSchema = z.object({
  entries: z.array(entrySchema).catch([]),
  hazardPasses: z.array(hazardPassSchema).catch([]),
});

/** The recent alerts, kept so that a restart does not repeat them. */
export type AlertLogState = z.infer<typeof alertLogSchema>;

export function createAlertLogStore(
  services: PersistenceServices,
): Promise<PersistedStore<AlertLogState>> {
  return createPersistedStore(services, { name: 'alertLog', version: 1, schema: alertLogSchema });
}
