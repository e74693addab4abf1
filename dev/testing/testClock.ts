import type { FakeServices } from '../fakes/createFakeServices';
import { createPausableTimers } from '../fakes/pausableTimers';
import type { MockServer } from '../mock-server/createMockServer';

/** Wraps each step. A rendered app passes React's `act`. */
export type StepRunner = (step: () => Promise<void>) => Promise<void>;

export interface TestClock {
  /** Runs `action`, then all the work that needs no time to pass: requests, storage, renders. */
  runAction: (action: () => unknown) => Promise<void>;
  flushPendingWork: () => Promise<void>;
  /** Fires each timer that is due within `durationMs`, and flushes the pending work after each. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Fires the same timers in one step, so a screen renders once and no reply arrives meanwhile. */
  skipTime: (durationMs: number) => Promise<void>;
  /** Drops every timer, as the end of the process does. */
  clearTimers: () => void;
}

/** Enough for a chain such as a request, a query notification and a second request. */
const FLUSH_ROUND_COUNT = 3;

/** Android pauses the timers of an app that is neither visible nor running its service. */
function installPausableTimers({ appState, foregroundService }: FakeServices) {
  const timers = createPausableTimers(
    { setTimeout, setInterval, clearTimeout },
    () => !appState.isForeground() && !foregroundService.isRunning,
  );
  // Testing Library recognises fake timers by the properties of `setTimeout`.
  Object.assign(timers.globals.setTimeout, setTimeout);
  Object.assign(globalThis, timers.globals);
  return timers;
}

export function createTestClock(
  server: MockServer,
  fakes: FakeServices,
  runStep: StepRunner,
): TestClock {
  const startUnpausedTimer = setTimeout;
  const timers = installPausableTimers(fakes);

  async function waitForPendingWork(): Promise<void> {
    do {
      await new Promise(resolve => setImmediate(resolve));
    } while (server.isBusy());
  }

  function runAndWait(action: () => unknown): Promise<void> {
    return runStep(async () => {
      action();
      timers.runOverdue();
      await waitForPendingWork();
    });
  }

  async function flushPendingWork(): Promise<void> {
    for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
      await runAndWait(() => jest.advanceTimersByTime(0));
    }
  }

  async function runAction(action: () => unknown): Promise<void> {
    await runAndWait(action);
    await flushPendingWork();
  }

  return {
    flushPendingWork,
    runAction,
    clearTimers: () => {
      // Clearing the timers also resets the fake clock to its initial time.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      timers.clearOverdue();
    },
    skipTime: durationMs => runAction(() => jest.advanceTimersByTime(durationMs)),
    advanceTime: async durationMs => {
      let hasElapsed = false;
      startUnpausedTimer(() => {
        hasElapsed = true;
      }, durationMs);
      while (!hasElapsed) {
        await runAndWait(() => jest.advanceTimersToNextTimer());
      }
      await flushPendingWork();
    },
  };
}
