import { useStore } from 'zustand';

import { useAppStore } from '../../../hooks/useAppStore';

/** True when the phone's location switch is off, or the app has lost precise location. */
export function useIsLocationOff(): boolean {
  return useStore(
    useAppStore().permissions,
    state => state.isLocationSwitchedOff || state.permissions.location !== 'granted',
  );
}
