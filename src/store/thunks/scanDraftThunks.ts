import type { LocalImage } from '../../platform';
import { selectDraftPages, selectIsSignedIn } from '../selectors';
import {
  draftPagesChanged,
  pendingUploadChanged,
} from '../slices/scanDraftSlice';
import type { AppThunk } from '../types';
import { queueEdit } from './editThunks';

function replaceDraftPages(pages: LocalImage[]): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const removedPages = selectDraftPages(getState()).filter(
      ({ uri }) => !pages.some(page => page.uri === uri),
    );
    dispatch(draftPagesChanged(pages));
    await Promise.all(
      removedPages.map(({ uri }) =>
        platform.fileCache.deleteTemporaryFile(uri),
      ),
    );
  };
}

/** Withdraws the submitted scan, even mid-upload or offline. The pages stay in the draft. */
export function cancelScan(): AppThunk<void> {
  return (dispatch, getState) => {
    const { pendingUpload } = getState().scanDraft;
    if (pendingUpload !== null) {
      dispatch(pendingUploadChanged(null));
      dispatch(queueEdit({ kind: 'cancelUpload', ...pendingUpload }));
    }
  };
}

/**
 * Sets the draft after a capture, retake, reorder or deletion, and deletes the
 * files of removed pages. A scan of the previous pages is canceled.
 */
export function setDraftPages(pages: LocalImage[]): AppThunk {
  return dispatch => {
    dispatch(cancelScan());
    return dispatch(replaceDraftPages(pages));
  };
}

/** Deletes the draft's files. A scan that is still processing goes on. */
export function discardDraft(): AppThunk {
  return replaceDraftPages([]);
}

/** Discards the draft, unless an expired session closed it: its user finds the pages after signing in. */
export function closeDraft(): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectIsSignedIn(getState())) {
      dispatch(discardDraft());
    }
  };
}
