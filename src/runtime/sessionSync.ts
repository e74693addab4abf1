import type { Unsubscribe } from '../shared/services';
import { getLanguage } from '../store/settingsStore';
import { combineUnsubscribes, type RuntimeContext } from './context';

/** Synchronises the store with the phone's foreground state, connection and language. */
export function startSessionSync({ services, store }: RuntimeContext): Unsubscribe {
  function applyLanguage(): void {
    const language = getLanguage(store.settings.getState(), services.locale);
    if (language !== store.i18n.language) {
      void store.i18n.changeLanguage(language);
    }
  }

  return combineUnsubscribes(
    services.appState.subscribe(isForeground => {
      store.session.setState({ isForeground });
      applyLanguage();
    }),
    services.network.subscribe(isConnected => store.session.setState({ isConnected })),
    store.settings.subscribe(applyLanguage),
  );
}
