import { z } from 'zod';

import { isNewerStatus } from '../domain/statusUpdates';
import { directionValues, rescueKindValues, rescueStatusValues } from '../shared/api/schema';
import type { RescueStatusUpdate } from '../shared/api/types';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

export const RESCUE_KINDS = rescueKindValues;

const rescuePositionSchema = z.object({
  source: z.enum(['gps', 'manual']),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  branch: z.string().nullable().default(null),
  km: z.number().nullable(),
});

const rescueDetailsSchema = z.object({
  kind: z.enum(RESCUE_KINDS),
  phone: z.string(),
  direction: z.enum(directionValues).nullable(),
  position: rescuePositionSchema,
});

const storedRescueSchema = z.object({
  id: z.string(),
  /** The short number that the desk uses. Null until the server has given it. */
  number: z.number().nullable().default(null),
  details: rescueDetailsSchema,
  /** Rises with each attempt and correction, so that the server can ignore a delayed one. */
  detailsVersion: z.number().default(0),
  status: z.enum([...rescueStatusValues, 'sending', 'failed', 'unknown']).catch('unknown'),
  /** Null until the server has confirmed the request. */
  statusUpdatedAt: z.string().nullable(),
  /** The phone's time of the latest attempt before that confirmation. */
  requestedAtMs: z.number(),
  /** True while the server may hold older `details` than these. */
  hasUnsentCorrection: z.boolean(),
  hasUnsentCancellation: z.boolean().default(false),
  /** True when the latest attempt to send the correction or the cancellation failed. */
  hasChangeFailed: z.boolean().default(false),
  /** The phone's time when the server confirmed the latest correction. */
  correctedAtMs: z.number().nullable().default(null),
  /** A failed or ended request is hidden, not deleted, because the server can still reopen it. */
  isDismissed: z.boolean(),
});

const rescueSchema = z.object({
  request: storedRescueSchema.nullable().catch(null),
  /** A request that was still open when it expired. It no longer blocks a new one. */
  expiredRequest: storedRescueSchema.nullable().catch(null),
  phone: z.string().catch(''),
});

export type RescueDetails = z.infer<typeof rescueDetailsSchema>;
export type StoredRescue = z.infer<typeof storedRescueSchema>;
export type RescueState = z.infer<typeof rescueSchema>;
export type RescueStore = PersistedStore<RescueState>;

export function createRescueStore(services: PersistenceServices): Promise<RescueStore> {
  return createPersistedStore(services, { name: 'rescue', version: 2, schema: rescueSchema });
}

export function hasRescueEnded({ status }: Pick<StoredRescue, 'status'>): boolean {
  return status === 'closed' || status === 'cancelled';
}

export function isRescueConfirmed({ statusUpdatedAt }: StoredRescue): boolean {
  return statusUpdatedAt !== null;
}

/** A failed request counts as open: it may have arrived, with only the reply lost. */
export function getOpenRescue({ request }: RescueState): StoredRescue | null {
  return request && !request.isDismissed && !hasRescueEnded(request) ? request : null;
}

export function updateRescue(store: RescueStore, patch: Partial<StoredRescue>): void {
  store.setState(({ request }) => ({ request: request && { ...request, ...patch } }));
}

export function applyRescueStatus(store: RescueStore, update: RescueStatusUpdate): void {
  const { request, expiredRequest } = store.getState();
  const { id, number, status, statusUpdatedAt } = update;
  if (id === expiredRequest?.id && hasRescueEnded(update)) {
    store.setState({ expiredRequest: null });
  }
  if (id !== request?.id) {
    return;
  }
  if (request.number === null && number !== undefined) {
    updateRescue(store, { number });
  }
  if (isNewerStatus(update, request)) {
    const hasUnsentCancellation = request.hasUnsentCancellation && !hasRescueEnded(update);
    updateRescue(store, { status, statusUpdatedAt, hasUnsentCancellation, isDismissed: false });
  }
}

/** Hides a failed or ended request. One that is in progress stays. */
export function dismissRescue(store: RescueStore): void {
  const { request } = store.getState();
  if (request && !request.isDismissed && (request.status === 'failed' || hasRescueEnded(request))) {
    updateRescue(store, { isDismissed: true });
  }
}
