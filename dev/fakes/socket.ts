import {
  createNormalizingRoadListener,
  createNormalizingStatusListener,
} from '../../src/shared/api/socketListeners';
import type { ServerEvents } from '../../src/shared/api/socketServices';
import type {
  PushGateway,
  RoadListener,
  StatusChannel,
  StatusListener,
  Unsubscribe,
} from '../../src/shared/services';
import type { FakeNetwork } from './device';

type Payloads = { [Name in keyof ServerEvents]: Parameters<ServerEvents[Name]>[0] };

export type EmitServerEvent = <Name extends keyof Payloads>(
  name: Name,
  payload: Payloads[Name],
) => void;

/** As on a real socket, an event that is emitted while disconnected is lost. */
interface FakeSocket {
  isConnected: () => boolean;
  /** False drops the socket and keeps it down, while HTTP requests still work. */
  setReachable: (isReachable: boolean) => void;
  emit: EmitServerEvent;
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

  const handlers: { [Name in keyof Payloads]: (payload: Payloads[Name]) => void } = {
    'report:status': update => statusListeners.forEach(listener => listener.onReportStatus(update)),
    'rescue:status': update => statusListeners.forEach(listener => listener.onRescueStatus(update)),
    'road:alert': event => roadListeners.forEach(listener => listener.onEvent(event)),
    'road:clear': change => roadListeners.forEach(listener => listener.onEventsCleared(change)),
    'road:checkpoints': change =>
      roadListeners.forEach(listener => listener.onCheckpointsChanged(change)),
    'road:delay': time => roadListeners.forEach(listener => listener.onDelayChanged(time)),
    'camera:hidden': camera => roadListeners.forEach(listener => listener.onCameraHidden(camera)),
  };

  network.subscribe(() => queueMicrotask(updateConnection));

  return {
    socket: {
      isConnected: () => isConnected,
      setReachable: value => {
        isReachable = value;
        updateConnection();
      },
      emit: (name, payload) => {
        if (isConnected) {
          handlers[name](payload);
        }
      },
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
