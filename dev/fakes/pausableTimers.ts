type TimerCallback = (...args: unknown[]) => void;

interface Timers<Id> {
  setTimeout: (callback: () => void, delayMs: number) => Id;
  setInterval: (callback: () => void, delayMs: number) => Id;
  clearTimeout: (id: Id) => void;
}

/** JavaScript's timers. One that is due while they are paused fires at the next `runOverdue`. */
export function createPausableTimers<Id>(timers: Timers<Id>, isPaused: () => boolean) {
  const overdueCallbacks = new Map<Id, () => void>();

  function createStarter(startTimer: Timers<Id>['setTimeout']) {
    return (callback: TimerCallback, delayMs = 0, ...args: unknown[]): Id => {
      const id = startTimer(() => {
        if (isPaused()) {
          overdueCallbacks.set(id, () => callback(...args));
        } else {
          callback(...args);
        }
      }, delayMs);
      return id;
    };
  }

  function clearTimer(id: Id): void {
    timers.clearTimeout(id);
    overdueCallbacks.delete(id);
  }

  function runOverdue(): void {
    for (const [id, callback] of isPaused() ? [] : overdueCallbacks) {
      overdueCallbacks.delete(id);
      callback();
    }
  }

  const globals = {
    setTimeout: createStarter(timers.setTimeout),
    setInterval: createStarter(timers.setInterval),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  };
  return { globals, runOverdue, clearOverdue: () => overdueCallbacks.clear() };
}
