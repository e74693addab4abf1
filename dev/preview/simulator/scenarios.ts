import { WARNING_DISTANCE_M } from '../../../src/domain/alerts/hazardGroups';
import { isCheckpointActive } from '../../../src/domain/checkpoints';
import type { Route } from '../../../src/domain/road/network';
import { getRoadPointAt } from '../../../src/domain/road/offsets';
import { getPointsOnRoute } from '../../../src/domain/road/ordering';
import type { Checkpoint, StaticData } from '../../../src/shared/api/types';
import { GRANTED_PERMISSIONS } from '../../fakes/location';
import type { ManualKind } from '../../feed-simulator/manualKinds';
import type { PreviewPhone } from '../main';
import { changePermissions } from './phoneSettings';
import type { Vehicle } from './vehicle';

/** A few seconds of driving before the alert, in which the app detects the road. */
const LEAD_DISTANCE_M = 100;
const FORK_LEAD_DISTANCE_M = 400;

export interface Simulation {
  phone: PreviewPhone;
  staticData: StaticData;
  vehicle: Vehicle;
}

/** On a first launch, completes onboarding with every permission, so that one click is enough. */
function skipOnboarding(phone: PreviewPhone): void {
  const { settings } = phone.runtime.store;
  if (!settings.getState().hasCompletedOnboarding) {
    changePermissions(phone, GRANTED_PERMISSIONS);
    settings.setState({ hasCompletedOnboarding: true });
  }
}

/** The next one ahead; otherwise the first of this route; otherwise any. */
function selectCheckpoint(
  { vehicle }: Simulation,
  candidates: Checkpoint[],
): Checkpoint | undefined {
  const { route, offsetM } = vehicle.state.getState();
  const onRoute = getPointsOnRoute(candidates, route);
  const next = onRoute.find(point => point.offsetM >= offsetM) ?? onRoute[0];
  return next?.item ?? candidates[0];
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
  const { phone, vehicle } = simulation;
  const checkpoint = selectCheckpoint(simulation, candidates);
  if (!checkpoint) {
    return;
  }
  skipOnboarding(phone);
  const { alertLog, settings } = phone.runtime.store;
  // Otherwise the app stays silent at a checkpoint that it announced in the last 10 minutes.
  alertLog.setState({ entries: [] });
  const distanceM = settings.getState().alertDistanceM + LEAD_DISTANCE_M;
  vehicle.driveTowards(checkpoint, distanceM);
}

/** The routes on which a branch leaves the main line. */
export function findForkRoutes({ vehicle }: Simulation): Route[] {
  return vehicle.network.routes.filter(({ branch, segments }) => branch && !segments[0]?.branch);
}

/** Starts just before the fork of `route`, and takes its branch. */
export function takeBranch({ phone, vehicle }: Simulation, route: Route): void {
  const firstBranchSpan = route.spans.find(({ segment }) => segment.branch !== null);
  if (firstBranchSpan) {
    skipOnboarding(phone);
    vehicle.driveTowards(getRoadPointAt(route, firstBranchSpan.startM), FORK_LEAD_DISTANCE_M);
  }
}

/** Resolves to the outcome, for the activity log. */
function sendToFeedSimulator(request: RequestInit): Promise<string> {
  return fetch('/feed-simulator/events', request).then(
    response => (response.ok ? 'sent' : `refused with HTTP status ${response.status}`),
    (error: Error) => `not sent: ${error.message}`,
  );
}

export async function publishAhead(
  simulation: Simulation,
  kind: ManualKind,
  label: string,
): Promise<void> {
  const { phone, vehicle } = simulation;
  startDriving(simulation);
  const { alertDistanceM } = phone.runtime.store.settings.getState();
  const warningDistanceM = kind === 'checkpoint' ? alertDistanceM : WARNING_DISTANCE_M;
  const point = vehicle.getPointAhead(warningDistanceM + LEAD_DISTANCE_M);
  const body = JSON.stringify({ kind, ...point });
  const outcome = await sendToFeedSimulator({ method: 'POST', body });
  phone.activityLog.addEntry(`${label} at km ${point.km.toFixed(1)} ${outcome}`);
}

export async function clearPublishedEvents({ phone }: Simulation): Promise<void> {
  phone.activityLog.addEntry(`Clearing ${await sendToFeedSimulator({ method: 'DELETE' })}`);
}
