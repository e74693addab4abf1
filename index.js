// First, because uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createServices } from './src/native/createServices';
import { createLauncher } from './src/runtime/createLauncher';

const launcher = createLauncher(createServices());

// Outside React, so that alerts continue when Android destroys the activity.
launcher.launchRuntime();

function Root() {
  return <App launcher={launcher} />;
}

AppRegistry.registerComponent(appName, () => Root);
