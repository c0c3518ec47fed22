import { v4 as createUuid } from 'uuid';

import type { AppleSignIn } from '../src/platform';
import type { DevServer } from './devServer';
import type { SettingsStore } from './settings';

export function createFakeAppleSignIn(
  { getSettings }: SettingsStore,
  devServer: DevServer,
): AppleSignIn {
  return {
    isAvailable: true,
    async signIn() {
      const { appleSignIn } = getSettings();
      if (appleSignIn === 'cancel') {
        return null;
      }
      if (appleSignIn === 'fail') {
        throw new Error('Apple sign-in failed: dev setting appleSignIn=fail');
      }
      const nonce = createUuid();
      const identityToken = await devServer.createAppleIdentityToken(nonce);
      return { identityToken, nonce };
    },
  };
}
