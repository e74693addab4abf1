import type { Clock } from '@sinonjs/fake-timers';

type TimerCallback = (...args: unknown[]) => void;

/** JavaScript's timers. One that is due while they are paused fires at the next `runOverdue`. */
export function createPausableTimers(clock: Clock, isPaused: () => boolean) {
  const cancellations = new Map<number, () => void>();
  const overdueCallbacks = new Map<number, () => void>();
  let lastId = 0;

  function startTimer(callback: () => void, delayMs: number, isRepeating: boolean): number {
    lastId += 1;
    const id = lastId;
    const timer = clock.setInterval(() => {
      if (!isRepeating) {
        clock.clearInterval(timer);
      }
      if (isPaused()) {
        overdueCallbacks.set(id, callback);
      } else {
        callback();
      }
    }, delayMs);
    cancellations.set(id, () => clock.clearInterval(timer));
    return id;
  }

  function clearTimer(id: number): void {
    cancellations.get(id)?.();
    cancellations.delete(id);
    overdueCallbacks.delete(id);
  }

  function runOverdue(): void {
    for (const [id, callback] of isPaused() ? [] : overdueCallbacks) {
      overdueCallbacks.delete(id);
      callback();
    }
  }

  const globals = {
    setTimeout: (callback: TimerCallback, delayMs = 0, ...args: unknown[]) =>
      startTimer(() => callback(...args), delayMs, false),
    setInterval: (callback: TimerCallback, delayMs = 0, ...args: unknown[]) =>
      startTimer(() => callback(...args), delayMs, true),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
  };
  return { globals, runOverdue };
}
