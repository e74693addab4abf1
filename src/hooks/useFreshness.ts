import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getRoadFreshness, isExpired, type RoadFreshness } from '../domain/freshness';
import type { TrafficEvent } from '../shared/api/types';
import { findChange } from '../store/roadChangesStore';
import { useAppStore, useSession } from './useAppStore';
import { useReplyClockNowMs, useReplyOffsetMs } from './useServerNowMs';

interface RoadDataFreshness extends RoadFreshness {
  /** True when `event` may have ended long ago, so that it must not look current. */
  isEventOutdated: (event: TrafficEvent) => boolean;
}

/** The freshness states of the events and the travel times. */
export function useFreshness(): RoadDataFreshness {
  const { queries, roadChanges } = useAppStore();
  const eventChanges = useStore(roadChanges, state => state.events);
  const nowMs = useReplyClockNowMs();
  const freshness = getRoadFreshness({
    feedStatus: useQuery(queries.feedStatus),
    events: useQuery(queries.events),
    travelTimes: useQuery(queries.travelTimes),
    isConnected: useSession(session => session.isConnected),
    serverClockOffsetMs: useReplyOffsetMs(),
    nowMs,
  });

  function isEventOutdated(event: TrafficEvent): boolean {
    const change = findChange(eventChanges, event.id);
    return change ? isExpired(change.receivedAtMs, nowMs) : freshness.isEventListOutdated;
  }

  return { ...freshness, isEventOutdated };
}
