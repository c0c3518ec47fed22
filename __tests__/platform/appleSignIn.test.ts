import { appleAuth } from '@invertase/react-native-apple-authentication';

import { appleSignIn } from '../../src/platform/native/appleSignIn';

const performRequest = jest.spyOn(appleAuth, 'performRequest');

test('a sign-in yields only the identity token and the raw nonce', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'token',
    nonce: 'nonce',
    user: 'user-1',
  });

  expect(await appleSignIn.signIn()).toEqual({
    identityToken: 'token',
    nonce: 'nonce',
  });
});

test('a cancellation resolves to null', async () => {
  performRequest.mockRejectedValue(
    Object.assign(new Error(), { code: '1001' }),
  );

  expect(await appleSignIn.signIn()).toBeNull();
});

test('any other failure rejects', async () => {
  performRequest.mockRejectedValue(
    Object.assign(new Error(), { code: '1004' }),
  );

  await expect(appleSignIn.signIn()).rejects.toMatchObject({ code: '1004' });
});
