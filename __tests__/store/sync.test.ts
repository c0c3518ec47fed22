import { waitFor } from '@testing-library/react-native';

import {
  refreshGuides,
  selectDocuments,
  selectGuides,
  selectIsOffline,
  syncAll,
} from '../../src/store';
import { createDocument } from '../support/fixtures';
import {
  startSignedInStore,
  startTestServer,
  startTestStore,
} from '../support/startTestStore';

const bill = createDocument({ id: 'bill' });

test('a refresh sends the ETag of the saved list', async () => {
  const { store, server } = await startSignedInStore([bill]);

  await store.dispatch(syncAll());

  expect(server.getRequests('GET /documents').at(-1).headers).toHaveProperty(
    'if-none-match',
  );
});

test('a refresh removes a document deleted on another phone', async () => {
  const { store, server } = await startSignedInStore([bill]);
  server.documents = [];

  await store.dispatch(syncAll());

  expect(selectDocuments(store.getState())).toEqual([]);
});

test('a refresh keeps the identity of unchanged documents', async () => {
  const { store, server } = await startSignedInStore([bill]);
  const [expected] = selectDocuments(store.getState());
  server.documents = [bill, createDocument({ id: 'other' })];

  await store.dispatch(syncAll());

  expect(selectDocuments(store.getState())).toContain(expected);
});

test('an unreachable server counts as offline', async () => {
  const { store, server } = await startSignedInStore([bill]);
  server.handlers['GET /me'] = () => 'disconnect';

  await store.dispatch(syncAll());

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('a processing document is refreshed until it is ready', async () => {
  const processing = { ...bill, status: 'processing' as const };
  const { store, server } = await startSignedInStore([processing]);

  server.documents = [bill];

  await waitFor(
    () => expect(selectDocuments(store.getState())).toEqual([bill]),
    { timeout: 10_000 },
  );
});

test('pages are saved without being opened', async () => {
  const { platform } = await startSignedInStore([bill]);

  await waitFor(async () =>
    expect(await platform.fileCache.listKeys()).toEqual([
      'bill-page-thumbnail.jpg',
      'bill-page-full.jpg',
    ]),
  );
});

test('the pages of a removed document leave the phone', async () => {
  const { store, server, platform } = await startSignedInStore([bill]);
  await waitFor(() =>
    expect(platform.fileCache.download).toHaveBeenCalledTimes(2),
  );
  server.documents = [];

  await store.dispatch(syncAll());

  await waitFor(async () =>
    expect(await platform.fileCache.listKeys()).toEqual([]),
  );
});

test('a republished guide replaces the saved one', async () => {
  const server = await startTestServer();
  server.guides = [{ slug: 'moving-in', title: 'Old title' }];
  const { store } = await startTestStore(server);
  await waitFor(() => expect(selectGuides(store.getState())).toHaveLength(1));
  server.guides = [{ slug: 'moving-in', title: 'New title' }];

  await store.dispatch(refreshGuides());

  expect(selectGuides(store.getState())[0].title).toBe('New title');
});
