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
  /** `offsetMs` at the last reply, whose time the phone recorded before any later correction. */
  replyOffsetMs: z.number().catch(0),
  /** False while the phone's clock may have been corrected since the last reply. */
  isConfirmed: z.boolean().catch(false),
});

type ServerClockState = z.infer<typeof serverClockSchema>;

export type ServerClockStore = PersistedStore<ServerClockState>;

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

/** The server's time at `phoneNowMs`. With an unconfirmed offset, it may also be `phoneNowMs`. */
export function getPossibleServerTimesMs(
  { offsetMs, isConfirmed }: ServerClockState,
  phoneNowMs: number,
): number[] {
  return isConfirmed ? [phoneNowMs + offsetMs] : [phoneNowMs + offsetMs, phoneNowMs];
}

/** Wraps `fetch`, so that the `Date` header of a successful reply confirms or corrects `offsetMs`. */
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
      const { offsetMs, replyOffsetMs } = serverClock.getState();
      const repliedAtMs = serverTimeMs - offsetMs;
      const isOffsetWrong =
        repliedAtMs < requestedAtMs - CLOCK_TOLERANCE_MS ||
        repliedAtMs > Date.now() + CLOCK_TOLERANCE_MS;
      const newOffsetMs = isOffsetWrong ? serverTimeMs - Date.now() : offsetMs;
      // A phone whose clock has always been right stores nothing.
      if (newOffsetMs !== 0 || replyOffsetMs !== 0) {
        serverClock.setState({
          offsetMs: newOffsetMs,
          replyOffsetMs: newOffsetMs,
          isConfirmed: true,
        });
      }
    }
    return response;
  };
}
