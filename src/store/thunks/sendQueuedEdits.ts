import { hasErrorCode } from '../../api/apiError';
import type { Repositories } from '../../repositories/createRepositories';
import { selectQueuedEdits } from '../selectors';
import {
  type EditResult,
  editSettled,
  type QueuedEdit,
} from '../slices/editQueueSlice';
import type { AppThunk } from '../types';

/** `message` tells the user about an edit that the server will never accept. */
type EditOutcome = EditResult & { message?: string };

async function sendEdit(
  queued: QueuedEdit,
  { account, documents }: Repositories,
): Promise<EditOutcome> {
  switch (queued.kind) {
    case 'editDocument':
      return {
        document: await documents.editDocument(queued.documentId, queued.edit),
      };
    case 'deleteDocument':
      await documents.deleteDocument(queued.documentId);
      return { deletedDocumentId: queued.documentId };
    case 'cancelUpload':
      await documents.cancelUpload(queued.idempotencyKey);
      return { deletedDocumentId: queued.documentId };
    case 'editAccount':
      return { account: await account.editAccount(queued.edit) };
  }
}

/** Rethrows `error` unless it is a final refusal, so that the edit stays queued. */
function resolveRefusal(queued: QueuedEdit, error: unknown): EditOutcome {
  if (hasErrorCode(error, 'validation_failed')) {
    return { message: 'A change could not be saved. Please make it again.' };
  }
  if (hasErrorCode(error, 'scan_already_finished')) {
    return {
      message: 'That scan had already finished. It is in your Tracker.',
    };
  }
  if (hasErrorCode(error, 'not_found') && queued.kind !== 'editAccount') {
    return {
      deletedDocumentId: queued.documentId,
      message:
        queued.kind === 'editDocument'
          ? 'A change was not saved because its document was deleted.'
          : undefined,
    };
  }
  throw error;
}

/**
 * Sends the queue in order, and resolves to whether any edit was refused.
 * Rejects at the first edit that may succeed later.
 */
export function sendQueuedEdits(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repositories, showMessage }) => {
    let hasRefusal = false;
    for (const queued of selectQueuedEdits(getState())) {
      const { message, ...result } = await sendEdit(queued, repositories).catch(
        error => resolveRefusal(queued, error),
      );
      dispatch(editSettled({ editId: queued.id, ...result }));
      if (message) {
        hasRefusal = true;
        showMessage(message);
      }
    }
    return hasRefusal;
  };
}
