import type { Services } from '../shared/services';
import { attemptCall } from './driving/serviceCalls';
import { showStartFailureNotice } from './location/statusNotices';
import { type Runtime, startRuntime } from './startRuntime';

export interface Launcher {
  services: Services;
  /** Starts the runtime once, however often it is called. Only a failed start is repeated. */
  launchRuntime: () => Promise<Runtime>;
}

export function createLauncher(services: Services): Launcher {
  let runtimePromise: Promise<Runtime> | null = null;

  function launchRuntime(): Promise<Runtime> {
    if (!runtimePromise) {
      runtimePromise = startRuntime(services);
      runtimePromise.catch((error: unknown) => {
        services.logger.warn('Cannot start the runtime', error);
        runtimePromise = null;
        // After a wake-up, its notification would say that alerts are on.
        void attemptCall(services.logger, 'stop the service', services.foregroundService.stop);
        if (!services.appState.isForeground()) {
          void attemptCall(services.logger, 'announce the failed start', () =>
            showStartFailureNotice(services),
          );
        }
      });
    }
    return runtimePromise;
  }

  return { services, launchRuntime };
}
