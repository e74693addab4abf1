import { getCoveredSpans } from '../../../domain/coveredSpans';
import { getRoadNetwork } from '../../../domain/road/network';
import type { RoadRange } from '../../../domain/road/roadPoint';
import { useRoadLabels } from '../../../hooks/useRoadLabels';
import type { StaticData } from '../../../shared/api/types';
import { formatSegmentsRoute } from '../../../shared/utils/formatRoute';

/** "Towards Westport · Alpha › Bravo", over the sections that `range` covers. */
export function useSectionLabel({ segments }: StaticData, range: RoadRange): string {
  const { formatDirection } = useRoadLabels();
  const spans = getCoveredSpans(getRoadNetwork(segments), range);
  return [formatDirection(range), formatSegmentsRoute(spans)].filter(Boolean).join(' · ');
}
