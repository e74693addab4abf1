import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { check } from 'react-native-permissions';

import { createForegroundService, START_TIMEOUT_MS } from './foregroundService';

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

const NOTIFICATION = { title: 'Alerts are on', body: 'Watching the road' };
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
  nativeModule.start.mockImplementation(runHeadlessTask);
});

afterEach(() => BackgroundService.stop());

it('starts a location service with the notification', async () => {
  await createForegroundService().start(NOTIFICATION);

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({
      taskTitle: NOTIFICATION.title,
      taskDesc: NOTIFICATION.body,
      foregroundServiceType: ['location'],
    }),
  );
});

it('keeps the service running until it is stopped', async () => {
  await createForegroundService().start(NOTIFICATION);

  await jest.runAllTimersAsync();

  expect(nativeModule.stop).not.toHaveBeenCalled();
});

it('updates the notification of a running service instead of restarting it', async () => {
  const service = createForegroundService();
  await service.start(NOTIFICATION);

  await service.start({ ...NOTIFICATION, title: 'Avvisi attivi' });

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  expect(nativeModule.updateNotification).toHaveBeenCalledWith(
    expect.objectContaining({ taskTitle: 'Avvisi attivi' }),
  );
});

it('does not start after the location permission was revoked', async () => {
  jest.mocked(check).mockResolvedValue('denied');

  await expect(createForegroundService().start(NOTIFICATION)).rejects.toThrow('FINE_LOCATION');

  expect(nativeModule.start).not.toHaveBeenCalled();
});

it('does not start from the background', async () => {
  AppState.currentState = 'background';

  await expect(createForegroundService().start(NOTIFICATION)).rejects.toThrow('background');

  expect(nativeModule.start).not.toHaveBeenCalled();
});

it('defers a stop until the service is in the foreground', async () => {
  nativeModule.start.mockImplementation();
  const service = createForegroundService();

  const operations = Promise.all([service.start(NOTIFICATION), service.stop()]);
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeModule.stop).not.toHaveBeenCalled();
  runHeadlessTask();
  await operations;

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
});

it('can start again after Android silently refused the service', async () => {
  nativeModule.start.mockImplementationOnce(() => {});
  const service = createForegroundService();
  await Promise.all([
    expect(service.start(NOTIFICATION)).rejects.toThrow('timed out'),
    jest.advanceTimersByTimeAsync(START_TIMEOUT_MS),
  ]);

  await service.start(NOTIFICATION);

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

it('starts nothing on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createForegroundService().start(NOTIFICATION);

  expect(nativeModule.start).not.toHaveBeenCalled();
});
