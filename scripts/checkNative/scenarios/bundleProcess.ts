import { createClock } from '@sinonjs/fake-timers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createContext, type Script } from 'node:vm';

import { createAudioModules } from '../../../dev/fakes/nativeModules/audio';
import { createDeviceModules } from '../../../dev/fakes/nativeModules/device';
import { createServiceModules } from '../../../dev/fakes/nativeModules/foregroundService';
import { createLocationModules } from '../../../dev/fakes/nativeModules/location';
import { createNetworkingModules } from '../../../dev/fakes/nativeModules/networking';
import { createNotificationModules } from '../../../dev/fakes/nativeModules/notifications';
import type { Host, System } from '../../../dev/fakes/nativeModules/system';
import { createWebSocketModules } from '../../../dev/fakes/nativeModules/webSocket';
import { createPausableTimers } from '../../../dev/fakes/pausableTimers';

const CLOCK_STEP_MS = 250;
const MIN_WARNING_LOG_LEVEL = 2;

/** The JavaScript modules that native code calls. */
interface CallableModules {
  AppRegistry: {
    getAppKeys: () => string[];
    startHeadlessTask: (taskId: number, taskName: string, data: object) => void;
  };
  RCTDeviceEventEmitter: { emit: (name: string, payload: unknown) => void };
}

/** One process of the app: the release bundle in a bridgeless environment, on a simulated clock. */
export function createBundleProcess(bundle: Script, system: System, apiBaseUrl: string) {
  const clock = createClock(Date.now());
  const moduleFactories = new Map<string, () => unknown>();
  const operations = new Set<Promise<unknown>>();
  const warnings: string[] = [];

  function getCallableModule<Name extends keyof CallableModules>(name: Name) {
    return moduleFactories.get(name)?.() as CallableModules[Name];
  }

  const host: Host = {
    system,
    getNowMs: () => clock.now,
    schedule: (callback, delayMs = 0) => {
      const timer = clock.setTimeout(callback, delayMs);
      return () => clock.clearTimeout(timer);
    },
    emitDeviceEvent: (name, payload) =>
      getCallableModule('RCTDeviceEventEmitter').emit(name, payload),
    startHeadlessTask: (taskId, taskName) =>
      getCallableModule('AppRegistry').startHeadlessTask(taskId, taskName, {}),
    trackOperation: operation => operations.add(operation),
  };
  const audio = createAudioModules(host);
  const location = createLocationModules(host);
  const service = createServiceModules(host);

  /** Android pauses timers without a headless task, and iOS suspends an app with nothing to do. */
  function arePausedInBackground(): boolean {
    const isKeptRunning =
      system.platform === 'android' ? service.hasHeadlessTask() : location.isObserving();
    return !system.isForeground && !isKeptRunning;
  }
  const timers = createPausableTimers(clock, arePausedInBackground);

  const context = createContext({
    ...timers.globals,
    Date: clock.Date,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    __nativeComponentRegistry__hasComponent: () => true,
    RN$registerCallableModule: (name: string, factory: () => unknown) =>
      moduleFactories.set(name, factory),
    nativeLoggingHook: (message: string, level: number) =>
      level >= MIN_WARNING_LOG_LEVEL && warnings.push(message),
    nativeModuleProxy: {
      ...audio.modules,
      ...location.modules,
      ...service.modules,
      ...createDeviceModules(host, apiBaseUrl),
      ...createNetworkingModules(host),
      ...createNotificationModules(host),
      ...createWebSocketModules(host),
    },
  });

  async function advanceTime(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
      await yieldToEventLoop();
      for (const operation of operations) {
        await operation;
        operations.delete(operation);
      }
      timers.runOverdue();
      await clock.tickAsync(CLOCK_STEP_MS);
    }
  }

  return {
    host,
    audio,
    location,
    service,
    /** What the app logged at warning level or above. */
    warnings,
    loadBundle: () => void bundle.runInContext(context),
    getAppKeys: () => getCallableModule('AppRegistry').getAppKeys(),
    advanceTime,
  };
}

export type BundleProcess = ReturnType<typeof createBundleProcess>;
