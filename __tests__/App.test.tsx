import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderSignedInApp, signIn } from './support/renderApp';
import { createErrorReply } from './support/testServer';

async function readStoredEdits() {
  const { edits } = JSON.parse(await AsyncStorage.getItem('persist:editQueue'));
  return JSON.parse(edits);
}

test('photographed pages survive an expired session', async () => {
  await renderSignedInApp({
    handlers: {
      'POST /documents': () => createErrorReply(401, 'unauthorized'),
    },
  });
  await pressControl('Scan');
  await pressControl('Take photo');
  await pressControl('Submit');

  await signIn();
  await pressControl('Scan');

  expect(await screen.findByText('1 of 5 pages')).toBeOnTheScreen();
});

test('a response to an unmounted app does not erase the edits made after a remount', async () => {
  const { server, platform, restartApp } = await renderSignedInApp();
  let sendRefusal;
  server.handlers['PATCH /me'] = () =>
    new Promise(resolve => {
      sendRefusal = () => resolve(createErrorReply(422, 'validation_failed'));
    });
  await pressControl('Settings');
  await pressControl('1 day', 'radio');
  await waitFor(() => expect(sendRefusal).toBeDefined());
  platform.network.subscribe.mockImplementation(listener => {
    listener(false);
    return () => {};
  });
  await restartApp();
  await pressControl('Settings');
  await pressControl('7 days', 'radio');
  await waitFor(async () => expect(await readStoredEdits()).toHaveLength(2));
  server.requests = [];

  // A refusal is followed by a refresh, which shows that it has been handled.
  sendRefusal();
  await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(1));

  expect(await readStoredEdits()).toHaveLength(2);
});
