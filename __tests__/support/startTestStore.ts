import AsyncStorage from '@react-native-async-storage/async-storage';
import { setImmediate } from 'node:timers/promises';
import { type Persistor, persistStore } from 'redux-persist';

import type { Document } from '../../src/api/types';
import {
  selectSessionStatus,
  signInWithEmailCode,
  syncAll,
} from '../../src/store';
import { createStore } from '../../src/store/createStore';
import { startEffects } from '../../src/store/effects/startEffects';
import { deviceChanged } from '../../src/store/slices/deviceSlice';
import { createTestPlatform, TEST_CONFIG } from './createTestPlatform';
import { TestServer } from './testServer';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
  await AsyncStorage.clear();
});

export async function startTestServer() {
  const server = await new TestServer().start();
  cleanups.push(() => server.stop());
  return server;
}

/** Launches the real store, as the app does, with the cache of any earlier launch. */
export async function startTestStore(
  server: TestServer,
  { platform = createTestPlatform(), isOnline = true } = {},
) {
  const config = { ...TEST_CONFIG, apiUrl: server.url };
  const showMessage = jest.fn();
  const store = createStore(platform, config, showMessage);
  let persistor: Persistor;
  await new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  platform.network.subscribe.mockImplementation(listener => {
    listener(isOnline);
    return () => {};
  });
  const stopEffects = startEffects(store, platform.network);
  while (selectSessionStatus(store.getState()) === 'restoring') {
    await setImmediate();
  }

  async function stopStore() {
    stopEffects();
    await persistor.flush();
    persistor.pause();
  }
  cleanups.push(stopStore);

  return {
    config,
    platform,
    server,
    showMessage,
    store,
    stopStore,
    setOnline(value: boolean) {
      store.dispatch(deviceChanged({ isOnline: value }));
    },
    async restartStore(options: { isOnline: boolean }) {
      await stopStore();
      return startTestStore(server, { platform, ...options });
    },
  };
}

/** Signs in to an account that holds `documents`, and waits for the first sync. */
export async function startSignedInStore(
  documents: Document[] = [],
  platform = createTestPlatform(),
) {
  const server = await startTestServer();
  server.documents = documents;
  const context = await startTestStore(server, { platform });
  await context.store.dispatch(
    signInWithEmailCode(server.account.email, '012345'),
  );
  await context.store.dispatch(syncAll());
  return context;
}
