import { z } from 'zod';

import { isNewerStatus } from '../domain/statusUpdates';
import { rescueStatusValues } from '../shared/api/schema';
import type { RescueStatusUpdate } from '../shared/api/types';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

export const RESCUE_KINDS = ['breakdown', 'accident', 'medical', 'other'] as const;

const rescuePositionSchema = z.object({
  source: z.enum(['gps', 'manual']),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  km: z.number().nullable(),
});

export const rescueDetailsSchema = z.object({
  kind: z.enum(RESCUE_KINDS),
  phone: z.string(),
  direction: z.enum(['E', 'W']).nullable(),
  position: rescuePositionSchema,
});

const storedRescueSchema = z.object({
  id: z.string(),
  details: rescueDetailsSchema,
  status: z.enum([...rescueStatusValues, 'sending', 'failed', 'unknown']).catch('unknown'),
  /** Null until the server has confirmed the request. */
  statusUpdatedAt: z.string().nullable(),
  /** The phone's time of the latest attempt before that confirmation. */
  requestedAtMs: z.number(),
  /** True while the server may hold older `details` than these. */
  hasUnsentCorrection: z.boolean(),
  /** A failed or closed request is hidden, not deleted, because the server can still reopen it. */
  isDismissed: z.boolean(),
});

const rescueSchema = z.object({
  request: storedRescueSchema.nullable().catch(null),
  phone: z.string().catch(''),
});

export type RescueDetails = z.infer<typeof rescueDetailsSchema>;
export type StoredRescue = z.infer<typeof storedRescueSchema>;
export type RescueState = z.infer<typeof rescueSchema>;
type RescueStore = PersistedStore<RescueState>;

export function createRescueStore(services: PersistenceServices): Promise<RescueStore> {
  return createPersistedStore(services, { name: 'rescue', version: 1, schema: rescueSchema });
}

/** A failed request counts as open: it may have arrived, with only the reply lost. */
export function getOpenRescue({ request }: RescueState): StoredRescue | null {
  return request && !request.isDismissed && request.status !== 'closed' ? request : null;
}

export function updateRescue(store: RescueStore, patch: Partial<StoredRescue>): void {
  store.setState(({ request }) => ({ request: request && { ...request, ...patch } }));
}

export function applyRescueStatus(store: RescueStore, update: RescueStatusUpdate): void {
  const { request } = store.getState();
  if (request && isNewerStatus(update, request)) {
    const { status, statusUpdatedAt } = update;
    updateRescue(store, { status, statusUpdatedAt, isDismissed: false });
  }
}

/** Hides a failed or closed request. One that is in progress stays. */
export function dismissRescue(store: RescueStore): void {
  const { request } = store.getState();
  if (request && !request.isDismissed && ['failed', 'closed'].includes(request.status)) {
    updateRescue(store, { isDismissed: true });
  }
}
