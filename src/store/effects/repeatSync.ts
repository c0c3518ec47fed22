import type { Unsubscribe } from '../../platform';
import { selectDocuments, selectIsSignedIn } from '../selectors';
import { syncAll } from '../thunks/syncThunks';
import type { AppStore, RootState } from '../types';
import { observeStore } from './observeStore';

const PROCESSING_POLL_INTERVAL_MS = 3_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns null when nothing is waiting on the server. */
function selectSyncDelayMs(state: RootState): number | null {
  if (!selectIsSignedIn(state) || !state.device.isOnline) {
    return null;
  }
  const { consecutiveFailureCount } = state.sync;
  if (consecutiveFailureCount > 0) {
    const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (consecutiveFailureCount - 1);
    return Math.min(delayMs, MAX_RETRY_DELAY_MS);
  }
  const isProcessing = selectDocuments(state).some(
    document => document.status === 'processing',
  );
  return isProcessing ? PROCESSING_POLL_INTERVAL_MS : null;
}

/** Syncs again after a failure, with backoff, and while a document is processing. */
export function repeatSync(store: AppStore): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleSync(): void {
    const delayMs = selectSyncDelayMs(store.getState());
    clearTimeout(timeoutId);
    if (delayMs !== null && !isStopped) {
      timeoutId = setTimeout(
        () => store.dispatch(syncAll()).finally(scheduleSync),
        delayMs,
      );
    }
  }

  const unsubscribe = observeStore(store, selectSyncDelayMs, scheduleSync);
  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
