import './src/services/native/polyfills';

import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createRuntime } from './src/runtime';
import { readAppConfig } from './src/services/native/buildConfig';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerForegroundService } from './src/services/native/foregroundService';
import { registerHeadlessWakeTask } from './src/services/native/nativeBackground';
import { registerHeadlessLocationTask } from './src/services/native/nativeLocation';
import { NativeRoot } from './src/services/native/NativeRoot';

// The runtime exists outside React, because background tasks run with no screen mounted.
const config = readAppConfig();
const runtime = createRuntime(createNativeServices(config), config);

function PhoneApp({ launchUrl }) {
  return (
    <NativeRoot store={runtime.store} launchUrl={launchUrl}>
      <App runtime={runtime} />
    </NativeRoot>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
registerForegroundService();
registerHeadlessWakeTask(runtime.ready);
registerHeadlessLocationTask(runtime.ready);
