import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { Unsubscribe } from '../shared/services';
import { location, MAX_FIRST_FIX_AGE_MS } from './location';

// The library's own JavaScript runs, on a fake of its native module.
jest.mock('@react-native-community/geolocation', () => {
  jest.requireActual<typeof import('react-native')>('react-native').NativeModules.RNCGeolocation = {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual<object>('@react-native-community/geolocation');
});

const NOW_MS = 1_800_000_000_000;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const nativeModule = NativeModules.RNCGeolocation as Record<string, jest.Mock>;
const onFix = jest.fn();
const onSwitchedOff = jest.fn();
let stopWatch: Unsubscribe;

function startWatch(platform: 'android' | 'ios'): void {
  jest.replaceProperty(Platform, 'OS', platform);
  stopWatch = location.watchPosition({ onFix, onSwitchedOff });
}

function emitPosition({ timestamp = NOW_MS, ...coords }: Record<string, number> = {}): void {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 45, longitude: 9, accuracy: 5, heading: 90, speed: 25, ...coords },
    timestamp,
  });
}

function emitError(code: number): void {
  DeviceEventEmitter.emit('geolocationError', { ...ERROR_CODES, code, message: 'Failure' });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

afterEach(() => stopWatch());

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(() => startWatch(platform));

  it('requests precise fixes without a distance filter', () => {
    expect(nativeModule.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 }),
    );
  });

  it('leaves permission requests to the app', () => {
    expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  it('converts a position to km/h and whole milliseconds', () => {
    emitPosition({ timestamp: NOW_MS + 0.25 });

    expect(onFix).toHaveBeenCalledWith({
      lat: 45,
      lng: 9,
      timestampMs: NOW_MS,
      accuracyM: 5,
      speedKmh: 90,
      headingDeg: 90,
    });
  });

  it.each([0, -1])('drops a position with accuracy %d', accuracy => {
    emitPosition({ accuracy });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('stops the native updates with the watch', () => {
    stopWatch();

    expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['android', 0, null],
  ['ios', -1, null],
  ['ios', 0, 0],
] as const)('on %s, reads a speed and heading of %d as %p', (platform, value, expected) => {
  startWatch(platform);

  emitPosition({ speed: value, heading: value });

  expect(onFix).toHaveBeenCalledWith(
    expect.objectContaining({ speedKmh: expected, headingDeg: expected }),
  );
});

it('drops the cached position that starts an iOS watch', () => {
  startWatch('ios');

  emitPosition({ timestamp: NOW_MS - MAX_FIRST_FIX_AGE_MS - 1 });

  expect(onFix).not.toHaveBeenCalled();
});

it('keeps a delayed iOS position after the first fix', () => {
  startWatch('ios');
  emitPosition();
  jest.advanceTimersByTime(60_000);

  emitPosition({ timestamp: NOW_MS + 1_000 });

  expect(onFix).toHaveBeenCalledTimes(2);
});

it('keeps an Android position when the phone clock is ahead of satellite time', () => {
  startWatch('android');

  emitPosition({ timestamp: NOW_MS - 60_000 });

  expect(onFix).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 'POSITION_UNAVAILABLE'],
  ['ios', 'PERMISSION_DENIED'],
] as const)('on %s, reports %s as location switched off', (platform, errorName) => {
  startWatch(platform);

  emitError(ERROR_CODES[errorName]);

  expect(onSwitchedOff).toHaveBeenCalledTimes(1);
});

it.each([
  ['android', 'TIMEOUT'],
  ['ios', 'POSITION_UNAVAILABLE'],
] as const)('on %s, treats %s as a gap in the signal', (platform, errorName) => {
  startWatch(platform);

  emitError(ERROR_CODES[errorName]);

  expect(onSwitchedOff).not.toHaveBeenCalled();
});
