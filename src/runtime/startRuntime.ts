import type { Services } from '../shared/services';
import { createAppStore } from '../store/appStore';
import { type CommuteCommands, createCommuteCommands } from './commands/commuteCommands';
import { createSessionCommands, type SessionCommands } from './commands/sessionCommands';
import { createSettingsCommands, type SettingsCommands } from './commands/settingsCommands';
import { combineUnsubscribes, type RuntimeContext } from './context';
import { type DrivingController, startDriving } from './driving/startDriving';
import { type PermissionsController, startPermissions } from './permissions';
import { startPolling } from './polling';
import { startSessionSync } from './sessionSync';
import { type SubmissionsController, startSubmissions } from './submissions/startSubmissions';

/** Each group holds the named commands through which screens change state. */
export interface Runtime extends RuntimeContext {
  commute: CommuteCommands;
  driving: DrivingController;
  permissions: PermissionsController;
  session: SessionCommands;
  settings: SettingsCommands;
  submissions: SubmissionsController;
  stop: () => void;
}

/** Starts everything that must keep working while no component is mounted. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const context = { services, store: await createAppStore(services) };

  const stopSessionSync = startSessionSync(context);
  const stopPolling = startPolling(context);
  const permissions = startPermissions(context);
  const driving = startDriving(context);
  const submissions = startSubmissions(context);

  return {
    ...context,
    commute: createCommuteCommands(context),
    driving,
    permissions,
    session: createSessionCommands(context),
    settings: createSettingsCommands(context),
    submissions,
    stop: combineUnsubscribes(
      submissions.stop,
      driving.stop,
      permissions.stop,
      stopPolling,
      stopSessionSync,
    ),
  };
}
