import type { CommuteTrip } from './commute';
import { findOffsetM } from './road/offsets';
import type { RoadPoint } from './road/roadPoint';

/** A ramp can leave the carriageway this far before or after its junction's km. */
const MAX_EXIT_RAMP_DISTANCE_M = 1_000;

/** `driven` lasts for one position: the first after the driver has taken or passed the exit. */
export type CommutePhase = 'elsewhere' | 'on_trip' | 'at_exit' | 'driven';

/** `position` is null off the road. */
export function getNextCommutePhase(
  phase: CommutePhase,
  trip: CommuteTrip,
  position: RoadPoint | null,
): CommutePhase {
  const offsetM = position ? findOffsetM(trip.route, position) : undefined;
  if (offsetM === undefined) {
    return phase === 'at_exit' ? 'driven' : 'elsewhere';
  }
  const marginM = Math.min(MAX_EXIT_RAMP_DISTANCE_M, (trip.endM - trip.startM) / 2);
  if (offsetM < trip.endM - marginM) {
    return offsetM >= trip.startM ? 'on_trip' : 'elsewhere';
  }
  if (phase !== 'on_trip' && phase !== 'at_exit') {
    return 'elsewhere';
  }
  return offsetM <= trip.endM + marginM ? 'at_exit' : 'driven';
}
