import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './App';
import {
  readAppConfig,
  readSentryDsn,
} from './src/platform/native/buildSettings';
import { startCrashReporting } from './src/platform/native/crashReporting';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

startCrashReporting(readSentryDsn());

const config = readAppConfig();
const platform = createNativePlatform(config);

registerRootComponent(() => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App platform={platform} config={config} />
  </SafeAreaProvider>
));
