import { waitFor } from '@testing-library/react-native';

import {
  deleteDocument,
  editAccount,
  editDocument,
  selectAccount,
  selectDocument,
  selectDocuments,
  selectUnsentEditCount,
  syncAll,
} from '../../src/store';
import { createDocument } from '../support/fixtures';
import { startSignedInStore } from '../support/startTestStore';
import { createErrorReply } from '../support/testServer';

const bill = createDocument({ id: 'bill' });
const EDIT_ROUTE = 'PATCH /documents/bill';

test('an offline edit applies at once', async () => {
  const { store, setOnline } = await startSignedInStore([bill]);
  setOnline(false);

  store.dispatch(editDocument('bill', { amountYen: 12000 }));

  expect(selectDocument(store.getState(), 'bill').amountYen).toBe(12000);
});

test('an offline account edit applies at once', async () => {
  const { store, setOnline } = await startSignedInStore();
  setOnline(false);

  store.dispatch(editAccount({ reminderLeadDays: 7 }));

  expect(selectAccount(store.getState()).reminderLeadDays).toBe(7);
});

test('an offline deletion hides the document at once', async () => {
  const { store, setOnline } = await startSignedInStore([bill]);
  setOnline(false);

  store.dispatch(deleteDocument('bill'));

  expect(selectDocuments(store.getState())).toEqual([]);
});

test('an offline edit survives a restart', async () => {
  const { store, setOnline, restartStore } = await startSignedInStore([bill]);
  setOnline(false);
  store.dispatch(editDocument('bill', { note: 'Ask the landlord' }));

  const restarted = await restartStore({ isOnline: false });

  expect(selectDocument(restarted.store.getState(), 'bill').note).toBe(
    'Ask the landlord',
  );
});

test('offline edits replay in order on reconnecting', async () => {
  const { store, server, setOnline } = await startSignedInStore([bill]);
  const edits = [{ amountYen: 1 }, { done: true }, { amountYen: 2 }];
  setOnline(false);
  edits.forEach(edit => store.dispatch(editDocument('bill', edit)));

  setOnline(true);

  await waitFor(() => expect(selectUnsentEditCount(store.getState())).toBe(0));
  expect(server.getRequests(EDIT_ROUTE).map(({ body }) => body)).toEqual(edits);
});

test('a refresh that was in flight does not undo an edit', async () => {
  const { store, server } = await startSignedInStore([bill]);
  server.handlers['GET /documents'] = () => {
    store.dispatch(editDocument('bill', { amountYen: 12000 }));
    return { status: 200, body: [{ ...bill, note: 'From another phone' }] };
  };

  await store.dispatch(syncAll());

  expect(selectDocument(store.getState(), 'bill')).toMatchObject({
    amountYen: 12000,
    note: 'From another phone',
  });
});

test.each([
  ['a server error', createErrorReply(500, 'internal_error')],
  ['rate limiting', createErrorReply(429, 'rate_limited')],
  ["a proxy's 404 page", { status: 404, body: 'Not Found' }],
  ['a lost connection', 'disconnect' as const],
])('%s keeps the edit queued', async (_name, reply) => {
  const { store, server } = await startSignedInStore([bill]);
  server.handlers[EDIT_ROUTE] = () => reply;

  store.dispatch(editDocument('bill', { done: true }));
  await store.dispatch(syncAll());

  expect(selectUnsentEditCount(store.getState())).toBe(1);
});

test('a failed edit is retried without user action', async () => {
  const { store, server } = await startSignedInStore([bill]);
  server.handlers[EDIT_ROUTE] = () => {
    delete server.handlers[EDIT_ROUTE];
    return 'disconnect';
  };

  store.dispatch(editDocument('bill', { done: true }));

  await waitFor(() => expect(server.documents[0].done).toBe(true), {
    timeout: 10_000,
  });
});

test.each([
  [404, 'not_found', /document was deleted/],
  [422, 'validation_failed', /could not be saved/],
])('a %d drops the edit and tells the user', async (status, code, message) => {
  const { store, server, showMessage } = await startSignedInStore([bill]);
  server.handlers[EDIT_ROUTE] = () => createErrorReply(status, code);

  store.dispatch(editDocument('bill', { done: true }));
  await store.dispatch(syncAll());

  expect(selectUnsentEditCount(store.getState())).toBe(0);
  expect(showMessage).toHaveBeenCalledWith(expect.stringMatching(message));
});

test('an edit keeps the identity of other edited documents', async () => {
  const other = createDocument({ id: 'other' });
  const { store, setOnline } = await startSignedInStore([bill, other]);
  setOnline(false);
  store.dispatch(editDocument('other', { note: 'Edited' }));
  const expected = selectDocument(store.getState(), 'other');

  store.dispatch(editDocument('bill', { done: true }));

  expect(selectDocument(store.getState(), 'other')).toBe(expected);
});
