import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Runtime } from '../runtime/startRuntime';
import { ActiveRuntimeContext } from '../runtime/useRuntime';
import { ServicesContext } from '../shared/services/ServicesContext';
import { AppStoreContext } from '../store/hooks/useAppStore';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const { services, store } = runtime;
  return (
    <ActiveRuntimeContext value={runtime}>
      <ServicesContext value={services}>
        <AppStoreContext value={store}>
          <QueryClientProvider client={store.queryClient}>
            <I18nextProvider i18n={store.i18n}>
              <SafeAreaProvider>{children}</SafeAreaProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </AppStoreContext>
      </ServicesContext>
    </ActiveRuntimeContext>
  );
}
