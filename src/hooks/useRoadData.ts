import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasEnded } from '../domain/events';
import { getSections, hasFeedStopped } from '../domain/travelTimes';
import type { Camera, StaticData, TrafficEvent, TravelTime } from '../shared/api/types';
import type { RoadSection } from '../shared/types/traffic';
import { useAppStore } from './useAppStore';
import { useServerClockOffsetMs, useServerNowMs } from './useServerNowMs';

export function useStaticDataQuery(): UseQueryResult<StaticData> {
  return useQuery(useAppStore().queries.staticData);
}

export function useEventsQuery(): UseQueryResult<TrafficEvent[]> {
  return useQuery(useAppStore().queries.events);
}

export function useTravelTimesQuery(): UseQueryResult<TravelTime[]> {
  return useQuery(useAppStore().queries.travelTimes);
}

/** Fetches the cameras' latest frame times on mount, unless they are under a minute old. */
export function useCamerasQuery(): UseQueryResult<Camera[]> {
  return useQuery(useAppStore().queries.cameras);
}

/** The cached events, without those that have ended since the fetch. */
export function useActiveEvents(): TrafficEvent[] {
  const { data: events } = useEventsQuery();
  const nowMs = useServerNowMs();
  return useMemo(() => (events ?? []).filter(event => !hasEnded(event, nowMs)), [events, nowMs]);
}

/** Every segment of both directions with its current state. Empty without road data. */
export function useSections(): RoadSection[] {
  const segments = useStaticDataQuery().data?.segments;
  const { data: travelTimes } = useTravelTimesQuery();
  const nowMs = useServerNowMs();
  return useMemo(
    () => getSections(segments ?? [], travelTimes ?? [], nowMs),
    [segments, travelTimes, nowMs],
  );
}

export function useHasFeedStopped(): boolean {
  const { data: travelTimes, dataUpdatedAt } = useTravelTimesQuery();
  const fetchedAtMs = dataUpdatedAt + useServerClockOffsetMs();
  return travelTimes !== undefined && hasFeedStopped(travelTimes, fetchedAtMs);
}
