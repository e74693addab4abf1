import type { Services } from '../shared/services';
import { createAppStore } from '../store/appStore';
import { combineUnsubscribes, type RuntimeContext } from './context';
import { type DrivingController, startDriving } from './driving/startDriving';
import { type OperatorController, startOperatorLink } from './operator/startOperatorLink';
import { type PermissionsController, startPermissions } from './permissions';
import { startPolling } from './polling';
import { startSessionSync } from './sessionSync';

export interface Runtime extends RuntimeContext {
  driving: DrivingController;
  operator: OperatorController;
  permissions: PermissionsController;
  stop: () => void;
}

/** Starts everything that must keep working while no component is mounted. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const context = { services, store: await createAppStore(services) };

  const stopSessionSync = startSessionSync(context);
  const stopPolling = startPolling(context);
  const permissions = startPermissions(context);
  const driving = startDriving(context);
  const operator = startOperatorLink(context);

  return {
    ...context,
    driving,
    operator,
    permissions,
    stop: combineUnsubscribes(
      operator.stop,
      driving.stop,
      permissions.stop,
      stopPolling,
      stopSessionSync,
    ),
  };
}
