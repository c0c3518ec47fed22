import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from '../../App';
import { createDevConfig, DEV_API_PORT } from '../createDevConfig';
import { createDevServer } from '../devServer';
import { createSettingsStore } from '../settings';
import { createPhonePlatform } from './createPhonePlatform';
import { DevPanelModal } from './DevPanelModal';

// The dev API runs on the machine that serves the bundle, however this phone reaches it.
const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const config = createDevConfig(`http://${bundleUrl.hostname}:${DEV_API_PORT}`);
const devServer = createDevServer(config.apiUrl);
const settingsStore = createSettingsStore();
const platform = createPhonePlatform(config, settingsStore, devServer);

registerRootComponent(() => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App platform={platform} config={config} />
    <DevPanelModal devServer={devServer} settingsStore={settingsStore} />
  </SafeAreaProvider>
));
