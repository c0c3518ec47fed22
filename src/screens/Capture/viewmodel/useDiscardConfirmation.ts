import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { cancelScan, discardDraft, useAppDispatch } from '../../../store';

export interface DiscardConfirmation {
  isVisible: boolean;
  keepPages(): void;
  discardPages(): void;
  /** Leaves the screen after a confirmation. iOS cannot pop a screen under an open modal. */
  handleDialogHidden(): void;
}

/** Asks before the screen is removed, and deletes the draft's files once it is. */
export function useDiscardConfirmation(
  shouldConfirm: boolean,
): DiscardConfirmation {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(shouldConfirm, ({ data }) => setBlockedAction(data.action));

  useEffect(
    () => () => {
      dispatch(discardDraft());
    },
    [dispatch],
  );

  return {
    isVisible: blockedAction !== null && !isConfirmed,
    keepPages() {
      if (!isConfirmed) {
        setBlockedAction(null);
      }
    },
    discardPages() {
      dispatch(cancelScan());
      setIsConfirmed(true);
    },
    handleDialogHidden() {
      if (blockedAction !== null && isConfirmed) {
        navigation.dispatch(blockedAction);
      }
    },
  };
}
