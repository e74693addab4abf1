import type { RoadNetwork, Route } from '../../../domain/road/network';
import { selectSections } from '../../../domain/travelTimes';
import type { RoadSegment } from '../../../shared/api/types';
import type { RoadSection } from '../../../shared/types/traffic';

export interface SectionGroup {
  /** In driving order, and never empty. */
  data: RoadSection[];
}

/** The sections of `selectedRoute`, then those that each other route of its direction adds. */
export function groupSections(
  network: RoadNetwork,
  selectedRoute: Route,
  sections: RoadSection[],
): SectionGroup[] {
  const otherRoutes = network.routes.filter(
    route => route.direction === selectedRoute.direction && route !== selectedRoute,
  );
  const listedSegments = new Set<RoadSegment>();
  return [selectedRoute, ...otherRoutes]
    .map(route => {
      const spans = route.spans.filter(({ segment }) => !listedSegments.has(segment));
      spans.forEach(({ segment }) => listedSegments.add(segment));
      return { data: selectSections(sections, spans) };
    })
    .filter(group => group.data.length > 0);
}
