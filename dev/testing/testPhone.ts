import { type Runtime, startRuntime } from '../../src/runtime/startRuntime';
import { SECOND_MS } from '../../src/shared/constants/units';
import type { MapComponents, Permissions } from '../../src/shared/services';
import { createSettingsStore, type Settings } from '../../src/store/settingsStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createMockServer, type MockServer } from '../mock-server/createMockServer';
import type { MockData } from '../mock-server/mockData';
import { deliverFix } from './deliverFix';
import { createFix, type FixOptions } from './factories';
import { getKmEachSecond } from './simulatedDrive';
import { createTestClock, type StepRunner, type TestClock } from './testClock';

export const TEST_API_BASE_URL = 'http://server.test';

/** In the phone's time zone, which jest.config.js sets. */
const TEST_START_TIME = new Date('2026-05-12T08:00:00');

export interface TestPhoneOptions {
  data?: Partial<MockData>;
  /** Onboarding is complete unless these say otherwise. */
  settings?: Partial<Settings>;
  /** Every permission is granted unless these say otherwise. */
  permissions?: Partial<Permissions>;
  /** Runs before the first launch: set a fault, go offline, write to storage. */
  beforeLaunch?: (phone: { fakes: FakeServices; server: MockServer }) => void | Promise<void>;
}

interface DriveOptions extends Omit<FixOptions, 'km' | 'speedKmh'> {
  fromKm: number;
  toKm: number;
  /** Default: 80. */
  speedKmh?: number;
}

export interface TestPhone extends TestClock {
  fakes: FakeServices;
  server: MockServer;
  /** Replaced by `restart`, so read it from the phone each time. */
  runtime: Runtime;
  /** Advances one second, then puts the car at a fix on the test road, however far away. */
  emitFix: (options: FixOptions) => Promise<void>;
  /** One fix a second, from `fromKm` to exactly `toKm`, on the carriageway that leads there. */
  drive: (options: DriveOptions) => Promise<void>;
  /** Three fixes over 80 m from the road. */
  leaveRoad: () => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
  setForeground: (isForeground: boolean) => Promise<void>;
  /** Ends the process, lets `afterMs` pass, and launches again on the same storage. */
  restart: (options?: { afterMs?: number }) => Promise<void>;
}

/** What differs between a bare runtime and a rendered app. */
interface TestHost {
  map: MapComponents | null;
  runStep: StepRunner;
  mount?: (runtime: Runtime) => void;
  unmount?: () => Promise<void>;
}

const cleanups = new Set<() => Promise<void>>();

// Registered on import, so that a test's factories already read the fake clock.
beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
});

afterEach(async () => {
  for (const stopRuntime of cleanups) {
    await stopRuntime();
  }
  cleanups.clear();
  jest.useRealTimers();
});

function getDriveFixes({ fromKm, toKm, speedKmh = 80, ...overrides }: DriveOptions): FixOptions[] {
  const direction = toKm < fromKm ? 'E' : 'W';
  return getKmEachSecond(fromKm, toKm, speedKmh).map(km => ({
    direction,
    km,
    speedKmh,
    ...overrides,
  }));
}

export async function startTestPhone(
  options: TestPhoneOptions,
  host: TestHost,
): Promise<TestPhone> {
  const server = createMockServer(options.data ?? {}, (name, payload) =>
    fakes.socket.emit(name, payload),
  );
  const fakes = createFakeServices({
    apiBaseUrl: TEST_API_BASE_URL,
    fetch: server.fetch,
    map: host.map,
  });
  const clock = createTestClock(server, fakes, host.runStep);

  fakes.permissions.setPermissions(options.permissions ?? {});
  const settingsStore = await createSettingsStore(fakes);
  settingsStore.setState({ hasCompletedOnboarding: true, ...options.settings });
  await settingsStore.waitUntilSaved();
  await options.beforeLaunch?.({ fakes, server });

  async function launchRuntime(): Promise<Runtime> {
    const runtime = await startRuntime(fakes);
    host.mount?.(runtime);
    await clock.flushPendingWork();
    return runtime;
  }

  async function stopRuntime(): Promise<void> {
    await host.unmount?.();
    await clock.runAction(phone.runtime.stop);
    clock.clearTimers();
  }

  async function emitFix(fixOptions: FixOptions): Promise<void> {
    await clock.advanceTime(SECOND_MS);
    await clock.runAction(() =>
      deliverFix(fakes.location, phone.runtime.store, createFix(fixOptions)),
    );
  }

  async function emitFixes(fixes: FixOptions[]): Promise<void> {
    for (const fix of fixes) {
      await emitFix(fix);
    }
  }

  const phone: TestPhone = {
    ...clock,
    fakes,
    server,
    runtime: await launchRuntime(),
    emitFix,
    drive: driveOptions => emitFixes(getDriveFixes(driveOptions)),
    leaveRoad: () => {
      const { branch, direction, km } = phone.runtime.store.tracking.getState().position ?? {};
      return emitFixes([100, 120, 140].map(offsetM => ({ branch, direction, km, offsetM })));
    },
    setOnline: isOnline => clock.runAction(() => fakes.network.setConnected(isOnline)),
    setForeground: isForeground =>
      clock.runAction(() => fakes.appState.setForeground(isForeground)),
    restart: async ({ afterMs = 0 } = {}) => {
      await stopRuntime();
      jest.setSystemTime(Date.now() + afterMs);
      phone.runtime = await launchRuntime();
    },
  };
  cleanups.add(stopRuntime);
  return phone;
}
