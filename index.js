// uuid needs crypto.getRandomValues, which React Native does not provide.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { openDeviceDatabase } from './src/database/openDeviceDatabase';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const services = createDeviceServices(openDeviceDatabase);

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
