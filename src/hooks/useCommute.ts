import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type CommuteTrip, findCommuteTrip } from '../domain/commute';
import { getRoadNetwork } from '../domain/road/network';
import { getTravelTotal, selectSections } from '../domain/travelTimes';
import type { RoadSection, TravelTotal } from '../shared/types/traffic';
import type { CommuteState } from '../store/commuteStore';
import { useAppStore } from './useAppStore';
import { useSections, useStaticDataQuery } from './useRoadData';

export interface CommuteSummary extends CommuteTrip {
  status: 'ready';
  sections: RoadSection[];
  total: TravelTotal;
}

type Commute = CommuteSummary | { status: 'loading' | 'unset' | 'junction_removed' };

export function useCommuteState<Value>(selector: (state: CommuteState) => Value): Value {
  return useStore(useAppStore().commute, selector);
}

/** Undefined until a commute is chosen and the road has loaded, and once a junction is gone. */
export function useCommuteTrip(): CommuteTrip | undefined {
  const junctions = useCommuteState(state => state.junctions);
  const segments = useStaticDataQuery().data?.segments;
  return useMemo(
    () => segments && findCommuteTrip(getRoadNetwork(segments), junctions),
    [segments, junctions],
  );
}

export function useCommute(): Commute {
  const isChosen = useCommuteState(state => state.junctions !== null);
  const hasRoad = useStaticDataQuery().data !== undefined;
  const trip = useCommuteTrip();
  const roadSections = useSections();

  if (!hasRoad) {
    return { status: 'loading' };
  }
  if (!trip) {
    return { status: isChosen ? 'junction_removed' : 'unset' };
  }
  const sections = selectSections(roadSections, trip.spans);
  return { status: 'ready', ...trip, sections, total: getTravelTotal(sections) };
}
