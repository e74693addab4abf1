import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const library = jest.mocked(NetInfo);

it('disables the reachability probe', () => {
  createNetworkService();

  expect(library.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reads isConnected %p as %p, whatever the reachability', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);
  const state = { isConnected, isInternetReachable: false } as NetInfoState;

  library.addEventListener.mock.lastCall?.[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
