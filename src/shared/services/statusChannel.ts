import type { ReportStatusUpdate, RescueStatusUpdate } from '../api/types';
import type { Unsubscribe } from './device';

export interface StatusListener {
  onReportStatus: (update: ReportStatusUpdate) => void;
  onRescueStatus: (update: RescueStatusUpdate) => void;
  onConnectionChange: (isConnected: boolean) => void;
}

/** Live status changes. It shares one socket with the `PushGateway`. */
export interface StatusChannel {
  /** Keeps the socket open, reconnecting with backoff, until the returned function is called. */
  connect: (deviceId: string) => Unsubscribe;
  /** Reports the socket's state whether this channel or the `PushGateway` opened it. */
  subscribe: (listener: StatusListener) => Unsubscribe;
}
