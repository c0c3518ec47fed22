import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import {
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../../support/renderApp';
import { createErrorReply } from '../../support/testServer';

test('hides Apple sign-in where it is unavailable', async () => {
  const platform = createTestPlatform();
  platform.appleSignIn.isAvailable = false;

  await renderApp({ platform });

  expect(screen.queryByText('Sign in with Apple')).toBeNull();
});

test('Apple sign-in opens the Tracker', async () => {
  const { platform } = await renderApp();
  platform.appleSignIn.signIn.mockResolvedValue({
    identityToken: 'token',
    nonce: 'nonce',
  });

  await pressControl('Sign in with Apple');

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});

test('a failed Apple sign-in is explained', async () => {
  const { platform } = await renderApp();
  platform.appleSignIn.signIn.mockRejectedValue(new Error('code=1000'));

  await pressControl('Sign in with Apple');

  expect(
    await screen.findByText('We could not sign you in with Apple'),
  ).toBeOnTheScreen();
});

test('a notice hides the example bill', async () => {
  const { platform } = await renderApp();
  platform.appleSignIn.signIn.mockRejectedValue(new Error('code=1000'));
  const example = screen.getByLabelText(/^Example:/);

  await pressControl('Sign in with Apple');

  expect(example).not.toBeOnTheScreen();
});

test('a canceled Apple sign-in shows no error', async () => {
  await renderApp();

  await pressControl('Sign in with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an expired session returns to Welcome with a notice', async () => {
  const { server, setOnline } = await renderSignedInApp();
  await screen.findByText('No documents yet');
  await setOnline(false);
  server.handlers['GET /me'] = () => createErrorReply(401, 'unauthorized');

  await setOnline(true);

  expect(await screen.findByText('Your session has expired')).toBeOnTheScreen();
});
