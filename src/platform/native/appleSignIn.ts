import { appleAuth } from '@invertase/react-native-apple-authentication';

import type { AppleSignIn } from '../appleSignIn';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

export const appleSignIn: AppleSignIn = {
  isAvailable: appleAuth.isSupported,
  async signIn() {
    try {
      // The library generates the nonce, sends Apple its SHA-256 digest and returns it raw.
      const { identityToken, nonce } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      if (identityToken === null) {
        throw new Error('Apple sign-in returned identityToken=null');
      }
      return { identityToken, nonce };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
