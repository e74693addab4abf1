/** The warnings that apply at a position. `hazardAlerts.ts` decides which of them fire. */
import { getSeverity } from '../events';
import { JUNCTION_TOLERANCE_M } from '../road/offsets';
import type { RoadPosition } from '../road/position';
import { isMoving, type VehicleState } from '../tracking/vehicleState';
import type { ExitAdvice } from './exitAdvice';
import {
  findMostSerious,
  getWarningDistanceM,
  type Hazard,
  type HazardGroup,
  isWrongWayDriver,
  RANGE_TOLERANCE_M,
  SAME_HAZARD_DISTANCE_M,
  WARNING_DISTANCE_M,
} from './hazardGroups';
import type { HazardIndex } from './hazardIndex';
import { getItemsNear } from './rangeIndex';
import type { EventAhead, HazardContent } from './types';

/** A driver who is this fast inside a hazard's range has not met the hazard yet. */
const MIN_APPROACH_SPEED_KMH = 50;
/** At a standstill, a nearer hazard is in sight, and may be the driver's own car. */
const MIN_STANDSTILL_WARNING_DISTANCE_M = 100;
/** Added to the severity of the cause, which is below 100, so that the reason ranks first. */
const REASON_SEVERITIES: Record<ExitAdvice['reason'], number> = {
  delay: 0,
  commute_exit_closed: 100,
  closure: 200,
};

export interface HazardWarning extends HazardContent {
  /** Identify its subject. Two warnings that share a key are about the same thing. */
  keys: string[];
  /** A greater one on the same subject warns again. */
  severity: number;
  /** The offset at which the driver meets the subject. */
  startM: number;
  /** The offset beyond which the subject is behind the driver. */
  endM: number;
  canFire: boolean;
}

function getEventAhead({ event, startM }: Hazard, { offsetM }: RoadPosition): EventAhead {
  return { event, distanceM: Math.max(0, startM - offsetM) };
}

function findExitWarning(advice: ExitAdvice, position: RoadPosition): HazardWarning | undefined {
  const { key, exit, reason, cause, location, delayMinutes } = advice;
  const distanceM = exit.offsetM - position.offsetM;
  if (distanceM < 0 || distanceM > WARNING_DISTANCE_M + RANGE_TOLERANCE_M) {
    return undefined;
  }
  return {
    keys: [key],
    severity: REASON_SEVERITIES[reason] + (cause ? getSeverity(cause.event) : 0),
    startM: Math.max(exit.offsetM, cause?.startM ?? exit.offsetM),
    endM: exit.offsetM,
    canFire: distanceM <= WARNING_DISTANCE_M,
    distanceM,
    subject: cause ? getEventAhead(cause, position) : null,
    precedingEvent: null,
    lastExitName: exit.name,
    delayMinutes,
    location,
  };
}

function canFireWarning(hazard: Hazard, vehicle: VehicleState): boolean {
  const { offsetM, speedKmh } = vehicle.position;
  const distanceM = hazard.startM - offsetM;
  const minDistanceM = isMoving(vehicle) ? 0 : MIN_STANDSTILL_WARNING_DISTANCE_M;
  if (distanceM >= minDistanceM || isWrongWayDriver(hazard)) {
    return distanceM <= getWarningDistanceM(hazard);
  }
  // A queue's tail can jump past the driver, and a driver can join the road inside a hazard.
  return speedKmh >= MIN_APPROACH_SPEED_KMH && hazard.endM - offsetM >= SAME_HAZARD_DISTANCE_M;
}

/** The warning at the last exit has named this hazard, so the next one waits for that exit. */
function isAnnouncedAtExit(hazard: Hazard, exitAdvice: ExitAdvice[], offsetM: number): boolean {
  return exitAdvice.some(
    ({ exit, cause }) =>
      exit.offsetM >= offsetM &&
      hazard.startM >= exit.offsetM - JUNCTION_TOLERANCE_M &&
      cause !== undefined &&
      Math.abs(hazard.startM - cause.startM) <= SAME_HAZARD_DISTANCE_M &&
      getSeverity(hazard.event) <= getSeverity(cause.event),
  );
}

function findGroupWarning(
  group: HazardGroup,
  exitAdvice: ExitAdvice[],
  vehicle: VehicleState,
): HazardWarning | undefined {
  const { position } = vehicle;
  const { offsetM } = position;
  const remaining = group.filter(({ endM }) => endM >= offsetM);
  const inRange = remaining
    .filter(hazard => hazard.startM - offsetM <= getWarningDistanceM(hazard) + RANGE_TOLERANCE_M)
    .filter(hazard => !isAnnouncedAtExit(hazard, exitAdvice, offsetM));
  const first = inRange.find(hazard => canFireWarning(hazard, vehicle)) ?? inRange[0];
  const mostSerious = first && findMostSerious(remaining);
  if (!first || !mostSerious) {
    return undefined;
  }

  const nearest = getEventAhead(first, position);
  const subject = getEventAhead(mostSerious, position);
  const isSubjectFurther = subject.distanceM - nearest.distanceM > SAME_HAZARD_DISTANCE_M;
  return {
    keys: group.map(({ event }) => `event:${event.id}`),
    severity: getSeverity(subject.event),
    startM: Math.min(...group.map(({ startM }) => startM)),
    endM: Math.max(...group.map(({ endM }) => endM)),
    canFire: canFireWarning(first, vehicle),
    distanceM: nearest.distanceM,
    subject: isSubjectFurther ? subject : { ...subject, distanceM: nearest.distanceM },
    precedingEvent: isSubjectFurther ? first.event : null,
    lastExitName: null,
    delayMinutes: null,
    location: first.event,
  };
}

/** Most severe first. A hazard before the fork appears once for each possible route. */
export function getHazardWarnings(index: HazardIndex, vehicle: VehicleState): HazardWarning[] {
  const { position } = vehicle;
  const warnings = position.possibleRoutes.flatMap(route => {
    const hazards = index.get(route);
    if (!hazards) {
      return [];
    }
    const groups = getItemsNear(hazards.groups, position.offsetM);
    const { exitAdvice } = hazards;
    return [
      ...groups.map(group => findGroupWarning(group, exitAdvice, vehicle)),
      ...exitAdvice.map(advice => findExitWarning(advice, position)),
    ].filter(warning => warning !== undefined);
  });
  return warnings.sort((first, second) => second.severity - first.severity);
}
