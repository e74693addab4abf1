/**
 * Aborts the signal given to `operation` after `timeoutMs`, or when `cancelSignal` aborts.
 * React Native has neither `AbortSignal.timeout` nor `AbortSignal.any`.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  cancelSignal?.addEventListener('abort', abort);
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abort);
  }
}
