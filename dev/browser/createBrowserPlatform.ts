import type { PlatformServices } from '../../src/platform';
import { createImageCompressor } from '../../src/platform/native/imageCompressor';
import { createFakeAppleSignIn } from '../appleSignIn.fake';
import { createFakeBilling } from '../billing.fake';
import { createFakeCamera } from '../camera.fake';
import type { DevServer } from '../devServer';
import { createFakeNetwork } from '../network.fake';
import { createFakePush, type FakePush } from '../push.fake';
import { createSettingsStore, type SettingsStore } from '../settings';
import { DatePicker } from './DatePicker';
import { createBrowserFileCache } from './fileCache';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from './localNotifications';
import { multipart } from './multipart';
import { browserNetwork } from './network';
import { photoLibrary } from './photoLibrary';
import { secureStore } from './secureStore';
import { createFakeSystemLinks, type FakeSystemLinks } from './systemLinks';
import { downloadSample, temporaryFiles } from './temporaryFiles';
import { unavailableCamera } from './unavailableCamera';

const SETTINGS_STORAGE_KEY = 'todoku.dev.settings';

/** What the dev panel, the browser console and Playwright reach as `window.todokuDev`. */
export type DevControls = SettingsStore &
  Pick<FakePush, 'tapNotification'> &
  Pick<FakeLocalNotifications, 'getScheduledNotifications'> &
  Pick<FakeSystemLinks, 'getOpenedUrls'>;

declare global {
  interface Window {
    todokuDev: DevControls;
  }
}

function createPersistedSettingsStore(): SettingsStore {
  const store = createSettingsStore(
    JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
  );
  store.subscribe(() =>
    localStorage.setItem(
      SETTINGS_STORAGE_KEY,
      JSON.stringify(store.getSettings()),
    ),
  );
  return store;
}

export function createBrowserPlatform(devServer: DevServer): {
  platform: PlatformServices;
  controls: DevControls;
} {
  const settingsStore = createPersistedSettingsStore();
  const localNotifications = createFakeLocalNotifications(settingsStore);
  const push = createFakePush(settingsStore);
  const systemLinks = createFakeSystemLinks();

  return {
    platform: {
      appleSignIn: createFakeAppleSignIn(settingsStore, devServer),
      billing: createFakeBilling(settingsStore),
      camera: createFakeCamera(
        settingsStore,
        unavailableCamera,
        downloadSample,
      ),
      DatePicker,
      fileCache: createBrowserFileCache(),
      imageCompressor: createImageCompressor(temporaryFiles),
      localNotifications,
      multipart,
      network: createFakeNetwork(settingsStore, browserNetwork),
      photoLibrary,
      push,
      secureStore,
      systemLinks,
    },
    controls: {
      ...settingsStore,
      getOpenedUrls: systemLinks.getOpenedUrls,
      getScheduledNotifications: localNotifications.getScheduledNotifications,
      tapNotification: push.tapNotification,
    },
  };
}
