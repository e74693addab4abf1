import { createContext } from 'react';

import { useRequiredContext } from '../shared/hooks/useRequiredContext';
import type { Runtime } from './startRuntime';

export const ActiveRuntimeContext = createContext<Runtime | null>(null);

/** Gives a screen the runtime's commands. State is read through the store's hooks. */
export function useRuntime(): Runtime {
  return useRequiredContext(ActiveRuntimeContext, 'ActiveRuntimeContext');
}
