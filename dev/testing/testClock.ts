import type { MockServer } from '../mock-server/createMockServer';

/** Wraps each step. A rendered app passes React's `act`. */
export type StepRunner = (step: () => Promise<void>) => Promise<void>;

export interface TestClock {
  /** Runs `action`, then all the work that needs no time to pass: requests, storage, renders. */
  perform: (action: () => unknown) => Promise<void>;
  settle: () => Promise<void>;
  /** Fires each timer that is due within `durationMs`, and settles after each. */
  advanceTime: (durationMs: number) => Promise<void>;
  /** Fires the same timers in one step, so a screen renders once and no reply arrives meanwhile. */
  skipTime: (durationMs: number) => Promise<void>;
}

/** Enough for a chain such as a request, a query notification and a second request. */
const SETTLE_ROUND_COUNT = 3;

export function createTestClock(server: MockServer, runStep: StepRunner): TestClock {
  async function waitForPendingWork(): Promise<void> {
    do {
      await new Promise(resolve => setImmediate(resolve));
    } while (server.isBusy());
  }

  function runAndWait(action: () => unknown): Promise<void> {
    return runStep(async () => {
      action();
      await waitForPendingWork();
    });
  }

  async function settle(): Promise<void> {
    for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
      await runAndWait(() => jest.advanceTimersByTime(0));
    }
  }

  async function perform(action: () => unknown): Promise<void> {
    await runAndWait(action);
    await settle();
  }

  return {
    settle,
    perform,
    skipTime: durationMs => perform(() => jest.advanceTimersByTime(durationMs)),
    advanceTime: async durationMs => {
      let hasElapsed = false;
      setTimeout(() => {
        hasElapsed = true;
      }, durationMs);
      while (!hasElapsed) {
        await runAndWait(() => jest.advanceTimersToNextTimer());
      }
      await settle();
    },
  };
}
