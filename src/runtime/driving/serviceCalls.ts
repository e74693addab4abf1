import type { Logger } from '../../shared/services';

/** Resolves to whether `call` succeeded. A failure is logged as "Cannot `action`". */
export async function attemptCall(
  logger: Logger,
  action: string,
  call: () => Promise<void> | void,
): Promise<boolean> {
  try {
    await call();
    return true;
  } catch (error) {
    logger.warn(`Cannot ${action}`, error);
    return false;
  }
}

type EnqueueTask = (task: () => Promise<unknown>) => void;

/** Runs tasks one at a time, in order. A task's failure is logged, and the next one runs. */
export function createTaskQueue(logger: Logger, action: string): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    lastTask = lastTask
      .then(task)
      .catch((error: unknown) => logger.warn(`Cannot ${action}`, error));
  };
}
