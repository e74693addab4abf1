import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { hasEnded } from '../domain/events';
import { getSections } from '../domain/travelTimes';
import type { Camera, StaticData, TrafficEvent, TravelTime } from '../shared/api/types';
import type { RoadSection } from '../shared/types/traffic';
import {
  applyCheckpointChanges,
  applyEventChanges,
  applyTravelTimeChanges,
} from '../store/roadChangesStore';
import { useAppStore } from './useAppStore';
import { usePossibleServerTimesMs, useServerNowMs } from './useServerNowMs';

/** Its checkpoints include the pushed changes. */
export function useStaticDataQuery(): UseQueryResult<StaticData> {
  const { queries, roadChanges } = useAppStore();
  const changes = useStore(roadChanges, state => state.checkpoints);
  const select = useCallback(
    (data: StaticData) =>
      changes.length === 0
        ? data
        : { ...data, checkpoints: applyCheckpointChanges(data.checkpoints, changes) },
    [changes],
  );
  return useQuery({ ...queries.staticData, select });
}

/** For the state of the poll. `useActiveEvents` gives the events, with the pushed changes. */
export function useEventsQuery(): UseQueryResult {
  return useQuery(useAppStore().queries.events);
}

/** Includes the pushed changes. */
export function useTravelTimesQuery(): UseQueryResult<TravelTime[]> {
  const { queries, roadChanges } = useAppStore();
  const changes = useStore(roadChanges, state => state.travelTimes);
  const select = useCallback(
    (travelTimes: TravelTime[]) => applyTravelTimeChanges(travelTimes, changes),
    [changes],
  );
  return useQuery({ ...queries.travelTimes, select });
}

/** Fetches the cameras' latest frame times on mount, unless they are under a minute old. */
export function useCamerasQuery(): UseQueryResult<Camera[]> {
  return useQuery(useAppStore().queries.cameras);
}

/** The polled and pushed events, without those that have ended since. */
export function useActiveEvents(): TrafficEvent[] {
  const { queries, roadChanges } = useAppStore();
  const { data: events } = useQuery(queries.events);
  const changes = useStore(roadChanges, state => state.events);
  const earliestNowMs = Math.min(...usePossibleServerTimesMs());
  return useMemo(
    () => applyEventChanges(events ?? [], changes).filter(event => !hasEnded(event, earliestNowMs)),
    [events, changes, earliestNowMs],
  );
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
