import { getRoadNetwork, type RoadNetwork } from '../domain/road/network';
import type { RoadSegment } from '../shared/api/types';
import { useStaticDataQuery } from './useRoadData';

const NO_SEGMENTS: RoadSegment[] = [];

/** It has no routes until the road has loaded. */
export function useRoadNetwork(): RoadNetwork {
  return getRoadNetwork(useStaticDataQuery().data?.segments ?? NO_SEGMENTS);
}
