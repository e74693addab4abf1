import './phone.css';

import type { InitialState } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { AccessibilityInfo } from 'react-native';

import { App } from '../../../src/app/App';
import type { Launcher } from '../../../src/runtime/createLauncher';
import type { FakeServices } from '../../fakes/createFakeServices';
import { SystemBars } from './SystemBars';

// react-native-web does not implement it.
AccessibilityInfo.sendAccessibilityEvent = () => undefined;

export function renderPhone(
  fakes: FakeServices,
  launcher: Launcher,
  initialState?: InitialState,
): void {
  createRoot(document.getElementById('root')!).render(
    <>
      <App launcher={launcher} initialState={initialState} />
      <SystemBars fakes={fakes} />
    </>,
  );
}
