import { shallow } from 'zustand/vanilla/shallow';

import type { OngoingNotification } from '../../shared/services';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { getHazardOutage } from '../driving/hazardOutage';
import { attemptCall, createTaskQueue } from '../driving/serviceCalls';
import { getUpcomingTexts } from '../driving/upcomingTexts';

interface BackgroundServiceListener {
  /** The service did not start, or did not restart after the system stopped it. */
  onFailure: () => void;
  onStopPressed: () => void;
}

interface BackgroundService {
  /** Also retries after a failure. */
  start: () => void;
  stop: () => void;
  dispose: () => void;
}

/** Keeps the foreground service running between `start` and `stop`, with a current notification. */
export function createBackgroundService(
  { services, store }: RuntimeContext,
  { onFailure, onStopPressed }: BackgroundServiceListener,
): BackgroundService {
  const { foregroundService, logger } = services;
  const enqueueTask = createTaskQueue(logger, 'stop the foreground service');
  let isRequested = false;
  /** Null while the service is not known to run. */
  let shownNotification: OngoingNotification | null = null;

  function getDefaultNotification(): OngoingNotification {
    return store.i18n.t('alertStatus.ongoing', { returnObjects: true });
  }

  function getCurrentNotification(): OngoingNotification {
    const notification = { ...getDefaultNotification(), ...getUpcomingTexts(store) };
    const outage = getHazardOutage(store);
    return outage
      ? { ...notification, body: store.i18n.t(`alertStatus.${outage}.title`) }
      : notification;
  }

  async function runService(notification: OngoingNotification): Promise<void> {
    const hasStarted = await attemptCall(logger, 'start the foreground service', () =>
      foregroundService.start(notification),
    );
    shownNotification = hasStarted ? notification : null;
    store.permissions.setState({ hasBackgroundServiceFailed: !hasStarted });
    if (!hasStarted && isRequested) {
      onFailure();
    }
  }

  async function updateNotification(): Promise<void> {
    if (!isRequested || !shownNotification) {
      return;
    }
    const notification = getCurrentNotification();
    if (!shallow(notification, shownNotification)) {
      await runService(notification);
    }
  }

  async function startService(): Promise<void> {
    if (isRequested) {
      // Android names the notification channel after the title with which the service starts.
      await runService(shownNotification ?? getDefaultNotification());
      await updateNotification();
    }
  }

  /** A refused start also destroys the service, and is not repeated. */
  async function restartService(): Promise<void> {
    if (shownNotification) {
      shownNotification = null;
      await startService();
    }
  }

  function stopService(): Promise<void> {
    shownNotification = null;
    return foregroundService.stop();
  }

  function enqueueUpdate(): void {
    enqueueTask(updateNotification);
  }

  function stop(): void {
    isRequested = false;
    enqueueTask(stopService);
  }

  store.i18n.on('languageChanged', enqueueUpdate);
  return {
    start: () => {
      isRequested = true;
      enqueueTask(startService);
    },
    stop,
    dispose: combineUnsubscribes(
      foregroundService.subscribe({
        onDestroyed: () => enqueueTask(restartService),
        onStopPressed,
      }),
      store.tracking.subscribe(enqueueUpdate),
      () => store.i18n.off('languageChanged', enqueueUpdate),
      stop,
    ),
  };
}
