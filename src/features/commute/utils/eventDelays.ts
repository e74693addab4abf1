import { getCoveredSpans } from '../../../domain/coveredSpans';
import { compareBySeverity } from '../../../domain/events';
import type { RoadNetwork } from '../../../domain/road/network';
import { getTravelTotal, selectSections } from '../../../domain/travelTimes';
import type { TrafficEvent } from '../../../shared/api/types';
import type { RoadSection } from '../../../shared/types/traffic';

/** Minutes by event id. A section's delay counts once, for the most serious event in it. */
export function getEventDelays(
  network: RoadNetwork,
  events: TrafficEvent[],
  sections: RoadSection[],
): Map<string, number> {
  const delaysByEventId = new Map<string, number>();
  let remainingSections = sections;
  for (const event of [...events].sort(compareBySeverity)) {
    const eventSections = selectSections(remainingSections, getCoveredSpans(network, event));
    delaysByEventId.set(event.id, getTravelTotal(eventSections).delayMinutes);
    remainingSections = remainingSections.filter(section => !eventSections.includes(section));
  }
  return delaysByEventId;
}
