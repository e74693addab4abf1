import type { Direction } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';
import { isWithinAge } from '../../shared/utils/isWithinAge';
import { hasEnded } from '../events';
import { getDistanceAheadM } from '../roadOrder';
import { hasPassed, type Progress } from '../tracking/progress';
import { isTooRecentToRepeat } from './alertLog';
import type { HazardIndex, HazardTarget } from './hazardIndex';
import { findPointsWithin } from './pointIndex';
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
  progress: Progress | null;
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
  { progress, hazards, nowMs }: HazardInput,
): HazardPass[] {
  return passes.flatMap(pass => {
    if (progress?.position.direction !== pass.direction) {
      return !pass.isReached && isTooRecentToRepeat(pass.firedAtMs, nowMs) ? [pass] : [];
    }
    const target = pass.isReached ? undefined : findTarget(pass, hazards);
    return target && hasPassed(progress, target.km) ? [{ ...pass, isReached: true }] : [pass];
  });
}

function isEligible(
  target: HazardTarget,
  progress: Progress,
  { hazards, nowMs }: HazardInput,
): boolean {
  const { event, receivedAtMs } = target;
  const nextTarget = hazards.byEventId.get(event.id)?.find(({ km }) => !hasPassed(progress, km));
  return (
    target === nextTarget &&
    !hasPassed(progress, event.startKm) &&
    !hasEnded(event, nowMs) &&
    isWithinAge(receivedAtMs, nowMs, MAX_EVENT_AGE_MS)
  );
}

export function evaluateHazards(previousPasses: HazardPass[], input: HazardInput): HazardResult {
  const { progress, hazards, settings, nowMs } = input;
  const passes = getOngoingPasses(previousPasses, input);
  const firedAlerts: FiredAlert[] = [];
  if (!progress || progress.signal === 'lost' || !settings.hazardAlerts) {
    return { passes, firedAlerts };
  }

  const targetsInRange = findPointsWithin(hazards.byKm, progress.position, HAZARD_DISTANCE_M);
  for (const { item, distanceM } of targetsInRange) {
    const hasFired = passes.some(pass => pass.eventId === item.event.id);
    if (!hasFired && isEligible(item, progress, input)) {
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
  const { progress, hazards, settings, nowMs } = input;
  if (!progress || !settings.hazardAlerts) {
    return [];
  }
  const alerts: HazardAlert[] = [];
  for (const pass of passes) {
    const target = pass.isReached || pass.isDismissed ? undefined : findTarget(pass, hazards);
    if (target?.direction === progress.position.direction && !hasEnded(target.event, nowMs)) {
      const { event, exitName, km } = target;
      const distanceM = Math.max(0, getDistanceAheadM(progress.position, km));
      alerts.push({ event, exitName, distanceM, initialDistanceM: pass.initialDistanceM });
    }
  }
  return alerts.sort((first, second) => first.distanceM - second.distanceM);
}
