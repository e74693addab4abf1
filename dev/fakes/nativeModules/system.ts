import type { Coordinates } from '../../../src/shared/types/geo';

export type Platform = 'android' | 'ios';

export interface PostedNotification {
  title: string;
  hasSound: boolean;
}

/** The operating system's state, which the fake native modules share and a scenario controls. */
export interface System {
  platform: Platform;
  isForeground: boolean;
  wasActivityCreated: boolean;
  /** Android allows a foreground service to start from the background until this time. */
  startExemptionEndMs: number;
  /** Android's `AudioManager` mode. On iOS, any other value than 0 is a call. */
  audioMode: number;
  mediaVolume: number;
  /** Like `PowerManager.LOCATION_MODE_GPS_DISABLED_WHEN_SCREEN_OFF`. */
  isBatterySaverOn: boolean;
  position: Coordinates | null;
  storage: Map<string, string>;
  files: Map<string, Buffer>;
  notifications: Map<string, PostedNotification>;
}

/** What React Native gives a native module of one process. */
export interface Host {
  system: System;
  getNowMs: () => number;
  /** A timer of native code, which never pauses. Returns the function that cancels it. */
  schedule: (callback: () => void, delayMs?: number) => () => void;
  emitDeviceEvent: (name: string, payload?: unknown) => void;
  startHeadlessTask: (taskId: number, taskName: string) => void;
  /** The clock does not advance until `operation`, which is real I/O, has ended. */
  trackOperation: (operation: Promise<unknown>) => void;
}

export const EVENT_EMITTER_METHODS = {
  addListener: () => undefined,
  removeListeners: () => undefined,
};

/** A module's event in the form that codegen gives it. */
export function createModuleEvent<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener: (payload: Payload) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (payload: Payload) => listeners.forEach(listener => listener(payload)),
  };
}

export function createSystem(platform: Platform): System {
  return {
    platform,
    isForeground: true,
    wasActivityCreated: true,
    startExemptionEndMs: 0,
    audioMode: 0,
    mediaVolume: 0.5,
    isBatterySaverOn: false,
    position: null,
    storage: new Map(),
    files: new Map(),
    notifications: new Map(),
  };
}
