import type { Direction } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';
import { isWithinAge } from '../../shared/utils/isWithinAge';
import { hasEnded } from '../events';
import { findPointsWithin } from '../road/pointIndex';
import { findDistanceAheadM } from '../road/position';
import { getStartPoint } from '../road/roadPoint';
import { isStillAhead, type VehicleState } from '../tracking/vehicleState';
import { isTooRecentToRepeat } from './alertLog';
import type { HazardIndex, HazardTarget } from './hazardIndex';
import type { AlertSettings, FiredAlert, HazardAlert } from './types';

const HAZARD_DISTANCE_M = 2_000;
export const MAX_EVENT_AGE_MS = 30 * MINUTE_MS;

/** Lasts while the driver stays on the carriageway, so that an event that moves alerts once. */
export interface HazardPass {
  eventId: string;
  direction: Direction;
  firedAtMs: number;
  initialDistanceM: number;
  isTargetAnExit: boolean;
  isReached: boolean;
  isDismissed: boolean;
}

interface HazardInput {
  /** Null while the driver is off the road. */
  vehicle: VehicleState | null;
  hazards: HazardIndex;
  settings: AlertSettings;
  nowMs: number;
}

interface HazardResult {
  passes: HazardPass[];
  firedAlerts: FiredAlert[];
}

function findTarget(pass: HazardPass, hazards: HazardIndex): HazardTarget | undefined {
  const targets = hazards.byEventId.get(pass.eventId) ?? [];
  const target = pass.isTargetAnExit ? targets[0] : targets[targets.length - 1];
  return target?.direction === pass.direction ? target : undefined;
}

/** An unfinished pass outlives a short GPS excursion from the road, which would repeat its alert. */
function getOngoingPasses(
  passes: HazardPass[],
  { vehicle, hazards, nowMs }: HazardInput,
): HazardPass[] {
  return passes.flatMap(pass => {
    if (vehicle?.position.direction !== pass.direction) {
      return !pass.isReached && isTooRecentToRepeat(pass.firedAtMs, nowMs) ? [pass] : [];
    }
    const target = pass.isReached ? undefined : findTarget(pass, hazards);
    return target && !isStillAhead(vehicle, target) ? [{ ...pass, isReached: true }] : [pass];
  });
}

function isEligible(
  target: HazardTarget,
  vehicle: VehicleState,
  { hazards, nowMs }: HazardInput,
): boolean {
  const { event, receivedAtMs } = target;
  const nextTarget = hazards.byEventId.get(event.id)?.find(other => isStillAhead(vehicle, other));
  return (
    target === nextTarget &&
    isStillAhead(vehicle, getStartPoint(event)) &&
    !hasEnded(event, nowMs) &&
    isWithinAge(receivedAtMs, nowMs, MAX_EVENT_AGE_MS)
  );
}

export function evaluateHazards(previousPasses: HazardPass[], input: HazardInput): HazardResult {
  const { vehicle, hazards, settings, nowMs } = input;
  const passes = getOngoingPasses(previousPasses, input);
  const firedAlerts: FiredAlert[] = [];
  if (!vehicle || vehicle.signal === 'lost' || !settings.hazardAlerts) {
    return { passes, firedAlerts };
  }

  const targetsInRange = findPointsWithin(hazards.byRoute, vehicle.position, HAZARD_DISTANCE_M);
  for (const { item, distanceM } of targetsInRange) {
    const hasFired = passes.some(pass => pass.eventId === item.event.id);
    if (!hasFired && isEligible(item, vehicle, input)) {
      const { event, direction, exitName } = item;
      firedAlerts.push({ type: 'hazard', event, distanceM, exitName });
      passes.push({
        eventId: event.id,
        direction,
        firedAtMs: nowMs,
        initialDistanceM: distanceM,
        isTargetAnExit: exitName !== null,
        isReached: false,
        isDismissed: false,
      });
    }
  }
  return { passes, firedAlerts };
}

/** The alerts that have fired and still apply, nearest first. */
export function getOpenHazardAlerts(passes: HazardPass[], input: HazardInput): HazardAlert[] {
  const { vehicle, hazards, settings, nowMs } = input;
  if (!vehicle || !settings.hazardAlerts) {
    return [];
  }
  const alerts: HazardAlert[] = [];
  for (const pass of passes) {
    const target = pass.isReached || pass.isDismissed ? undefined : findTarget(pass, hazards);
    if (target?.direction === vehicle.position.direction && !hasEnded(target.event, nowMs)) {
      const { event, exitName } = target;
      const distanceM = Math.max(0, findDistanceAheadM(vehicle.position, target) ?? 0);
      alerts.push({ event, exitName, distanceM, initialDistanceM: pass.initialDistanceM });
    }
  }
  return alerts.sort((first, second) => first.distanceM - second.distanceM);
}
