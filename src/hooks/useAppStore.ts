import { useStore } from 'zustand';

import type { AlertsState } from '../store/alertsStore';
import type { ReadonlyAppStore } from '../store/appStore';
import type { SessionState } from '../store/sessionStore';
import type { Settings } from '../store/settingsStore';
import type { TrackingState } from '../store/trackingStore';
import { useRuntime } from './useRuntime';

export function useAppStore(): ReadonlyAppStore {
  return useRuntime().store;
}

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useAppStore().settings, selector);
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useAppStore().session, selector);
}

/** Tracking changes with every fix, so select the least that the component needs. */
export function useTracking<Value>(selector: (state: TrackingState) => Value): Value {
  return useStore(useAppStore().tracking, selector);
}

export function useAlerts<Value>(selector: (state: AlertsState) => Value): Value {
  return useStore(useAppStore().alerts, selector);
}
