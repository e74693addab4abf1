import { io, type Socket } from 'socket.io-client';

import type {
  ChangedCheckpoints,
  ClearedEvents,
  HiddenCamera,
  PushGateway,
  StatusChannel,
  Unsubscribe,
} from '../services';
import { createNormalizingRoadListener, createNormalizingStatusListener } from './socketListeners';
import type { ReportStatusUpdate, RescueStatusUpdate, TrafficEvent, TravelTime } from './types';

const MIN_RECONNECTION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 30_000;

export interface ServerEvents {
  'report:status': (update: ReportStatusUpdate) => void;
  'rescue:status': (update: RescueStatusUpdate) => void;
  'road:alert': (event: TrafficEvent) => void;
  'road:clear': (change: ClearedEvents) => void;
  'road:checkpoints': (change: ChangedCheckpoints) => void;
  'road:delay': (travelTime: TravelTime) => void;
  'camera:hidden': (camera: HiddenCamera) => void;
}

interface SocketServices {
  pushGateway: PushGateway;
  statusChannel: StatusChannel;
}

/** Both services share one Socket.IO connection, which is open while either needs it. */
export function createSocketServices(baseUrl: string): SocketServices {
  const socket: Socket<ServerEvents> = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelay: MIN_RECONNECTION_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  const references = new Set<symbol>();
  let rejectionCount = 0;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  /** Socket.IO reconnects by itself, except after the server has refused or disconnected the client. */
  function reconnectIfRejected(): void {
    if (socket.active || references.size === 0) {
      return;
    }
    const delayMs = MIN_RECONNECTION_DELAY_MS * 2 ** rejectionCount;
    rejectionCount += 1;
    clearTimeout(reconnectionTimer);
    reconnectionTimer = setTimeout(
      () => socket.connect(),
      Math.min(delayMs, MAX_RECONNECTION_DELAY_MS),
    );
  }

  socket.on('connect_error', reconnectIfRejected);
  socket.on('disconnect', reconnectIfRejected);
  socket.on('connect', () => {
    rejectionCount = 0;
  });

  /** The returned function is idempotent. */
  function retainConnection(deviceId: string): Unsubscribe {
    const reference = Symbol();
    references.add(reference);
    if (references.size === 1) {
      socket.auth = { deviceId };
      socket.connect();
    }
    return () => {
      if (references.delete(reference) && references.size === 0) {
        clearTimeout(reconnectionTimer);
        socket.disconnect();
      }
    };
  }

  function subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe {
    const handleConnectionChange = (): void => listener(socket.connected);
    socket.on('connect', handleConnectionChange);
    socket.on('disconnect', handleConnectionChange);
    return () => {
      socket.off('connect', handleConnectionChange);
      socket.off('disconnect', handleConnectionChange);
    };
  }

  return {
    pushGateway: {
      registerDevice: retainConnection,
      subscribe: roadListener => {
        const listener = createNormalizingRoadListener(roadListener);
        const unsubscribeFromConnection = subscribeToConnection(listener.onConnectionChange);
        socket.on('road:alert', listener.onEvent);
        socket.on('road:clear', listener.onEventsCleared);
        socket.on('road:checkpoints', listener.onCheckpointsChanged);
        socket.on('road:delay', listener.onDelayChanged);
        socket.on('camera:hidden', listener.onCameraHidden);
        return () => {
          unsubscribeFromConnection();
          socket.off('road:alert', listener.onEvent);
          socket.off('road:clear', listener.onEventsCleared);
          socket.off('road:checkpoints', listener.onCheckpointsChanged);
          socket.off('road:delay', listener.onDelayChanged);
          socket.off('camera:hidden', listener.onCameraHidden);
        };
      },
    },
    statusChannel: {
      connect: retainConnection,
      subscribe: statusListener => {
        const { onReportStatus, onRescueStatus, onConnectionChange } =
          createNormalizingStatusListener(statusListener);
        const unsubscribeFromConnection = subscribeToConnection(onConnectionChange);
        socket.on('report:status', onReportStatus);
        socket.on('rescue:status', onRescueStatus);
        return () => {
          unsubscribeFromConnection();
          socket.off('report:status', onReportStatus);
          socket.off('rescue:status', onRescueStatus);
        };
      },
    },
  };
}
