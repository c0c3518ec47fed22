import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStore } from '../secureStore';

const SERVICE = 'app.todoku.session';

export const secureStore: SecureStore = {
  async getSessionToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setSessionToken(token) {
    await setGenericPassword('session', token, {
      service: SERVICE,
      // iOS: the token is never restored onto another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: encrypted by the Keystore, with no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearSessionToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
