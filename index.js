import './src/services/native/polyfills';

import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createRuntime } from './src/runtime';
import { readAppConfig } from './src/services/native/buildConfig';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerForegroundService } from './src/services/native/foregroundService';
import { registerHeadlessWakeTask } from './src/services/native/nativeBackground';
import { registerHeadlessLocationTask } from './src/services/native/nativeLocation';

// The runtime exists outside React, because background tasks run with no screen mounted.
const config = readAppConfig();
const runtime = createRuntime(createNativeServices(config), config);

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
registerForegroundService();
registerHeadlessWakeTask(runtime.ready);
registerHeadlessLocationTask(runtime.ready);
