import { createContext } from 'react';

import type { Runtime } from '../runtime/startRuntime';
import { useRequiredContext } from '../shared/hooks/useRequiredContext';
import type { Services } from '../shared/services';
import type { ReadonlyAppStore } from '../store/appStore';

/** A screen cannot write a store or stop the runtime. It calls a named command instead. */
type ScreenRuntime = Omit<Runtime, 'store' | 'stop'> & { store: ReadonlyAppStore };

export const AppContext = createContext<ScreenRuntime | null>(null);

export function useRuntime(): ScreenRuntime {
  return useRequiredContext(AppContext, 'AppContext');
}

export function useServices(): Services {
  return useRuntime().services;
}
