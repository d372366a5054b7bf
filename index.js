// This import comes first: node-forge looks for globalThis.crypto when it loads.
import './src/platform/native/installCrypto';

import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { startApp } from './src/startApp';

const services = createNativeServices();
const sessionManager = startApp(services);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} sessionManager={sessionManager} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
