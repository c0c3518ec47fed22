import type { AccountEdit, DocumentEdit } from '../../api/types';
import { selectDocument, selectIsOffline } from '../selectors';
import { editQueued, type EditRequest } from '../slices/editQueueSlice';
import type { AppThunk } from '../types';
import { syncEdits } from './syncThunks';

/** Shows `request` as applied at once, and sends it when the server is reachable. */
export function queueEdit(request: EditRequest): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(editQueued(request));
    // After a failure, the scheduled retry sends the whole queue.
    if (getState().sync.consecutiveFailureCount === 0) {
      dispatch(syncEdits());
    }
  };
}

export function editDocument(
  documentId: string,
  edit: DocumentEdit,
): AppThunk<void> {
  return queueEdit({ kind: 'editDocument', documentId, edit });
}

export function deleteDocument(documentId: string): AppThunk<void> {
  return queueEdit({ kind: 'deleteDocument', documentId });
}

/** Dismisses a failed scan, or cancels one that is processing. */
export function removeScan(documentId: string): AppThunk<void> {
  return (dispatch, getState, { showMessage }) => {
    const isProcessing =
      selectDocument(getState(), documentId)?.status === 'processing';
    // A queued cancellation would arrive after the scan has been counted, and delete its result.
    if (isProcessing && selectIsOffline(getState())) {
      showMessage('This scan may have finished. Go online to check.');
    } else {
      dispatch(deleteDocument(documentId));
    }
  };
}

export function editAccount(edit: AccountEdit): AppThunk<void> {
  return queueEdit({ kind: 'editAccount', edit });
}
