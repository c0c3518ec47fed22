import { waitFor } from '@testing-library/react-native';

import {
  cancelScan,
  selectAccount,
  selectDocuments,
  selectDraftPages,
  setDraftPages,
  submitScan,
  syncAll,
} from '../../src/store';
import { createDocument } from '../support/fixtures';
import { startSignedInStore } from '../support/startTestStore';
import { createErrorReply } from '../support/testServer';

const UPLOAD_ROUTE = 'POST /documents';
const page = { uri: 'file:///page.jpg', width: 1500, height: 2000 };
const ready = createDocument({ id: 'scan' });
const processing = { ...ready, status: 'processing' as const };
const failed = {
  ...ready,
  status: 'failed' as const,
  failureReason: { code: 'page_blurry' as const, pageIndex: 1 },
};

/** The server accepts the one-page draft and then holds `result`. */
async function prepareScan(result) {
  const context = await startSignedInStore();
  const { server, store } = context;
  await store.dispatch(setDraftPages([page]));
  server.handlers[UPLOAD_ROUTE] = () => {
    server.documents = [result];
    return { status: 202, body: processing };
  };
  return {
    ...context,
    submitDraft: ({
      signal = new AbortController().signal,
      onUploaded = () => {},
    } = {}) => store.dispatch(submitScan({ signal, onUploaded })),
    getUploadKeys: () =>
      server
        .getRequests(UPLOAD_ROUTE)
        .map(({ headers }) => headers['idempotency-key']),
  };
}

async function submitUntilTimeout(submitDraft) {
  jest.useFakeTimers({ advanceTimers: true });
  try {
    return await submitDraft({
      onUploaded: () => jest.advanceTimersByTime(60_000),
    });
  } finally {
    jest.useRealTimers();
  }
}

test('a successful scan adds the document', async () => {
  const { store, submitDraft } = await prepareScan(ready);

  const outcome = await submitDraft();

  expect(outcome).toEqual({ kind: 'ready', documentId: 'scan' });
  expect(selectDocuments(store.getState())).toEqual([ready]);
});

test('a successful scan deletes the unredacted photo', async () => {
  const { platform, submitDraft } = await prepareScan(ready);

  await submitDraft();

  expect(platform.fileCache.deleteTemporaryFile).toHaveBeenCalledWith(page.uri);
});

test('a failed scan names the page and keeps the draft', async () => {
  const { store, submitDraft } = await prepareScan(failed);

  const outcome = await submitDraft();

  expect(outcome).toEqual({
    kind: 'failed',
    code: 'page_blurry',
    pageIndex: 1,
  });
  expect(selectDraftPages(store.getState())).toEqual([page]);
});

test('a refused upload reports its code', async () => {
  const { server, submitDraft } = await prepareScan(ready);
  server.handlers[UPLOAD_ROUTE] = () => createErrorReply(402, 'quota_exceeded');

  const outcome = await submitDraft();

  expect(outcome).toMatchObject({ kind: 'failed', code: 'quota_exceeded' });
});

test('a retry after a failure takes a new key', async () => {
  const { submitDraft, getUploadKeys } = await prepareScan(failed);

  await submitDraft();
  await submitDraft();

  expect(new Set(getUploadKeys()).size).toBe(2);
});

test('a retry after an unanswered upload repeats its key', async () => {
  const { server, submitDraft, getUploadKeys } = await prepareScan(ready);
  server.handlers[UPLOAD_ROUTE] = () => 'disconnect';

  await submitDraft();
  await submitDraft();

  const [firstKey] = getUploadKeys();
  expect(getUploadKeys()).toEqual([firstKey, firstKey]);
});

test('a changed page takes a new key', async () => {
  const { store, server, submitDraft, getUploadKeys } =
    await prepareScan(ready);
  server.handlers[UPLOAD_ROUTE] = () => 'disconnect';
  await submitDraft();

  await store.dispatch(setDraftPages([{ ...page, uri: 'file:///retake.jpg' }]));
  await submitDraft();

  expect(new Set(getUploadKeys()).size).toBe(2);
});

test('a lost status request does not end the scan', async () => {
  const { server, submitDraft } = await prepareScan(ready);
  server.handlers['GET /documents/scan'] = () => {
    delete server.handlers['GET /documents/scan'];
    return 'disconnect';
  };

  expect(await submitDraft()).toMatchObject({ kind: 'ready' });
});

test('a scan times out after 60 seconds', async () => {
  const { submitDraft } = await prepareScan(processing);

  expect(await submitUntilTimeout(submitDraft)).toEqual({ kind: 'timedOut' });
});

test('a retry after the timeout resumes the same document', async () => {
  const { server, submitDraft, getUploadKeys } = await prepareScan(processing);
  await submitUntilTimeout(submitDraft);
  server.documents = [ready];

  const outcome = await submitDraft();

  expect(outcome).toMatchObject({ kind: 'ready' });
  expect(getUploadKeys()).toHaveLength(1);
});

test('canceling mid-upload withdraws the key from the server', async () => {
  const { store, server, submitDraft, getUploadKeys } =
    await prepareScan(ready);
  const controller = new AbortController();
  server.handlers[UPLOAD_ROUTE] = () => new Promise(() => {});
  const outcome = submitDraft({ signal: controller.signal });
  await waitFor(() => expect(getUploadKeys()).toHaveLength(1));

  controller.abort();
  store.dispatch(cancelScan());
  await store.dispatch(syncAll());

  const cancelRoute = `DELETE /uploads/${getUploadKeys()[0]}`;
  expect(await outcome).toEqual({ kind: 'aborted' });
  expect(server.getRequests(cancelRoute)).toHaveLength(1);
});

test('a scan that loses the last free scan to another phone refreshes the quota', async () => {
  const failureReason = { code: 'quota_exceeded', pageIndex: null };
  const { store, server, submitDraft } = await prepareScan({
    ...failed,
    failureReason,
  });

  await submitDraft({
    onUploaded() {
      server.account.quota.used = 10;
    },
  });

  await waitFor(() =>
    expect(selectAccount(store.getState()).quota.used).toBe(10),
  );
});
