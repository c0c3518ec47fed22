import { v4 as createUuid } from 'uuid';

import { ApiError, type ApiErrorCode } from '../../api/apiError';
import type { Document, FailureCode } from '../../api/types';
import { documentReceived } from '../slices/documentsSlice';
import { pendingUploadChanged } from '../slices/scanDraftSlice';
import type { AppThunk } from '../types';
import { cancelScan, discardDraft } from './scanDraftThunks';
import { syncAll } from './syncThunks';

const SCAN_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 300;

// After these, the server may still hold the upload and finish the scan.
const INCONCLUSIVE_CODES: readonly ApiErrorCode[] = [
  'canceled',
  'unreachable',
  'unauthorized',
  'service_unavailable',
  'internal_error',
];

export type ScanOutcome =
  | { kind: 'ready'; documentId: string }
  /** No scan was used. `pageIndex` names the page to retake. */
  | {
      kind: 'failed';
      code: FailureCode | ApiErrorCode;
      pageIndex: number | null;
    }
  /** The letter may still appear. Submitting again resumes the same scan. */
  | { kind: 'timedOut' }
  /** The upload got no answer. Submitting again cannot count a second scan. */
  | { kind: 'interrupted' }
  | { kind: 'aborted' };

interface ScanOptions {
  /** Stops the wait. `cancelScan` also withdraws the scan from the server. */
  signal: AbortSignal;
  onUploaded(): void;
}

function isInconclusive(error: unknown): boolean {
  return error instanceof ApiError && INCONCLUSIVE_CODES.includes(error.code);
}

function uploadDraft(signal: AbortSignal): AppThunk<Promise<Document>> {
  return async (dispatch, getState, { repositories }) => {
    const { pages, pendingUpload } = getState().scanDraft;
    const upload = pendingUpload ?? {
      idempotencyKey: createUuid(),
      documentId: null,
    };
    if (upload.documentId !== null) {
      return repositories.documents.fetchDocument(upload.documentId, signal);
    }
    dispatch(pendingUploadChanged(upload));
    const document = await repositories.documents.uploadPages(
      pages.map(page => page.uri),
      upload.idempotencyKey,
      signal,
    );
    dispatch(pendingUploadChanged({ ...upload, documentId: document.id }));
    dispatch(documentReceived(document));
    return document;
  };
}

/** Polls through connection failures until `document` is processed or `signal` aborts. */
function waitUntilProcessed(
  document: Document,
  signal: AbortSignal,
): AppThunk<Promise<Document>> {
  return async (_dispatch, _getState, { repositories }) => {
    let latest = document;
    while (latest.status === 'processing' && !signal.aborted) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      try {
        latest = await repositories.documents.fetchDocument(latest.id, signal);
      } catch (error) {
        if (!isInconclusive(error)) {
          throw error;
        }
      }
    }
    return latest;
  };
}

function finishScan(document: Document): AppThunk<ScanOutcome> {
  return dispatch => {
    if (document.status === 'processing') {
      return { kind: 'timedOut' };
    }
    if (document.failureReason !== null) {
      // The user sees this failure now, so it needs no Tracker row.
      dispatch(cancelScan());
      // Another phone may have used the last free scan.
      dispatch(syncAll());
      return { kind: 'failed', ...document.failureReason };
    }
    dispatch(documentReceived(document));
    dispatch(discardDraft());
    dispatch(syncAll());
    return { kind: 'ready', documentId: document.id };
  };
}

/** Uploads the draft and waits up to 60 seconds for its result. */
export function submitScan({
  signal,
  onUploaded,
}: ScanOptions): AppThunk<Promise<ScanOutcome>> {
  return async (dispatch, getState) => {
    const controller = new AbortController();
    const abortRequests = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequests, SCAN_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequests);
    try {
      const uploaded = await dispatch(uploadDraft(controller.signal));
      onUploaded();
      const document = await dispatch(
        waitUntilProcessed(uploaded, controller.signal),
      );
      return signal.aborted
        ? { kind: 'aborted' }
        : dispatch(finishScan(document));
    } catch (error) {
      if (signal.aborted) {
        return { kind: 'aborted' };
      }
      if (error instanceof ApiError && !isInconclusive(error)) {
        dispatch(pendingUploadChanged(null));
        dispatch(syncAll());
        return { kind: 'failed', code: error.code, pageIndex: error.pageIndex };
      }
      const isAccepted = Boolean(
        getState().scanDraft.pendingUpload?.documentId,
      );
      return isAccepted || controller.signal.aborted
        ? { kind: 'timedOut' }
        : { kind: 'interrupted' };
    } finally {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', abortRequests);
    }
  };
}
