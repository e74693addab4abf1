import type { Notification } from '@notifee/react-native';

import { createMockServer } from '../../dev/mock-server/createMockServer';
import { createCheckpoint } from '../../dev/testing/factories';
import { getKmEachSecond } from '../../dev/testing/simulatedDrive';
import { createTestClock, type TestClock } from '../../dev/testing/testClock';
import { getTestRoadCoordinates } from '../../dev/testing/testRoad';
import { KMH_PER_MPS, SECOND_MS } from '../shared/constants/units';

type ReactNative = typeof import('react-native');

// The libraries on the alert path run their own JavaScript, on `createNativeModules`.
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-config', () => ({ API_BASE_URL: 'https://api.example.com' }));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Its Node build would open a real connection.
jest.mock('socket.io-client', () => ({
  io: () => ({ on: jest.fn(), off: jest.fn(), connect: jest.fn(), disconnect: jest.fn() }),
}));

const SPEED_KMH = 80;

function createNativeModules() {
  const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
  return {
    CallState: { isCallActive: jest.fn(() => Promise.resolve(false)) },
    RNBackgroundActions: { ...eventEmitter, start: jest.fn(), stop: jest.fn() },
    RNCGeolocation: {
      ...eventEmitter,
      setConfiguration: jest.fn(),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    },
    NotifeeApiModule: {
      ...eventEmitter,
      ANDROID_API_LEVEL: 36,
      createChannels: () => Promise.resolve(),
      cancelNotification: () => Promise.resolve(),
      cancelAllNotificationsWithIds: () => Promise.resolve(),
      displayNotification: jest.fn((_notification: Notification) => Promise.resolve()),
    },
    RNSound: {
      ...eventEmitter,
      getDirectories: () => ({ MainBundlePath: '/Corsia.app' }),
      prepare: (_file: string, _key: number, _options: object, onLoad: (error: null) => void) =>
        void Promise.resolve(null).then(onLoad),
      play: jest.fn((_key: number, onEnd: (isSuccess: boolean) => void) => onEnd(true)),
      setCategory: jest.fn(),
      setVolume: jest.fn(),
      setActive: jest.fn(),
      release: jest.fn(),
    },
  };
}

const logWarning = jest.spyOn(console, 'warn');
let reactNative: ReactNative;
let nativeModules: ReturnType<typeof createNativeModules>;
let clock: TestClock;

/** Loads index.js afresh, on a road with a checkpoint at km 10. No component is mounted. */
async function launchApp(platform: 'android' | 'ios'): Promise<void> {
  jest.resetModules();
  logWarning.mockClear();
  jest.useFakeTimers();
  reactNative = jest.requireActual<ReactNative>('react-native');
  const { AppRegistry, AppState, NativeModules, Platform } = reactNative;
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = 'active';
  nativeModules = createNativeModules();
  Object.assign(NativeModules, nativeModules);
  nativeModules.RNBackgroundActions.start.mockImplementation((options: { taskName: string }) =>
    AppRegistry.startHeadlessTask(1, options.taskName, {}),
  );

  const server = createMockServer(
    { checkpoints: [createCheckpoint({ km: 10, limitKmh: 90 })] },
    {
      'report:status': jest.fn(),
      'rescue:status': jest.fn(),
      'road:alert': jest.fn(),
      'road:clear': jest.fn(),
      'road:checkpoints': jest.fn(),
      'road:delay': jest.fn(),
    },
  );
  jest.spyOn(globalThis, 'fetch').mockImplementation(input => server.fetch(new Request(input)));
  clock = createTestClock(server, step => step());
  await clock.perform(() => jest.requireActual('../../index'));
}

async function moveToBackground(): Promise<void> {
  const { AppState } = reactNative;
  const { calls } = jest.spyOn(AppState, 'addEventListener').mock;
  AppState.currentState = 'background';
  await clock.perform(() => calls.forEach(([, listener]) => listener('background')));
}

async function approachCheckpoint(): Promise<void> {
  for (const km of getKmEachSecond(9.4, 9.6, SPEED_KMH)) {
    const { lat, lng } = getTestRoadCoordinates('W', km);
    const speed = SPEED_KMH / KMH_PER_MPS;
    const coords = { latitude: lat, longitude: lng, accuracy: 5, heading: 270, speed };
    reactNative.DeviceEventEmitter.emit('geolocationDidChange', { coords, timestamp: Date.now() });
    await clock.advanceTime(SECOND_MS);
  }
}

function getNotifications(): Notification[] {
  return nativeModules.NotifeeApiModule.displayNotification.mock.calls.flat();
}

afterEach(() => jest.clearAllTimers());

describe.each([
  { platform: 'android', serviceCount: 1, sound: { android: { channelId: 'checkpoint_v1' } } },
  { platform: 'ios', serviceCount: 0, sound: { ios: { sound: 'checkpoint_alert.wav' } } },
] as const)('index.js on $platform', ({ platform, serviceCount, sound }) => {
  beforeEach(() => launchApp(platform));

  it('registers the component that the native project starts', () => {
    expect(reactNative.AppRegistry.getAppKeys()).toContain('Corsia');
  });

  it(`starts ${serviceCount} foreground service`, () => {
    expect(nativeModules.RNBackgroundActions.start).toHaveBeenCalledTimes(serviceCount);
  });

  it('takes background fixes through to a notification and a tone', async () => {
    await moveToBackground();

    await approachCheckpoint();

    expect(getNotifications().map(({ title }) => title)).toEqual([
      expect.stringContaining('checkpoint'),
    ]);
    expect(nativeModules.RNSound.play).toHaveBeenCalledTimes(1);
  });

  it('logs no failure from launch to alert', async () => {
    await moveToBackground();

    await approachCheckpoint();

    expect(logWarning).not.toHaveBeenCalled();
  });

  it('gives the notification its own sound during a call', async () => {
    nativeModules.CallState.isCallActive.mockResolvedValue(true);
    await moveToBackground();

    await approachCheckpoint();

    expect(getNotifications()).toMatchObject([sound]);
  });
});
