import type { InitialState } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Launcher } from '../runtime/createLauncher';
import type { Runtime } from '../runtime/startRuntime';
import { colors } from '../shared/constants/theme';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { StartFailureScreen } from './StartFailureScreen';

interface AppProps {
  /** The entry point starts the runtime, so that it outlives this component. */
  launcher: Launcher;
  initialState?: InitialState;
}

export function App({ launcher, initialState }: AppProps): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      launcher.launchRuntime().then(setRuntime, () => setHasFailed(true));
    }
  }, [launcher, hasFailed]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      {hasFailed && (
        <StartFailureScreen locale={launcher.services.locale} onRetry={() => setHasFailed(false)} />
      )}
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
