import { AppState, type AppStateStatus } from 'react-native';

import { appState } from './appState';

jest.mock('./specs/NativeGeofencing', () => ({}));

const addEventListener = jest.spyOn(AppState, 'addEventListener');

function recordChanges(states: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  appState.subscribe(isForeground => changes.push(isForeground));
  for (const state of states) {
    AppState.currentState = state;
    addEventListener.mock.lastCall?.[1](state);
  }
  return changes;
}

it('reports leaving and returning once each', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('stays in the foreground under an iOS system dialog', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});
