import type { Session } from '../../api/types';
import { selectIsSignedIn, selectToday } from '../selectors';
import { accountReceived } from '../slices/accountSlice';
import {
  sessionEnded,
  type SessionNotice,
  sessionRenewed,
  sessionStarted,
  userDataCleared,
} from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { discardDraft } from './scanDraftThunks';

function clearUserData(): AppThunk {
  return async (dispatch, _getState, { platform, repositories }) => {
    const draftRemoval = dispatch(discardDraft());
    dispatch(userDataCleared());
    await Promise.all([
      draftRemoval,
      repositories.pageImages.clearImages(),
      platform.localNotifications.cancelAll(),
    ]);
  };
}

function startSession(session: Session): AppThunk {
  return async (dispatch, getState, { repositories }) => {
    // The cache and unsent edits of an expired session belong to its user alone.
    if (getState().account.confirmed?.id !== session.account.id) {
      await dispatch(clearUserData());
    }
    await repositories.session.saveToken(session.token);
    dispatch(accountReceived(session.account));
    dispatch(sessionRenewed(selectToday(getState())));
    dispatch(sessionStarted());
  };
}

function endSession(notice: SessionNotice | null): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    dispatch(sessionEnded(notice));
    await repositories.session.clearToken();
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, getState, { repositories }) => {
    // The iOS keychain outlives an uninstall, so a token counts only with its
    // cached account. An unreadable keychain leads to a new sign-in.
    const isRestored =
      getState().account.confirmed !== null &&
      (await repositories.session.restoreToken().catch(() => false));
    dispatch(isRestored ? sessionStarted() : sessionEnded(null));
  };
}

/** Rejects with `ApiError`. */
export function requestEmailCode(email: string): AppThunk {
  return (_dispatch, _getState, { repositories }) =>
    repositories.session.requestEmailCode(email);
}

/** Rejects with `ApiError`. */
export function signInWithEmailCode(email: string, code: string): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    const session = await repositories.session.verifyEmailCode(email, code);
    await dispatch(startSession(session));
  };
}

/** Does nothing when the user cancels, and rejects on any other failure. */
export function signInWithApple(): AppThunk {
  return async (dispatch, _getState, { platform, repositories }) => {
    const credential = await platform.appleSignIn.signIn();
    if (credential !== null) {
      const session =
        await repositories.session.verifyAppleCredential(credential);
      await dispatch(startSession(session));
    }
  };
}

/** Keeps the cache, unsent edits and reminders for the same user's next sign-in. */
export function expireSession(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) {
      await dispatch(endSession('expired'));
    }
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    // Signing out must work offline, where deleting the only copy of the token ends its use.
    await repositories.session.revokeSession().catch(() => undefined);
    await Promise.all([dispatch(endSession(null)), dispatch(clearUserData())]);
  };
}

/** Clears the phone once the account is deleted, here or on another phone. */
export function clearDeletedAccount(): AppThunk {
  return async (dispatch, getState) => {
    const isPremium = getState().account.confirmed?.plan === 'premium';
    const notice = isPremium ? 'premiumAccountDeleted' : 'accountDeleted';
    await Promise.all([
      dispatch(endSession(notice)),
      dispatch(clearUserData()),
    ]);
  };
}

/** Rejects with `ApiError`, leaving the account and the phone unchanged. */
export function deleteAccount(): AppThunk {
  // A concurrent sync could end the session first, which would cancel this request.
  return (dispatch, _getState, { repositories, runSerially }) =>
    runSerially(async () => {
      await repositories.account.deleteAccount();
      await dispatch(clearDeletedAccount());
    });
}
