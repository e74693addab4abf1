import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from '../hooks/useRuntime';
import type { Runtime } from '../runtime/startRuntime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const { store } = runtime;
  return (
    <AppContext value={runtime}>
      <QueryClientProvider client={store.queryClient}>
        <I18nextProvider i18n={store.i18n}>
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </AppContext>
  );
}
