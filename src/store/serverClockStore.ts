import { z } from 'zod';

import { MINUTE_MS } from '../shared/constants/units';
import type { Services } from '../shared/services';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

/** A smaller difference between the clocks matters to no rule, and is not stored. */
export const CLOCK_TOLERANCE_MS = MINUTE_MS;

const serverClockSchema = z.object({
  /** The server's time minus the phone's time. */
  offsetMs: z.number().catch(0),
});

export type ServerClockStore = PersistedStore<z.infer<typeof serverClockSchema>>;

export function createServerClockStore(services: PersistenceServices): Promise<ServerClockStore> {
  return createPersistedStore(services, {
    name: 'serverClock',
    version: 1,
    schema: serverClockSchema,
  });
}

export function getServerNowMs(serverClock: ServerClockStore): number {
  return Date.now() + serverClock.getState().offsetMs;
}

/** Wraps `fetch`, so that the `Date` header of each successful reply corrects `offsetMs`. */
export function createClockSyncingFetch(
  fetch: Services['fetch'],
  serverClock: ServerClockStore,
): Services['fetch'] {
  return async request => {
    const requestedAtMs = Date.now();
    const response = await fetch(request);
    const dateHeader = response.headers.get('Date');
    if (dateHeader !== null && response.status < 400) {
      const serverTimeMs = Date.parse(dateHeader);
      const repliedAtMs = serverTimeMs - serverClock.getState().offsetMs;
      const isOffsetWrong =
        repliedAtMs < requestedAtMs - CLOCK_TOLERANCE_MS ||
        repliedAtMs > Date.now() + CLOCK_TOLERANCE_MS;
      if (isOffsetWrong) {
        serverClock.setState({ offsetMs: serverTimeMs - Date.now() });
      }
    }
    return response;
  };
}
