import { AppState } from 'react-native';

import type { AppStateService } from '../shared/services';
import NativeBackgroundStatusAndroid from './specs/NativeBackgroundStatusAndroid';
import NativeGeofencing from './specs/NativeGeofencing';

/** iOS is `inactive` under a system dialog or a call banner, while the app is still visible. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appState: AppStateService = {
  isForeground,
  // On iOS, only a visible scene or a region event starts JavaScript.
  wasOpenedByUser: () =>
    NativeBackgroundStatusAndroid?.wasActivityCreated() ?? !NativeGeofencing.hasPendingWakeUp(),
  subscribe: listener => {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
