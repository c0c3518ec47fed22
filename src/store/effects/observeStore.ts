import { shallowEqual } from 'react-redux';

import type { Unsubscribe } from '../../platform';
import { createSerialRunner } from '../../utils/serialRunner';
import type { AppStore, AppThunk, RootState } from '../types';

/** Calls `listener` now, and whenever the result of `selector` changes. */
export function observeStore<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = selector(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selector(store.getState());
    if (!shallowEqual(value, previousValue)) {
      previousValue = value;
      listener(value);
    }
  });
  listener(previousValue);
  return unsubscribe;
}

/**
 * Dispatches `thunk` whenever the result of `selector` changes. Runs never
 * overlap, and all changes during one run share the next.
 */
export function dispatchOnChange(
  store: AppStore,
  selector: (state: RootState) => unknown,
  thunk: AppThunk<Promise<unknown>>,
): Unsubscribe {
  const runSerially = createSerialRunner();
  let isQueued = false;
  return observeStore(store, selector, () => {
    if (!isQueued) {
      isQueued = true;
      runSerially(() => {
        isQueued = false;
        return store.dispatch(thunk);
      });
    }
  });
}
