import {
  createNormalizingRoadListener,
  createNormalizingStatusListener,
} from '../../src/shared/api/socketListeners';
import type {
  ReportStatusUpdate,
  RescueStatusUpdate,
  TrafficEvent,
  TravelTime,
} from '../../src/shared/api/types';
import type {
  ChangedCheckpoints,
  ClearedEvents,
  PushGateway,
  RoadListener,
  StatusChannel,
  StatusListener,
  Unsubscribe,
} from '../../src/shared/services';
import type { FakeNetwork } from './device';

/** As on a real socket, an event that is emitted while disconnected is lost. */
interface FakeSocket {
  isConnected: () => boolean;
  /** False drops the socket and keeps it down, while HTTP requests still work. */
  setReachable: (isReachable: boolean) => void;
  emitReportStatus: (update: ReportStatusUpdate) => void;
  emitRescueStatus: (update: RescueStatusUpdate) => void;
  emitAlert: (event: TrafficEvent) => void;
  emitClear: (change: ClearedEvents) => void;
  emitCheckpoints: (change: ChangedCheckpoints) => void;
  emitDelay: (travelTime: TravelTime) => void;
}

interface FakeSocketServices {
  socket: FakeSocket;
  pushGateway: PushGateway;
  statusChannel: StatusChannel;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeSocketServices(network: FakeNetwork): FakeSocketServices {
  const statusListeners = new Set<StatusListener>();
  const roadListeners = new Set<RoadListener>();
  const references = new Set<symbol>();
  let isReachable = true;
  let isConnected = false;

  function updateConnection(): void {
    const shouldBeConnected = references.size > 0 && isReachable && network.isConnected();
    if (shouldBeConnected !== isConnected) {
      isConnected = shouldBeConnected;
      [...statusListeners, ...roadListeners].forEach(listener =>
        listener.onConnectionChange(isConnected),
      );
    }
  }

  function retainConnection(): Unsubscribe {
    const reference = Symbol();
    references.add(reference);
    // A real socket connects asynchronously.
    queueMicrotask(updateConnection);
    return () => {
      references.delete(reference);
      updateConnection();
    };
  }

  function notifyListeners<Listener>(
    listeners: Set<Listener>,
    call: (listener: Listener) => void,
  ): void {
    if (isConnected) {
      listeners.forEach(call);
    }
  }

  network.subscribe(() => queueMicrotask(updateConnection));

  return {
    socket: {
      isConnected: () => isConnected,
      setReachable: value => {
        isReachable = value;
        updateConnection();
      },
      emitReportStatus: update =>
        notifyListeners(statusListeners, listener => listener.onReportStatus(update)),
      emitRescueStatus: update =>
        notifyListeners(statusListeners, listener => listener.onRescueStatus(update)),
      emitAlert: event => notifyListeners(roadListeners, listener => listener.onEvent(event)),
      emitClear: change =>
        notifyListeners(roadListeners, listener => listener.onEventsCleared(change)),
      emitCheckpoints: change =>
        notifyListeners(roadListeners, listener => listener.onCheckpointsChanged(change)),
      emitDelay: time => notifyListeners(roadListeners, listener => listener.onDelayChanged(time)),
    },
    pushGateway: {
      registerDevice: retainConnection,
      subscribe: listener => addListener(roadListeners, createNormalizingRoadListener(listener)),
    },
    statusChannel: {
      connect: retainConnection,
      subscribe: listener =>
        addListener(statusListeners, createNormalizingStatusListener(listener)),
    },
  };
}
