import type { Services, Unsubscribe } from '../shared/services';
import { createAppStore } from '../store/appStore';
import { startClockCorrection } from './clockCorrection';
import { type CommuteCommands, createCommuteCommands } from './commands/commuteCommands';
import { createSessionCommands, type SessionCommands } from './commands/sessionCommands';
import { createSettingsCommands, type SettingsCommands } from './commands/settingsCommands';
import { startCommuteReversal } from './commuteReversal';
import type { RuntimeContext } from './context';
import { startNotifier } from './driving/notifier';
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

/** If one part throws, the parts that had started are stopped. */
function startParts(context: RuntimeContext): Runtime {
  const stopFunctions: Unsubscribe[] = [];
  const stop = (): void => [...stopFunctions].reverse().forEach(stopPart => stopPart());

  try {
    stopFunctions.push(startSessionSync(context));
    stopFunctions.push(startClockCorrection(context));
    stopFunctions.push(startPolling(context));
    const permissions = startPermissions(context);
    stopFunctions.push(permissions.stop);
    const notifier = startNotifier(context);
    stopFunctions.push(notifier.stop);
    const driving = startDriving(context, notifier);
    stopFunctions.push(driving.stop);
    const submissions = startSubmissions(context, notifier);
    stopFunctions.push(submissions.stop);
    const commute = createCommuteCommands(context);
    stopFunctions.push(startCommuteReversal(context, commute));

    return {
      ...context,
      commute,
      driving,
      permissions,
      session: createSessionCommands(context),
      settings: createSettingsCommands(context),
      submissions,
      stop,
    };
  } catch (error) {
    stop();
    throw error;
  }
}

/** Starts everything that must keep working while no component is mounted. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const context = { services, store: await createAppStore(services) };
  try {
    return startParts(context);
  } catch (error) {
    // Cached data that makes the start fail would otherwise never be replaced.
    services.logger.warn('Cannot start with the query cache', error);
    context.store.queryClient.clear();
    return startParts(context);
  }
}
