import { waitFor } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

import {
  deleteAccount,
  editDocument,
  selectDocuments,
  selectSessionNotice,
  selectSessionStatus,
  signInWithEmailCode,
  signOut,
  syncAll,
} from '../../src/store';
import { createTestPlatform } from '../support/createTestPlatform';
import { createAccount, createDocument } from '../support/fixtures';
import {
  startSignedInStore,
  startTestServer,
  startTestStore,
} from '../support/startTestStore';
import { createErrorReply } from '../support/testServer';

const bill = createDocument({ id: 'bill' });
const EDIT_ROUTE = 'PATCH /documents/bill';

async function expireSessionWithUnsentEdit() {
  const context = await startSignedInStore([bill]);
  const { server, store } = context;
  server.handlers[EDIT_ROUTE] = () => createErrorReply(401, 'unauthorized');
  store.dispatch(editDocument('bill', { done: true }));
  await store.dispatch(syncAll());
  server.handlers = {};
  return context;
}

test('a restart keeps the user signed in without a network', async () => {
  const { restartStore } = await startSignedInStore();

  const { store } = await restartStore({ isOnline: false });

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('a launch renews the token in the keychain', async () => {
  const { platform, restartStore } = await startSignedInStore();
  const firstToken = await platform.secureStore.getSessionToken();

  const { store } = await restartStore({ isOnline: true });
  await store.dispatch(syncAll());

  expect(await platform.secureStore.getSessionToken()).not.toBe(firstToken);
});

test('a keychain token left by an uninstall does not sign in', async () => {
  const platform = createTestPlatform();
  await platform.secureStore.setSessionToken('old-token');

  const { store } = await startTestStore(await startTestServer(), { platform });

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('a rejected token ends the session with a notice', async () => {
  const { store } = await expireSessionWithUnsentEdit();

  expect(store.getState().session).toMatchObject({
    status: 'signedOut',
    notice: 'expired',
  });
});

test('unsent edits are sent when the same user signs in again', async () => {
  const { store, server } = await expireSessionWithUnsentEdit();

  await store.dispatch(signInWithEmailCode('user@example.com', '012345'));

  await waitFor(() => expect(server.documents[0].done).toBe(true));
});

test('unsent edits are discarded when another user signs in', async () => {
  const { store, server } = await expireSessionWithUnsentEdit();
  server.account = createAccount({ id: 'account-2' });

  await store.dispatch(signInWithEmailCode('other@example.com', '012345'));
  await store.dispatch(syncAll());

  expect(server.documents[0].done).toBe(false);
});

test('sign-out clears the phone even when the server is unreachable', async () => {
  const { store, server, platform } = await startSignedInStore([bill]);
  server.handlers['POST /auth/sign-out'] = () => 'disconnect';
  platform.localNotifications.cancelAll.mockClear();

  await store.dispatch(signOut());

  expect(selectDocuments(store.getState())).toEqual([]);
  expect(await platform.fileCache.listKeys()).toEqual([]);
  expect(await platform.secureStore.getSessionToken()).toBeNull();
  expect(platform.localNotifications.cancelAll).toHaveBeenCalled();
});

test('a response that arrives after sign-out is ignored', async () => {
  const { store, server } = await startSignedInStore();
  server.handlers['GET /documents'] = async () => {
    await store.dispatch(signOut());
    return { status: 200, body: [bill] };
  };

  await store.dispatch(syncAll());

  expect(selectDocuments(store.getState())).toEqual([]);
});

test('deleting a premium account leaves the subscription notice', async () => {
  const { store, server } = await startSignedInStore();
  server.account = createAccount({ plan: 'premium' });
  await store.dispatch(syncAll());

  await store.dispatch(deleteAccount());

  expect(selectSessionNotice(store.getState())).toBe('premiumAccountDeleted');
});

test('an account deleted on another phone leaves this phone', async () => {
  const { store, server } = await startSignedInStore([bill]);
  server.handlers['GET /me'] = () => createErrorReply(401, 'account_deleted');

  await store.dispatch(syncAll());

  expect(selectDocuments(store.getState())).toEqual([]);
  expect(selectSessionNotice(store.getState())).toBe('accountDeleted');
});

test('a failed account deletion keeps the session', async () => {
  const { store, server } = await startSignedInStore();
  server.handlers['DELETE /account'] = () => 'disconnect';

  await expect(store.dispatch(deleteAccount())).rejects.toThrow('unreachable');

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('a sync during an account deletion does not keep the documents on the phone', async () => {
  const { store, server } = await startSignedInStore([bill]);
  server.handlers['DELETE /account'] = async () => {
    server.handlers['GET /me'] = () => createErrorReply(401, 'unauthorized');
    await Promise.race([store.dispatch(syncAll()), setTimeout(200)]);
    return { status: 204 };
  };

  await store.dispatch(deleteAccount());

  expect(selectDocuments(store.getState())).toEqual([]);
});
