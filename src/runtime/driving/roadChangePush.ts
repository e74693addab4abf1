import { hashKey } from '@tanstack/react-query';

import { SECOND_MS } from '../../shared/constants/units';
import type { RoadListener, Unsubscribe } from '../../shared/services';
import { isWithinAge } from '../../shared/utils/isWithinAge';
import type { AppStore } from '../../store/appStore';
import { invalidateCameraFrames } from '../../store/cameraFramesQuery';
import { refreshQuery } from '../../store/queries';
import { filterChanges, type RoadChanges, setChange } from '../../store/roadChangesStore';
import { isLocatedOnRoad } from '../../store/trackingStore';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { removeCameraPictures } from './hiddenCamera';

/** The server and its proxy cache a reply for a few seconds, well under this. */
const MAX_REPLY_AGE_MS = 30 * SECOND_MS;
const SECOND_CATCH_UP_DELAY_MS = MAX_REPLY_AGE_MS + SECOND_MS;

type ChangeListener = Omit<RoadListener, 'onCameraHidden' | 'onConnectionChange'>;

function createChangeListener({ roadChanges }: AppStore): ChangeListener {
  return {
    onEvent: event => {
      const { events } = roadChanges.getState();
      roadChanges.setState({ events: setChange(events, event.id, event) });
    },
    onEventsCleared: ({ eventIds }) => {
      let { events } = roadChanges.getState();
      for (const id of eventIds) {
        events = setChange(events, id, null);
      }
      roadChanges.setState({ events });
    },
    onCheckpointsChanged: change => {
      let { checkpoints } = roadChanges.getState();
      for (const id of change.removedIds) {
        checkpoints = setChange(checkpoints, id, null);
      }
      for (const checkpoint of change.checkpoints) {
        checkpoints = setChange(checkpoints, checkpoint.id, checkpoint);
      }
      roadChanges.setState({ checkpoints });
    },
    onDelayChanged: time => {
      const { travelTimes } = roadChanges.getState();
      roadChanges.setState({ travelTimes: setChange(travelTimes, time.segmentId, time) });
    },
  };
}

/** After each successful poll of `queryKey`, drops the changes that its reply must contain. */
function discardPolledChanges(
  { queryClient, roadChanges }: AppStore,
  kind: keyof RoadChanges,
  queryKey: string[],
): Unsubscribe {
  let requestedAtMs = Date.now();

  function mayBeNewerThanReply(receivedAtMs: number): boolean {
    return isWithinAge(receivedAtMs, requestedAtMs, MAX_REPLY_AGE_MS);
  }

  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.query.queryHash !== hashKey(queryKey)) {
      return;
    }
    if (event.action.type === 'fetch') {
      requestedAtMs = Date.now();
    } else if (event.action.type === 'success') {
      roadChanges.setState(changes => ({
        [kind]: filterChanges<unknown>(changes[kind], mayBeNewerThanReply),
      }));
    }
  });
}

/** Receives the road's changes without a poll, while the driver is on the road. */
export function startRoadChangePush({ services, store }: RuntimeContext): Unsubscribe {
  const { pushGateway } = services;
  const { queryClient, queries } = store;
  let unregisterDevice: Unsubscribe | undefined;
  let catchUpTimer: ReturnType<typeof setTimeout> | undefined;

  function isOnRoad(): boolean {
    return isLocatedOnRoad(store.tracking.getState());
  }

  function updateRegistration(): void {
    if (isOnRoad()) {
      unregisterDevice ??= pushGateway.registerDevice(store.deviceId);
    } else {
      unregisterDevice?.();
      unregisterDevice = undefined;
    }
  }

  function fetchMissedChanges(): void {
    void refreshQuery(queryClient, queries.staticData);
    void refreshQuery(queryClient, queries.events);
    void refreshQuery(queryClient, queries.travelTimes);
  }

  /** The first replies may have been cached before the connection opened, so they are repeated. */
  function handleConnectionChange(isConnected: boolean): void {
    clearTimeout(catchUpTimer);
    if (isConnected && isOnRoad()) {
      void invalidateCameraFrames(queryClient);
      fetchMissedChanges();
      catchUpTimer = setTimeout(fetchMissedChanges, SECOND_CATCH_UP_DELAY_MS);
    }
  }

  return combineUnsubscribes(
    store.tracking.subscribe(updateRegistration),
    pushGateway.subscribe({
      ...createChangeListener(store),
      onCameraHidden: ({ cameraId }) => removeCameraPictures(store, cameraId),
      onConnectionChange: handleConnectionChange,
    }),
    discardPolledChanges(store, 'events', queries.events.queryKey),
    discardPolledChanges(store, 'checkpoints', queries.staticData.queryKey),
    discardPolledChanges(store, 'travelTimes', queries.travelTimes.queryKey),
    () => unregisterDevice?.(),
    () => clearTimeout(catchUpTimer),
  );
}
