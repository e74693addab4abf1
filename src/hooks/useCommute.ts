import { useStore } from 'zustand';

import { isCheckpointActive } from '../domain/checkpoints';
import { findCommuteRoute, isCheckpointOnRoute, isEventOnRoute } from '../domain/commute';
import { getSections, getTravelTotal } from '../domain/travelTimes';
import type { Direction, TrafficEvent } from '../shared/api/types';
import type { RoadSection, TravelTotal } from '../shared/types/traffic';
import { useAppStore } from './useAppStore';
import { useActiveEvents, useStaticDataQuery, useTravelTimesQuery } from './useRoadData';
import { useServerNowMs } from './useServerNowMs';

export interface CommuteSummary {
  status: 'ready';
  direction: Direction;
  entry: string;
  exit: string;
  lengthKm: number;
  sections: RoadSection[];
  total: TravelTotal;
  events: TrafficEvent[];
  checkpointCount: number;
}

type Commute = CommuteSummary | { status: 'loading' | 'unset' | 'junction_removed' };

export function useCommute(): Commute {
  const junctions = useStore(useAppStore().commute, state => state.junctions);
  const { data: staticData } = useStaticDataQuery();
  const { data: travelTimes } = useTravelTimesQuery();
  const events = useActiveEvents();
  const nowMs = useServerNowMs();

  if (!staticData) {
    return { status: 'loading' };
  }
  if (!junctions) {
    return { status: 'unset' };
  }
  const route = findCommuteRoute(staticData.segments, junctions);
  if (!route) {
    return { status: 'junction_removed' };
  }

  const sections = getSections(route.segments, travelTimes ?? [], nowMs);
  const checkpoints = staticData.checkpoints.filter(
    checkpoint => isCheckpointOnRoute(checkpoint, route) && isCheckpointActive(checkpoint, nowMs),
  );
  return {
    status: 'ready',
    ...junctions,
    direction: route.direction,
    lengthKm: route.maxKm - route.minKm,
    sections,
    total: getTravelTotal(sections),
    events: events.filter(event => isEventOnRoute(event, route)),
    checkpointCount: checkpoints.length,
  };
}
