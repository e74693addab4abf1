import assert from 'node:assert/strict';
import type { Script } from 'node:vm';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { START_EXEMPTION_MS } from '../../../dev/fakes/foregroundService';
import { createSystem, type Platform, type System } from '../../../dev/fakes/nativeModules/system';
import {
  type ListeningMockServer,
  serveMockServer,
} from '../../../dev/mock-server/serveMockServer';
import { createCheckpoint, createFix } from '../../../dev/testing/factories';
import { getKmEachSecond } from '../../../dev/testing/simulatedDrive';
import { SECOND_MS } from '../../../src/shared/constants/units';
import { type AppStore, createAppStore } from '../../../src/store/appStore';
import { type BundleProcess, createBundleProcess } from './bundleProcess';

export const CHECKPOINT_KM = 10;
const SPEED_KMH = 80;
const MAX_WAIT_MS = 60 * SECOND_MS;

/** A phone with the release bundle installed, and a server with one checkpoint. */
export interface BundlePhone {
  system: System;
  server: ListeningMockServer;
  /** What the latest process has logged at warning level or above. */
  getWarnings: () => string[];
  /** Writes the app's storage, for the next launch. */
  seedStorage: (changeStore: (store: AppStore) => void) => Promise<void>;
  /** Starts a new process. The hooks are what native code does around the bundle's load. */
  launchApp: (hooks?: LaunchHooks) => Promise<RunningApp>;
}

interface LaunchHooks {
  beforeLoad?: (app: RunningApp) => void;
  afterLoad?: (app: RunningApp) => void;
}

export interface RunningApp extends BundleProcess {
  setForeground: (isForeground: boolean) => Promise<void>;
  /** Westwards on the test road, with one fix a second where the phone would deliver it. */
  drive: (fromKm: number, toKm: number) => Promise<void>;
  waitUntil: (description: string, isDone: () => boolean) => Promise<void>;
}

function addControls(bundleProcess: BundleProcess): RunningApp {
  const { host, location, service, advanceTime } = bundleProcess;
  const { system } = host;

  function canDeliverFix(): boolean {
    const isAllowedInBackground =
      system.platform === 'ios' || (service.isRunning() && !system.isBatterySaverOn);
    return location.isObserving() && (system.isForeground || isAllowedInBackground);
  }

  return {
    ...bundleProcess,
    setForeground: async isForeground => {
      system.isForeground = isForeground;
      system.startExemptionEndMs = host.getNowMs() + START_EXEMPTION_MS;
      const appState = isForeground ? 'active' : 'background';
      host.emitDeviceEvent('appStateDidChange', { app_state: appState });
      await advanceTime(SECOND_MS);
    },
    drive: async (fromKm, toKm) => {
      for (const km of getKmEachSecond(fromKm, toKm, SPEED_KMH)) {
        const fix = createFix({ direction: 'W', km, speedKmh: SPEED_KMH });
        system.position = { lat: fix.lat, lng: fix.lng };
        if (canDeliverFix()) {
          location.deliverFix(fix);
        }
        await advanceTime(SECOND_MS);
      }
    },
    waitUntil: async (description, isDone) => {
      const deadlineMs = host.getNowMs() + MAX_WAIT_MS;
      while (!isDone()) {
        assert(host.getNowMs() < deadlineMs, `Timed out waiting until ${description}`);
        await advanceTime(SECOND_MS);
      }
    },
  };
}

export async function createBundlePhone(bundle: Script, platform: Platform): Promise<BundlePhone> {
  const system = createSystem(platform);
  const server = await serveMockServer(
    { checkpoints: [createCheckpoint({ km: CHECKPOINT_KM })] },
    0,
  );

  let warnings: string[] = [];

  return {
    system,
    server,
    getWarnings: () => warnings,
    seedStorage: async changeStore => {
      const services = createFakeServices({ apiBaseUrl: server.url, fetch, map: null });
      const store = await createAppStore(services);
      changeStore(store);
      await Promise.all([store.settings.waitUntilSaved(), store.reports.waitUntilSaved()]);
      services.storage.items.forEach((value, key) => system.storage.set(key, value));
    },
    launchApp: async ({ beforeLoad, afterLoad } = {}) => {
      const app = addControls(createBundleProcess(bundle, system, server.url));
      warnings = app.warnings;
      beforeLoad?.(app);
      app.loadBundle();
      afterLoad?.(app);
      await app.advanceTime(3 * SECOND_MS);
      return app;
    },
  };
}
