import { ApiError } from '../../api/apiError';
import { selectIsSignedIn, selectToday } from '../selectors';
import { accountReceived } from '../slices/accountSlice';
import { documentListReceived } from '../slices/documentsSlice';
import { guidesReceived } from '../slices/guidesSlice';
import { sessionRenewed } from '../slices/sessionSlice';
import { syncFailed, syncSucceeded } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { sendQueuedEdits } from './sendQueuedEdits';

function refreshDocuments(): AppThunk {
  return async (dispatch, getState, { repositories }) => {
    const { byId, etag } = getState().documents;
    const list = await repositories.documents.fetchDocuments(etag);
    if (getState().documents.byId !== byId) {
      // A scan advanced during the request, so `list` may predate it.
      await dispatch(refreshDocuments());
    } else if (list !== null) {
      dispatch(documentListReceived(list));
    }
  };
}

function refreshAccount(): AppThunk {
  return async (dispatch, getState, { repositories }) => {
    dispatch(accountReceived(await repositories.account.fetchAccount()));
    const today = selectToday(getState());
    if (getState().session.renewedOn !== today) {
      await repositories.session.renewSession();
      dispatch(sessionRenewed(today));
    }
  };
}

/** Runs `task` after earlier ones and records its failure, which schedules a retry. */
function runSyncTask(task: () => Promise<void>): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { runSerially }) =>
    runSerially(async () => {
      if (!selectIsSignedIn(getState()) || !getState().device.isOnline) {
        return false;
      }
      try {
        await task();
        return true;
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        if (selectIsSignedIn(getState())) {
          const isServerUnreachable = error.code === 'unreachable';
          dispatch(syncFailed({ isServerUnreachable }));
        }
        return false;
      }
    });
}

/** Sends unsent edits. Resolves to whether that succeeded. */
export function syncEdits(): AppThunk<Promise<boolean>> {
  return dispatch =>
    dispatch(
      runSyncTask(async () => {
        const hasRefusal = await dispatch(sendQueuedEdits());
        if (hasRefusal) {
          await dispatch(refreshDocuments());
          await dispatch(refreshAccount());
        }
      }),
    );
}

/**
 * Sends unsent edits, then refreshes the documents and the account. Resolves to
 * whether that succeeded.
 */
export function syncAll(): AppThunk<Promise<boolean>> {
  return dispatch =>
    dispatch(
      runSyncTask(async () => {
        await dispatch(sendQueuedEdits());
        await dispatch(refreshAccount());
        await dispatch(refreshDocuments());
        dispatch(syncSucceeded());
      }),
    );
}

/** Needs no account. Resolves to whether the saved guides are now current. */
export function refreshGuides(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { repositories }) => {
    try {
      const list = await repositories.guides.fetchGuides(
        getState().guides.etag,
      );
      if (list !== null) {
        dispatch(guidesReceived(list));
      }
      return true;
    } catch (error) {
      if (error instanceof ApiError) {
        return false;
      }
      throw error;
    }
  };
}
