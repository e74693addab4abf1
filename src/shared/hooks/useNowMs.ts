import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const DEFAULT_INTERVAL_MS = 15_000;

/** The phone's time, renewed every `intervalMs` so that ages and staleness advance on screen. */
export function useNowMs(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    // Timers do not advance while the phone sleeps, so hours may have passed since the last one.
    const subscription = AppState.addEventListener('change', () => setNowMs(Date.now()));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
