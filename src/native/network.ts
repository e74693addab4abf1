import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../shared/services';

export function createNetworkService(): NetworkService {
  // On iOS, the reachability probe would send a request to Google every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as connected, so that requests are still attempted.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
