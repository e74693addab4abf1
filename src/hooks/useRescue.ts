import { useStore } from 'zustand';

import type { RescueState } from '../store/rescueStore';
import { useAppStore } from './useAppStore';

export function useRescue<Value>(selector: (state: RescueState) => Value): Value {
  return useStore(useAppStore().rescue, selector);
}
