import type { LocationConditions } from '../../domain/tracking/locationPolicy';
import type { AppStore } from '../../store/appStore';

export function getLocationConditions(store: AppStore, isPaused: boolean): LocationConditions {
  return {
    permissions: store.permissions.getState().permissions,
    backgroundAlerts: store.settings.getState().backgroundAlerts,
    isForeground: store.session.getState().isForeground,
    isPaused,
  };
}
