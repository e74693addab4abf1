import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AppStateService,
  KeepAwakeService,
  LinkingService,
  LocaleService,
  Logger,
  NetworkService,
  StorageService,
} from '../../src/shared/services';
import { type Failable, runUnlessFailing } from './failure';

interface FakeStorage extends StorageService {
  items: Map<string, string>;
  reads: Failable;
  writes: Failable;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();
  const reads = { shouldFail: false };
  const writes = { shouldFail: false };
  return {
    items,
    reads,
    writes,
    getItem: key => runUnlessFailing(reads, 'getItem', () => items.get(key) ?? null),
    setItem: (key, value) => runUnlessFailing(writes, 'setItem', () => void items.set(key, value)),
    removeItem: key => runUnlessFailing(writes, 'removeItem', () => void items.delete(key)),
  };
}

interface FakeAppState extends AppStateService {
  state: StoreApi<boolean>;
  setForeground: (isForeground: boolean) => void;
  /** Makes the next launch one that the system causes, without showing the app. */
  setLaunchedBySystem: () => void;
}

export function createFakeAppState(): FakeAppState {
  const state = createStore<boolean>(() => true);
  let wasOpenedByUser = true;
  return {
    state,
    isForeground: state.getState,
    wasOpenedByUser: () => wasOpenedByUser || state.getState(),
    setForeground: isForeground => state.setState(isForeground),
    setLaunchedBySystem: () => {
      wasOpenedByUser = false;
      state.setState(false);
    },
    subscribe: listener => state.subscribe(isForeground => listener(isForeground)),
  };
}

export interface FakeNetwork extends NetworkService {
  state: StoreApi<boolean>;
  isConnected: () => boolean;
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const state = createStore<boolean>(() => true);
  return {
    state,
    isConnected: state.getState,
    setConnected: isConnected => state.setState(isConnected),
    subscribe: listener => {
      listener(state.getState());
      return state.subscribe(isConnected => listener(isConnected));
    },
  };
}

interface FakeLocale extends LocaleService {
  languageCodes: string[];
}

export function createFakeLocale(): FakeLocale {
  const locale: FakeLocale = {
    languageCodes: ['en'],
    getLanguageCodes: () => locale.languageCodes,
  };
  return locale;
}

interface FakeKeepAwake extends KeepAwakeService {
  isActive: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isActive: false,
    activate: () => {
      keepAwake.isActive = true;
    },
    deactivate: () => {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

interface FakeLinking extends LinkingService, Failable {
  dialedNumbers: string[];
  destinations: Parameters<LinkingService['openNavigation']>[0][];
}

export function createFakeLinking(): FakeLinking {
  const linking: FakeLinking = {
    shouldFail: false,
    dialedNumbers: [],
    destinations: [],
    dialNumber: phoneNumber =>
      runUnlessFailing(linking, 'dialNumber', () => {
        linking.dialedNumbers.push(phoneNumber);
      }),
    openNavigation: destination =>
      runUnlessFailing(linking, 'openNavigation', () => {
        linking.destinations.push(destination);
      }),
  };
  return linking;
}

interface FakeLogger extends Logger {
  warnings: { message: string; cause: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const logger: FakeLogger = {
    warnings: [],
    warn: (message, cause) => {
      logger.warnings.push({ message, cause });
    },
  };
  return logger;
}
