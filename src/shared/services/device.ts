import type { Coordinates } from '../types/geo';

export type Unsubscribe = () => void;

export interface StorageService {
  getItem: (key: string) => Promise<string | null>;
  /** Rejects when the storage is full or unavailable. */
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface AppStateService {
  isForeground: () => boolean;
  /** False while the process runs only because the system launched it in the background. */
  wasOpenedByUser: () => boolean;
  /** Calls `listener` on each change, not on subscription. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface LocaleService {
  /** The phone's languages as ISO 639-1 codes, most preferred first. */
  getLanguageCodes: () => string[];
}

export interface KeepAwakeService {
  activate: () => void;
  deactivate: () => void;
}

/** Each method rejects when no installed app handles the link. */
export interface LinkingService {
  dialNumber: (phoneNumber: string) => Promise<void>;
  openNavigation: (destination: Coordinates & { name: string }) => Promise<void>;
}

export interface Logger {
  /** Records a failure that the app recovers from. */
  warn: (message: string, cause?: unknown) => void;
}
