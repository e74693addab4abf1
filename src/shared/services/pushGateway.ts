import type { Checkpoint, TrafficEvent, TravelTime } from '../api/types';
import type { Unsubscribe } from './device';

export interface ClearedEvents {
  eventIds: string[];
}

export interface ChangedCheckpoints {
  /** New or changed. */
  checkpoints: Checkpoint[];
  removedIds: string[];
}

export interface HiddenCamera {
  cameraId: string;
}

export interface RoadListener {
  /** A new or changed active event. */
  onEvent: (event: TrafficEvent) => void;
  onEventsCleared: (change: ClearedEvents) => void;
  onCheckpointsChanged: (change: ChangedCheckpoints) => void;
  /** A section has closed or opened, or its delay has crossed 10 min. */
  onDelayChanged: (travelTime: TravelTime) => void;
  /** The desk has withdrawn the camera's frames. */
  onCameraHidden: (camera: HiddenCamera) => void;
  /** Changes that were published while disconnected are not delivered later. */
  onConnectionChange: (isConnected: boolean) => void;
}

/** Live changes to the road. It shares one socket with the `StatusChannel`. */
export interface PushGateway {
  /** Changes arrive from this call until the returned function is called. */
  registerDevice: (deviceId: string) => Unsubscribe;
  subscribe: (listener: RoadListener) => Unsubscribe;
}
