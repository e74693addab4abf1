// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createServices } from './src/native/createServices';
import { startRuntime } from './src/runtime/startRuntime';

// Outside React, so that alerts continue when Android destroys the activity.
const runtimePromise = startRuntime(createServices());

function Root() {
  return <App runtimePromise={runtimePromise} />;
}

AppRegistry.registerComponent(appName, () => Root);
