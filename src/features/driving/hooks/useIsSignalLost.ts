import { useTracking } from '../../../hooks/useAppStore';

/** True when the position is neither measured nor estimated. */
export function useIsSignalLost(): boolean {
  return useTracking(tracking => tracking.signal === 'lost');
}
