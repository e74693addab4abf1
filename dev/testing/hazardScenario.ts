import { evaluateAlerts, INITIAL_RULE_STATE } from '../../src/domain/alerts/evaluateAlerts';
import type { HazardAlert } from '../../src/domain/alerts/types';
import type { CommuteJunctions } from '../../src/domain/commute';
import { getRoadNetwork } from '../../src/domain/road/network';
import type { RoadSegment, TrafficEvent, TravelTime } from '../../src/shared/api/types';
import {
  createRoadData,
  createVehicleState,
  TEST_ALERT_SETTINGS,
  TEST_SEGMENTS,
  type VehicleOptions,
} from './trackingFactories';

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

/** Runs the alert rules once for each of `steps`. */
export function evaluateHazardSteps(
  initialEvents: TrafficEvent[],
  steps: HazardStep[],
  { segments = TEST_SEGMENTS, travelTimes = [], commuteJunctions }: HazardRoad = {},
): HazardOutcome {
  const receivedAtMs = Date.now();
  const outcome: HazardOutcome = { firedAtKms: [], firedAlerts: [], openAlerts: [] };
  let ruleState = INITIAL_RULE_STATE;
  let currentEvents = initialEvents;
  for (const { events, hazardAlerts = true, ...step } of steps) {
    currentEvents = events ?? currentEvents;
    const nowMs = receivedAtMs + (step.timeMs ?? 0);
    const roadData = createRoadData({
      segments,
      events: currentEvents.map(event => ({ event, receivedAtMs })),
      travelTimes,
      commuteJunctions: commuteJunctions ?? null,
      nowMs,
    });
    const evaluation = evaluateAlerts(ruleState, {
      vehicle: step.km === undefined ? null : createVehicleState(step, getRoadNetwork(segments)),
      roadData,
      settings: { ...TEST_ALERT_SETTINGS, hazardAlerts },
      nowMs,
    });
    ({ ruleState } = evaluation);
    const firedAlerts = evaluation.firedAlerts.filter(alert => alert.type === 'hazard');
    outcome.firedAtKms.push(...firedAlerts.map(() => step.km));
    outcome.firedAlerts.push(...firedAlerts);
    outcome.openAlerts = evaluation.hazardAlerts;
  }
  return outcome;
}

/** One step every 100 m of the main line, in direction W. */
export function getWestboundSteps(fromKm: number, toKm: number): HazardStep[] {
  const length = Math.round((toKm - fromKm) * 10) + 1;
  return Array.from({ length }, (_, index) => ({ km: (fromKm * 10 + index) / 10 }));
}
