import type { MockData } from '../../dev/mock-server/mockData';
import { createEvent } from '../../dev/testing/factories';
import type { TrafficEvent } from '../../src/shared/api/types';

/** Adds a closure of the main line towards Livorno, and closes its sections as the server does. */
export function addClosure(
  data: MockData,
  fields: Pick<TrafficEvent, 'startKm' | 'endKm'> & Partial<TrafficEvent>,
): void {
  data.events.push(createEvent({ type: 'closure', ...fields }));
  const closedIds = data.segments
    .filter(({ branch, direction }) => branch === null && direction === 'W')
    .filter(({ startKm, endKm }) => startKm < fields.endKm && endKm > fields.startKm)
    .map(({ id }) => id);
  for (const travelTime of data.travelTimes) {
    if (closedIds.includes(travelTime.segmentId)) {
      travelTime.speedState = 'closed';
    }
  }
}
