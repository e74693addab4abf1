import type { Unsubscribe } from '../../shared/services';
import { addPushedEvent } from '../../store/pushedEvents';
import { refreshQuery } from '../../store/queries';
import { combineUnsubscribes, type RuntimeContext } from '../context';

/** Brings new hazards into the events cache without a poll, while the driver is on the road. */
export function startRoadAlertPush({ services, store }: RuntimeContext): Unsubscribe {
  const { pushGateway, statusChannel } = services;
  let unregisterDevice: Unsubscribe | undefined;

  function isOnRoad(): boolean {
    return store.tracking.getState().position !== null;
  }

  function updateRegistration(): void {
    if (isOnRoad()) {
      unregisterDevice ??= pushGateway.registerDevice(store.deviceId);
    } else {
      unregisterDevice?.();
      unregisterDevice = undefined;
    }
  }

  /** The server does not replay what it broadcast while the socket was closed. */
  function handleConnectionChange(isConnected: boolean): void {
    if (isConnected && isOnRoad()) {
      void refreshQuery(store.queryClient, store.queries.events);
    }
  }

  return combineUnsubscribes(
    store.tracking.subscribe(updateRegistration),
    pushGateway.subscribeToAlerts(event => addPushedEvent(store.queryClient, event)),
    statusChannel.subscribe({
      onConnectionChange: handleConnectionChange,
      onReportStatus: () => undefined,
      onRescueStatus: () => undefined,
    }),
    () => unregisterDevice?.(),
  );
}
