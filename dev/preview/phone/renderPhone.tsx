import './phone.css';

import type { InitialState } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';

import { App } from '../../../src/app/App';
import type { Runtime } from '../../../src/runtime/startRuntime';
import type { FakeServices } from '../../fakes/createFakeServices';
import { SystemBars } from './SystemBars';

export function renderPhone(
  fakes: FakeServices,
  runtimePromise: Promise<Runtime>,
  initialState?: InitialState,
): void {
  createRoot(document.getElementById('root')!).render(
    <>
      <App runtimePromise={runtimePromise} initialState={initialState} />
      <SystemBars fakes={fakes} />
    </>,
  );
}
