import { downloadFile } from '@dr.pogodin/react-native-fs';

import type { AppConfig, PlatformServices } from '../../src/platform';
import { createNativePlatform } from '../../src/platform/native/createNativePlatform';
import { createTemporaryImagePath } from '../../src/platform/native/temporaryFiles';
import { createFakeAppleSignIn } from '../appleSignIn.fake';
import { createFakeBilling } from '../billing.fake';
import { createFakeCamera } from '../camera.fake';
import type { DevServer } from '../devServer';
import { createFakeNetwork } from '../network.fake';
import type { SettingsStore } from '../settings';

async function downloadSample(url: string): Promise<string> {
  const path = createTemporaryImagePath();
  await downloadFile({ fromUrl: url, toFile: path }).promise;
  return `file://${path}`;
}

/** The phone's real adapters, with fakes for what needs a store account, Apple or paper mail. */
export function createPhonePlatform(
  config: AppConfig,
  settingsStore: SettingsStore,
  devServer: DevServer,
): PlatformServices {
  const native = createNativePlatform(config);
  return {
    ...native,
    appleSignIn: {
      ...createFakeAppleSignIn(settingsStore, devServer),
      isAvailable: native.appleSignIn.isAvailable,
    },
    billing: createFakeBilling(settingsStore),
    camera: createFakeCamera(settingsStore, native.camera, downloadSample),
    network: createFakeNetwork(settingsStore, native.network),
  };
}
