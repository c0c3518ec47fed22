import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createDevConfig, DEV_API_PORT } from '../createDevConfig';
import { createDevServer } from '../devServer';
import { createBrowserPlatform } from './createBrowserPlatform';
import { PhoneSafeArea } from './PhoneSafeArea';
import { Workbench } from './Workbench';

const WORKBENCH_MIN_WIDTH = 760;

// End-to-end tests store their own server's address, so one build serves them all.
const apiUrl =
  localStorage.getItem('todoku.dev.apiUrl') ??
  `http://127.0.0.1:${DEV_API_PORT}`;
const devServer = createDevServer(apiUrl);

if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
  registerRootComponent(() => <Workbench devServer={devServer} />);
} else {
  const config = createDevConfig(apiUrl);
  const { platform, controls } = createBrowserPlatform(devServer);
  window.todokuDev = controls;
  registerRootComponent(() => (
    <PhoneSafeArea>
      <App platform={platform} config={config} />
    </PhoneSafeArea>
  ));
}
