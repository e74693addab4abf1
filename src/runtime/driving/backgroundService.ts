import type { RuntimeContext } from '../context';
import { attemptCall, createTaskQueue } from './serviceCalls';

interface BackgroundService {
  /** Starts the service if the app is visible. Android refuses a start from the background. */
  start: () => void;
  stop: () => void;
}

/** Runs the foreground service, and records a failure to start it in the permissions store. */
export function createBackgroundService({ services, store }: RuntimeContext): BackgroundService {
  const { foregroundService, logger } = services;
  const enqueueTask = createTaskQueue(logger, 'stop the foreground service');
  let isRequested = false;

  async function startService(): Promise<void> {
    if (!store.session.getState().isForeground) {
      return;
    }
    const notification = store.i18n.t('notifications.service', { returnObjects: true });
    const hasStarted = await attemptCall(logger, 'start the foreground service', () =>
      foregroundService.start(notification),
    );
    store.permissions.setState({ hasBackgroundServiceFailed: !hasStarted });
  }

  return {
    start: () => {
      isRequested = true;
      enqueueTask(startService);
    },
    stop: () => {
      if (isRequested) {
        isRequested = false;
        enqueueTask(() => foregroundService.stop());
      }
    },
  };
}
