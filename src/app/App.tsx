import type { InitialState } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Runtime } from '../runtime/startRuntime';
import { colors } from '../shared/constants/theme';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

interface AppProps {
  /** The entry point starts the runtime, so that it outlives this component. */
  runtimePromise: Promise<Runtime>;
  initialState?: InitialState;
}

export function App({ runtimePromise, initialState }: AppProps): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    void runtimePromise.then(setRuntime);
  }, [runtimePromise]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      {runtime && (
        <AppProviders runtime={runtime}>
          <ErrorBoundary logger={runtime.services.logger}>
            <RootNavigator initialState={initialState} />
          </ErrorBoundary>
        </AppProviders>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
