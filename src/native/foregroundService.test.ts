import { AppRegistry, AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { check } from 'react-native-permissions';

import { createForegroundService, SERVICE_EVENTS, START_TIMEOUT_MS } from './foregroundService';
import NativeBackgroundStatusAndroid from './specs/NativeBackgroundStatusAndroid';

jest.mock('./specs/NativeBackgroundStatusAndroid', () => ({
  isServiceRunning: jest.fn(),
  isBackgroundRestricted: jest.fn(),
}));

jest.mock('react-native-permissions', () => ({
  check: jest.fn(),
  PERMISSIONS: { ANDROID: { ACCESS_FINE_LOCATION: 'android.permission.ACCESS_FINE_LOCATION' } },
}));

// The library's own JavaScript runs, on a fake of its native module.
jest.mock('react-native-background-actions', () => {
  const { NativeModules: modules } =
    jest.requireActual<typeof import('react-native')>('react-native');
  modules.RNBackgroundActions = {
    start: jest.fn(),
    stop: jest.fn(),
    updateNotification: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual<object>('react-native-background-actions');
});

const NOTIFICATION = { title: 'Alerts are on', body: 'Watching the road', stopLabel: 'Stop' };
const status = jest.mocked(NativeBackgroundStatusAndroid!);
const wakeUpTask = { isRunning: jest.fn(), subscribe: jest.fn(), finish: jest.fn() };
const service = createForegroundService(wakeUpTask);
const nativeModule = NativeModules.RNBackgroundActions as Record<
  'start' | 'stop' | 'updateNotification',
  jest.Mock
>;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

/** What Android does once the service is in the foreground. */
function runHeadlessTask(): void {
  const [, getTask] = registerHeadlessTask.mock.lastCall ?? [];
  void getTask?.()({});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(check).mockResolvedValue('granted');
  AppState.currentState = 'active';
  status.isServiceRunning.mockResolvedValue(true);
  status.isBackgroundRestricted.mockResolvedValue(false);
  nativeModule.start.mockImplementation(runHeadlessTask);
});

afterEach(() => BackgroundService.stop());

it('starts a location service with the notification', async () => {
  await service.start(NOTIFICATION);

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({
      taskTitle: NOTIFICATION.title,
      taskDesc: NOTIFICATION.body,
      stopActionTitle: 'Stop',
      foregroundServiceType: ['location'],
    }),
  );
});

it('keeps the service running until it is stopped', async () => {
  await service.start(NOTIFICATION);

  await jest.runAllTimersAsync();

  expect(nativeModule.stop).not.toHaveBeenCalled();
});

it('updates the notification of a running service instead of restarting it', async () => {
  await service.start(NOTIFICATION);

  await service.start({ ...NOTIFICATION, title: 'Avvisi attivi' });

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  expect(nativeModule.updateNotification).toHaveBeenCalledWith(
    expect.objectContaining({ taskTitle: 'Avvisi attivi' }),
  );
});

it('does not start after the location permission was revoked', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  await expect(service.start(NOTIFICATION)).rejects.toThrow('FINE_LOCATION');

  expect(nativeModule.start).not.toHaveBeenCalled();
});

it('starts a service again that the system has stopped', async () => {
  await service.start(NOTIFICATION);
  status.isServiceRunning.mockResolvedValue(false);

  await service.start(NOTIFICATION);

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
  expect(nativeModule.updateNotification).not.toHaveBeenCalled();
});

it('attempts a start from the background, which Android may allow', async () => {
  AppState.currentState = 'background';

  await service.start(NOTIFICATION);

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

it('rejects in the background while background use is restricted', async () => {
  AppState.currentState = 'background';
  status.isBackgroundRestricted.mockResolvedValue(true);

  await expect(service.start(NOTIFICATION)).rejects.toThrow('restricted');
});

it('rejects without a timer when the service cannot enter the foreground', async () => {
  nativeModule.start.mockImplementation(() => DeviceEventEmitter.emit(SERVICE_EVENTS.startFailed));

  await expect(service.start(NOTIFICATION)).rejects.toThrow('refused');
});

it('resolves only once the service is in the foreground', async () => {
  nativeModule.start.mockImplementation();
  const onStarted = jest.fn();

  const start = service.start(NOTIFICATION).then(onStarted);
  await jest.advanceTimersByTimeAsync(0);
  expect(onStarted).not.toHaveBeenCalled();
  runHeadlessTask();

  await start;
});

it('can start again after Android silently refused the service', async () => {
  nativeModule.start.mockImplementationOnce(() => {});
  status.isServiceRunning.mockResolvedValue(false);
  await Promise.all([
    expect(service.start(NOTIFICATION)).rejects.toThrow('timed out'),
    jest.advanceTimersByTimeAsync(START_TIMEOUT_MS),
  ]);

  await service.start(NOTIFICATION);

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

it('stops a service that a wake-up started', async () => {
  await service.stop();

  expect(wakeUpTask.finish).toHaveBeenCalledTimes(1);
});
