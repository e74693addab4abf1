import { evaluateHazards, type HazardPass } from '../../src/domain/alerts/hazardAlerts';
import { indexRoadData } from '../../src/domain/alerts/roadData';
import type { HazardAlert } from '../../src/domain/alerts/types';
import type { CommuteJunctions } from '../../src/domain/commute';
import { getRoadNetwork } from '../../src/domain/road/network';
import type { RoadSegment, TrafficEvent, TravelTime } from '../../src/shared/api/types';
import { createVehicleState, TEST_SEGMENTS, type VehicleOptions } from './trackingFactories';

/** A step without `km` is off the road. Its `timeMs` is the time since the events were fetched. */
export interface HazardStep extends VehicleOptions {
  /** Replaces the events from this step on. */
  events?: TrafficEvent[];
  hazardAlerts?: boolean;
}

interface HazardRoad {
  segments?: RoadSegment[];
  travelTimes?: TravelTime[];
  commuteJunctions?: CommuteJunctions;
}

interface HazardOutcome {
  firedAtKms: (number | undefined)[];
  firedAlerts: HazardAlert[];
  /** After the last step. */
  openAlerts: HazardAlert[];
}

/** Runs the hazard rules once for each of `steps`. */
export function evaluateHazardSteps(
  initialEvents: TrafficEvent[],
  steps: HazardStep[],
  { segments = TEST_SEGMENTS, travelTimes = [], commuteJunctions }: HazardRoad = {},
): HazardOutcome {
  const receivedAtMs = Date.now();
  const outcome: HazardOutcome = { firedAtKms: [], firedAlerts: [], openAlerts: [] };
  let passes: HazardPass[] = [];
  let currentEvents = initialEvents;
  for (const { events, hazardAlerts = true, ...step } of steps) {
    currentEvents = events ?? currentEvents;
    const nowMs = receivedAtMs + (step.timeMs ?? 0);
    const { hazards } = indexRoadData({
      segments,
      checkpoints: [],
      events: currentEvents.map(event => ({ event, receivedAtMs })),
      travelTimes,
      commuteJunctions: commuteJunctions ?? null,
      nowMs,
    });
    const result = evaluateHazards(passes, {
      vehicle: step.km === undefined ? null : createVehicleState(step, getRoadNetwork(segments)),
      hazards,
      settings: { alertDistanceM: 500, mobileAlerts: true, hazardAlerts },
      nowMs,
    });
    passes = result.passes;
    outcome.firedAtKms.push(...result.firedAlerts.map(() => step.km));
    outcome.firedAlerts.push(...result.firedAlerts);
    outcome.openAlerts = result.openAlerts;
  }
  return outcome;
}

/** One step every 100 m of the main line, in direction W. */
export function getWestboundSteps(fromKm: number, toKm: number): HazardStep[] {
  const length = Math.round((toKm - fromKm) * 10) + 1;
  return Array.from({ length }, (_, index) => ({ km: (fromKm * 10 + index) / 10 }));
}
