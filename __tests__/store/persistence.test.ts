import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'node:buffer';

import {
  deleteDocument,
  selectDocuments,
  signOut,
  syncAll,
} from '../../src/store';
import { createDocument } from '../support/fixtures';
import { startSignedInStore } from '../support/startTestStore';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;

const largeDocuments = Array.from({ length: 1000 }, (_, index) =>
  createDocument({
    id: `document-${index}`,
    summaryEn: '納'.repeat(1500),
    pages: [],
  }),
);

async function readStoredValues() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, value]) => value);
}

test('1,000 documents survive a restart', async () => {
  const { store, restartStore } = await startSignedInStore(largeDocuments);
  const expected = selectDocuments(store.getState());

  const restarted = await restartStore({ isOnline: false });

  expect(expected).toHaveLength(1000);
  expect(selectDocuments(restarted.store.getState())).toEqual(expected);
});

test('no stored value exceeds what Android can read back', async () => {
  const { restartStore } = await startSignedInStore(largeDocuments);

  await restartStore({ isOnline: false });

  const values = await readStoredValues();
  const byteCounts = values.map(value => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test('a deleted document leaves no text in storage', async () => {
  const bill = createDocument();
  const { store, restartStore } = await startSignedInStore([bill]);

  store.dispatch(deleteDocument(bill.id));
  await store.dispatch(syncAll());
  await restartStore({ isOnline: false });

  expect((await readStoredValues()).join()).not.toContain(bill.issuerEn);
});

test('a refresh restores a document missing from storage', async () => {
  const bill = createDocument();
  const { restartStore } = await startSignedInStore([bill]);
  const offline = await restartStore({ isOnline: false });
  await AsyncStorage.removeItem(`persist:documents:${bill.id}`);

  const { store } = await offline.restartStore({ isOnline: true });
  await store.dispatch(syncAll());

  expect(selectDocuments(store.getState())).toEqual([bill]);
});

test('sign-out removes stored documents that could not be read', async () => {
  const bill = createDocument();
  const { restartStore } = await startSignedInStore([bill]);
  const offline = await restartStore({ isOnline: false });
  await offline.stopStore();
  await AsyncStorage.setItem('persist:documents:truncated', '{"id":');
  const { store, stopStore } = await offline.restartStore({ isOnline: false });

  await store.dispatch(signOut());
  await stopStore();

  expect((await readStoredValues()).join()).not.toContain(bill.issuerEn);
});
