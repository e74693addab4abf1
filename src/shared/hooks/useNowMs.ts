import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 15_000;

/** The phone's time, renewed every `intervalMs` so that ages and staleness advance on screen. */
export function useNowMs(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}
