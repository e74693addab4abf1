import { isCheckpointActive } from '../../../src/domain/checkpoints';
import {
  getKmSign,
  getPointsAhead,
  getPointsInDrivingOrder,
  type RoadPoint,
} from '../../../src/domain/roadOrder';
import type { Checkpoint, StaticData } from '../../../src/shared/api/types';
import { METRES_PER_KM } from '../../../src/shared/constants/units';
import type { Permissions } from '../../../src/shared/services';
import { GRANTED_PERMISSIONS } from '../../fakes/location';
import type { PreviewPhone } from '../main';
import type { Vehicle } from './vehicle';

/** A few seconds of driving before the alert, in which the app detects the road. */
const RUN_UP_M = 100;
/** Just beyond the distance at which a hazard alerts. */
const ACCIDENT_DISTANCE_M = 2_100;

export interface Simulation {
  phone: PreviewPhone;
  staticData: StaticData;
  vehicle: Vehicle;
}

/** A phone's permissions change in its settings app, so the app leaves and regains the screen. */
export function changePermissions({ fakes }: PreviewPhone, changes: Partial<Permissions>): void {
  const wasForeground = fakes.appState.isForeground();
  fakes.appState.setForeground(false);
  fakes.permissions.setPermissions(changes);
  fakes.appState.setForeground(wasForeground);
}

/** On a first launch, completes onboarding with every permission, so that one click is enough. */
function skipOnboarding(phone: PreviewPhone): void {
  const { settings } = phone.runtime.store;
  if (!settings.getState().hasCompletedOnboarding) {
    changePermissions(phone, GRANTED_PERMISSIONS);
    settings.setState({ hasCompletedOnboarding: true });
  }
}

/** A negative `distanceM` gives a point before `point`. */
function getPointAhead(staticData: StaticData, point: RoadPoint, distanceM: number): RoadPoint {
  const kmSign = getKmSign(staticData.segments, point.direction);
  return { direction: point.direction, km: point.km + (distanceM / METRES_PER_KM) * kmSign };
}

/** The next one ahead; otherwise the first of this direction; otherwise any. */
function selectCheckpoint(
  { staticData, vehicle }: Simulation,
  candidates: Checkpoint[],
): Checkpoint | undefined {
  const state = vehicle.state.getState();
  const kmSign = getKmSign(staticData.segments, state.direction);
  const [next] = getPointsAhead(candidates, { ...state, kmSign });
  const [first] = getPointsInDrivingOrder(candidates, staticData.segments, state.direction);
  return next?.item ?? first ?? candidates[0];
}

export function findCheckpoints(staticData: StaticData, kinds: Checkpoint['kind'][]): Checkpoint[] {
  return staticData.checkpoints.filter(
    checkpoint => kinds.includes(checkpoint.kind) && isCheckpointActive(checkpoint, Date.now()),
  );
}

export function startDriving({ phone, vehicle }: Simulation): void {
  skipOnboarding(phone);
  vehicle.state.setState({ isMoving: true });
}

export function driveToCheckpoint(simulation: Simulation, candidates: Checkpoint[]): void {
  const { phone, staticData, vehicle } = simulation;
  const checkpoint = selectCheckpoint(simulation, candidates);
  if (!checkpoint) {
    return;
  }
  skipOnboarding(phone);
  const { alertLog, settings } = phone.runtime.store;
  // Otherwise the app stays silent at a checkpoint that it announced in the last 10 minutes.
  alertLog.setState({ entries: [] });
  const distanceM = settings.getState().alertDistanceM + RUN_UP_M;
  vehicle.driveFrom(getPointAhead(staticData, checkpoint, -distanceM));
}

export async function publishAccidentAhead(simulation: Simulation): Promise<void> {
  const { phone, staticData, vehicle } = simulation;
  startDriving(simulation);
  const point = getPointAhead(staticData, vehicle.state.getState(), ACCIDENT_DISTANCE_M);
  const request = { method: 'POST', body: JSON.stringify(point) };
  const outcome = await fetch('/feed-simulator/accidents', request).then(
    response => (response.ok ? 'published' : `refused with HTTP status ${response.status}`),
    (error: Error) => `not sent: ${error.message}`,
  );
  phone.activityLog.addEntry(`Accident at km ${point.km.toFixed(1)} ${outcome}`);
}
