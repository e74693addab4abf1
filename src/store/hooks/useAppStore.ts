import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import type { AlertsState } from '../alertsStore';
import type { AppStore } from '../appStore';
import type { SessionState } from '../sessionStore';
import type { Settings } from '../settingsStore';
import type { TrackingState } from '../trackingStore';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStoreContext');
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
