import { combineUnsubscribes, type RuntimeContext } from '../context';
import { startLocationLifecycle } from '../location/locationLifecycle';
import { createAlertDelivery } from './alertDelivery';
import { startAlertEngine } from './alertEngine';
import { startHazardOutageNotice } from './hazardOutage';
import type { Notifier } from './notifier';
import { startRoadChangePush } from './roadChangePush';

export interface DrivingController {
  dismissCheckpointAlert: () => void;
  dismissHazardAlert: () => void;
  /** Plays the checkpoint tone at the set volume. Resolves to false when it cannot be played. */
  playTestTone: () => Promise<boolean>;
  stop: () => void;
}

/** Starts tracking and alerts. */
export function startDriving(context: RuntimeContext, notifier: Notifier): DrivingController {
  const delivery = createAlertDelivery(context, notifier);
  const engine = startAlertEngine(context.store, delivery);
  const stopPush = startRoadChangePush(context);
  const stopOutageNotice = startHazardOutageNotice(context, notifier);
  const stopLocation = startLocationLifecycle(context, engine, notifier);

  return {
    dismissCheckpointAlert: engine.dismissCheckpointAlert,
    dismissHazardAlert: engine.dismissHazardAlert,
    playTestTone: delivery.playTestTone,
    stop: combineUnsubscribes(stopLocation, stopOutageNotice, stopPush, engine.stop),
  };
}
