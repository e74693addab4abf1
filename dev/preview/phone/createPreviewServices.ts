import type { StoreApi } from 'zustand/vanilla';

import { createSocketServices } from '../../../src/shared/api/socketServices';
import type {
  NetworkService,
  Services,
  StorageService,
  Unsubscribe,
} from '../../../src/shared/services';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { DENIED_PERMISSIONS } from '../../fakes/location';
import { previewMap } from '../map';
import type { ActivityLog } from './activityLog';
import { browserSound, browserSpeech } from './browserAudio';
import { createBrowserPhotos } from './browserPhotos';

type Connect = (deviceId: string) => Unsubscribe;

const browserStorage: StorageService = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => new Promise(resolve => resolve(localStorage.setItem(key, value))),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
};

function persistAcrossReloads<State>(key: string, store: StoreApi<State>): void {
  const storedState = localStorage.getItem(key);
  if (storedState !== null) {
    store.setState(JSON.parse(storedState) as State);
  }
  store.subscribe(state => localStorage.setItem(key, JSON.stringify(state)));
}

/** The browser stays online in simulated airplane mode, so the socket must be closed explicitly. */
function connectOnlyWhileOnline(network: NetworkService, connect: Connect): Connect {
  return deviceId => {
    let disconnect: Unsubscribe | undefined;
    const unsubscribe = network.subscribe(isConnected => {
      disconnect?.();
      disconnect = isConnected ? connect(deviceId) : undefined;
    });
    return () => {
      unsubscribe();
      disconnect?.();
    };
  };
}

/** A phone that has granted nothing yet. Its permissions and airplane mode survive a reload. */
export function createPreviewFakes(): FakeServices {
  const fakes = createFakeServices({
    apiBaseUrl: location.origin,
    fetch: request => fetch(request),
    map: previewMap,
  });
  fakes.locale.languageCodes = navigator.languages.map(tag => new Intl.Locale(tag).language);
  fakes.permissions.setPermissions(DENIED_PERMISSIONS);
  persistAcrossReloads('preview:permissions', fakes.permissions.state);
  persistAcrossReloads('preview:isConnected', fakes.network.state);
  return fakes;
}

/** `fakes`, except for what a browser can really do and what `activityLog` reports. */
export async function createPreviewServices(
  fakes: FakeServices,
  { addEntry }: ActivityLog,
): Promise<Services> {
  const { pushGateway, statusChannel } = createSocketServices(fakes.apiBaseUrl);
  fakes.foregroundService.state.subscribe((notification, previous) => {
    if (!notification !== !previous) {
      addEntry(notification ? 'Background service started' : 'Background service stopped');
    }
  });
  return {
    ...fakes,
    // Not console.warn: the tests fail on a warning, and a failure while offline is expected.
    logger: { warn: console.info },
    storage: browserStorage,
    photos: await createBrowserPhotos(),
    pushGateway: {
      ...pushGateway,
      registerDevice: connectOnlyWhileOnline(fakes.network, pushGateway.registerDevice),
    },
    statusChannel: {
      ...statusChannel,
      connect: connectOnlyWhileOnline(fakes.network, statusChannel.connect),
    },
    sound: {
      playTone: (tone, options) => {
        addEntry(`Tone: ${tone}`);
        return browserSound.playTone(tone, options);
      },
    },
    speech: {
      speak: (text, options) => {
        addEntry(`Speech: ${text}`);
        return browserSpeech.speak(text, options);
      },
    },
    notifications: {
      ...fakes.notifications,
      showNotification: notification => {
        addEntry(`Notification (${notification.channel} channel): ${notification.title}`);
        return fakes.notifications.showNotification(notification);
      },
    },
    linking: {
      dialNumber: phoneNumber => Promise.resolve(addEntry(`Dialler: ${phoneNumber}`)),
      openNavigation: ({ name }) => Promise.resolve(addEntry(`Maps app: navigate to ${name}`)),
    },
    permissions: {
      ...fakes.permissions,
      openSettings: page => Promise.resolve(addEntry(`Phone settings: ${page} page`)),
    },
    vibration: { vibrate: () => addEntry('Vibration') },
  };
}
