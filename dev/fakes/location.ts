import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  LocationListener,
  LocationService,
  PermissionName,
  Permissions,
  PermissionService,
} from '../../src/shared/services';
import type { Fix } from '../../src/shared/types/geo';

export const GRANTED_PERMISSIONS: Permissions = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
};

export const DENIED_PERMISSIONS: Permissions = {
  location: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
};

export interface FakeLocation extends LocationService {
  isWatching: () => boolean;
  /** Moves the phone. The fix is lost without a watch, or when the phone withholds it. */
  emitFix: (fix: Fix) => void;
  /** The phone's location switch. */
  setSwitchedOn: (isSwitchedOn: boolean) => void;
}

interface FakeLocationOptions {
  canDeliverFix: () => boolean;
  onMove: (fix: Fix) => void;
}

export function createFakeLocation({ canDeliverFix, onMove }: FakeLocationOptions): FakeLocation {
  let activeListener: LocationListener | null = null;
  let isSwitchedOn = true;

  function reportIfSwitchedOff(): void {
    if (!isSwitchedOn) {
      activeListener?.onSwitchedOff();
    }
  }

  return {
    isWatching: () => activeListener !== null,
    emitFix: fix => {
      if (isSwitchedOn) {
        onMove(fix);
      }
      if (isSwitchedOn && canDeliverFix()) {
        activeListener?.onFix(fix);
      }
    },
    setSwitchedOn: value => {
      isSwitchedOn = value;
      reportIfSwitchedOff();
    },
    watchPosition: listener => {
      if (activeListener) {
        throw new Error('watchPosition was called while another watch is active');
      }
      activeListener = listener;
      // A phone reports the switch asynchronously.
      queueMicrotask(reportIfSwitchedOff);
      return () => {
        activeListener = null;
      };
    },
  };
}

interface FakePermissions extends PermissionService {
  state: StoreApi<Permissions>;
  /** What the user answers when asked. A blocked permission stays blocked. */
  answers: Permissions;
  requestedNames: PermissionName[];
  openedSettingsPages: Parameters<PermissionService['openSettings']>[0][];
  /** Like a change in the phone's settings: the app sees it at its next check. */
  setPermissions: (permissions: Partial<Permissions>) => void;
}

export function createFakePermissions(): FakePermissions {
  const state = createStore<Permissions>(() => GRANTED_PERMISSIONS);
  const permissions: FakePermissions = {
    state,
    answers: { ...GRANTED_PERMISSIONS },
    requestedNames: [],
    openedSettingsPages: [],
    setPermissions: changes => state.setState(changes),
    checkPermissions: () => Promise.resolve(state.getState()),
    requestPermission: name => {
      permissions.requestedNames.push(name);
      const status = state.getState()[name];
      if (status === 'denied' || status === 'approximate') {
        state.setState({ [name]: permissions.answers[name] });
      }
      return Promise.resolve(state.getState()[name]);
    },
    openSettings: page => {
      permissions.openedSettingsPages.push(page);
      return Promise.resolve();
    },
  };
  return permissions;
}
