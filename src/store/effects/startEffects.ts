import { AppState } from 'react-native';

import type { Network, Unsubscribe } from '../../platform';
import {
  selectAccount,
  selectDocuments,
  selectIsOffline,
  selectIsSignedIn,
} from '../selectors';
import { deviceChanged } from '../slices/deviceSlice';
import {
  refreshNotificationPermission,
  scheduleLocalReminders,
} from '../thunks/notificationThunks';
import { cachePageImages } from '../thunks/pageImageThunks';
import { restoreSession } from '../thunks/sessionThunks';
import { refreshGuides, syncAll } from '../thunks/syncThunks';
import type { AppStore } from '../types';
import { dispatchOnChange } from './observeStore';
import { repeatSync } from './repeatSync';
import { trackToday } from './trackToday';

function refreshOnForeground(store: AppStore): Unsubscribe {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      store.dispatch(syncAll());
      store.dispatch(refreshGuides());
      store.dispatch(refreshNotificationPermission());
    }
  });
  return () => subscription.remove();
}

/**
 * Starts the work that keeps the store, the server and the phone in agreement.
 * The cache must be loaded first: an empty store would clear the saved pages
 * and the scheduled reminders.
 */
export function startEffects(store: AppStore, network: Network): Unsubscribe {
  const unsubscribers = [
    network.subscribe(isOnline => store.dispatch(deviceChanged({ isOnline }))),
    trackToday(store),
    refreshOnForeground(store),
    repeatSync(store),
    dispatchOnChange(
      store,
      state => [selectIsSignedIn(state), state.device.isOnline],
      syncAll(),
    ),
    dispatchOnChange(
      store,
      state => [selectIsSignedIn(state), selectIsOffline(state)],
      refreshGuides(),
    ),
    dispatchOnChange(store, selectIsSignedIn, refreshNotificationPermission()),
    dispatchOnChange(
      store,
      state => [selectDocuments(state), selectAccount(state), state.device],
      scheduleLocalReminders(),
    ),
    // Each sync replaces the account, which retries any failed download.
    dispatchOnChange(
      store,
      state => [selectDocuments(state), selectIsOffline(state), state.account],
      cachePageImages(),
    ),
  ];
  store.dispatch(restoreSession());
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
