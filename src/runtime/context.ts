import type { Services, Unsubscribe } from '../shared/services';
import type { AppStore } from '../store/appStore';

export interface RuntimeContext {
  services: Services;
  store: AppStore;
}

export function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
