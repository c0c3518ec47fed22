import { useEffect } from 'react';

import {
  type DiscardGuard,
  useDiscardGuard,
} from '../../../navigation/useDiscardGuard';
import { cancelScan, closeDraft, useAppDispatch } from '../../../store';

/** Asks before the screen is removed, and closes the draft once it is. */
export function useDraftGuard(shouldConfirm: boolean): DiscardGuard {
  const dispatch = useAppDispatch();
  const guard = useDiscardGuard(shouldConfirm);

  useEffect(() => () => dispatch(closeDraft()), [dispatch]);

  return {
    ...guard,
    discardChanges() {
      dispatch(cancelScan());
      guard.discardChanges();
    },
  };
}
