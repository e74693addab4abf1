import { randomBytes } from 'node:crypto';

import { EVENT_EMITTER_METHODS, type Host } from './system';

export const DOCUMENT_DIRECTORY = '/documents';
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

function createCoreModules({ system }: Host) {
  const getAppState = () => (system.isForeground ? 'active' : 'background');
  return {
    PlatformConstants: { getConstants: () => ({ Version: 36, osVersion: '26.0' }) },
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: SCREEN, screen: SCREEN } }) },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) },
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => false }),
    NativeMicrotasksCxx: { queueMicrotask },
    // React Native also logs what it reports here.
    ExceptionsManager: { reportException: () => undefined },
    AppState: {
      ...EVENT_EMITTER_METHODS,
      getConstants: () => ({ initialAppState: getAppState() }),
      getCurrentAppState: (callback: (state: object) => void) =>
        queueMicrotask(() => callback({ app_state: getAppState() })),
    },
    Vibration: { vibrate: () => undefined },
  };
}

function createStorageModules({ system: { storage, files } }: Host) {
  return {
    RNAsyncStorage: {
      legacy_multiGet: (keys: string[]) =>
        Promise.resolve(keys.map(key => [key, storage.get(key) ?? null])),
      legacy_multiSet: (entries: [string, string][]) =>
        Promise.resolve(entries.forEach(([key, value]) => storage.set(key, value))),
      legacy_multiRemove: (keys: string[]) =>
        Promise.resolve(keys.forEach(key => storage.delete(key))),
    },
    ReactNativeFs: {
      ...EVENT_EMITTER_METHODS,
      getConstants: () => ({ DocumentDirectoryPath: DOCUMENT_DIRECTORY }),
      exists: (path: string) => Promise.resolve(files.has(path)),
      unlink: (path: string) => Promise.resolve(void files.delete(path)),
    },
  };
}

/** An online phone in English, with every permission granted. */
export function createDeviceModules(host: Host, apiBaseUrl: string) {
  return {
    ...createCoreModules(host),
    ...createStorageModules(host),
    RNCConfigModule: { getConfig: () => ({ config: { API_BASE_URL: apiBaseUrl } }) },
    RNGetRandomValues: { getRandomBase64: (size: number) => randomBytes(size).toString('base64') },
    RNLocalize: { getLocales: () => [{ languageCode: 'en' }] },
    RNCNetInfo: {
      ...EVENT_EMITTER_METHODS,
      configure: () => undefined,
      getCurrentState: () => Promise.resolve({ type: 'cellular', isConnected: true }),
    },
    RNPermissions: {
      check: () => Promise.resolve('granted'),
      checkMultiple: (names: string[]) =>
        Promise.resolve(Object.fromEntries(names.map(name => [name, 'granted']))),
      checkLocationAccuracy: () => Promise.resolve('full'),
      checkNotifications: () => Promise.resolve({ status: 'granted', settings: {} }),
    },
    // The bundle requires these on import. Only screens call them.
    ImageResizer: {},
    ReactNativeKCKeepAwake: {},
    RNCImageCropPicker: {},
    RNMapsAirModule: {},
  };
}
