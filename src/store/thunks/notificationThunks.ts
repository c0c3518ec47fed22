import type { PermissionStatus } from '../../platform';
import { planLocalReminders } from '../../rules/reminders';
import { selectAccount, selectDocuments, selectIsSignedIn } from '../selectors';
import { deviceChanged } from '../slices/deviceSlice';
import type { AppThunk } from '../types';
import { editAccount } from './editThunks';

function applyNotificationPermission(permission: PermissionStatus): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const canReceivePush =
      permission === 'granted' && selectIsSignedIn(getState());
    const pushToken = canReceivePush ? await platform.push.getToken() : null;
    const hasTokenChanged = pushToken !== getState().device.pushToken;
    dispatch(deviceChanged({ notificationPermission: permission, pushToken }));
    if (hasTokenChanged && selectIsSignedIn(getState())) {
      dispatch(editAccount({ pushToken }));
    }
  };
}

/** Reads the permission without prompting. */
export function refreshNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { platform }) => {
    const permission = await platform.localNotifications.getPermissionStatus();
    await dispatch(applyNotificationPermission(permission));
  };
}

/** Shows the system prompt, unless the user has already answered it. */
export function requestNotificationPermission(): AppThunk<
  Promise<PermissionStatus>
> {
  return async (dispatch, _getState, { platform }) => {
    const permission = await platform.push.requestPermission();
    await dispatch(applyNotificationPermission(permission));
    return permission;
  };
}

/**
 * Makes the phone's schedule match the documents, asking permission at the first
 * deadline. iOS accepts no notification without permission, so the schedule is
 * set by the run that follows the grant.
 */
export function scheduleLocalReminders(): AppThunk {
  return async (dispatch, getState, { platform }) => {
    const state = getState();
    const account = selectAccount(state);
    const { notificationPermission, pushToken } = state.device;
    if (notificationPermission === null) {
      return;
    }

    const reminders = account
      ? planLocalReminders(selectDocuments(state), account, new Date())
      : [];
    const isServerSending = pushToken !== null && account?.hasPushToken;
    const shouldSchedule =
      notificationPermission === 'granted' && !isServerSending;
    await platform.localNotifications.replaceSchedule(
      shouldSchedule ? reminders : [],
    );

    if (
      reminders.length > 0 &&
      notificationPermission === 'undetermined' &&
      selectIsSignedIn(state)
    ) {
      await dispatch(requestNotificationPermission());
    }
  };
}
