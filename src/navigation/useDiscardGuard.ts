import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { RootNavigation } from './types';

export interface DiscardGuard {
  isDialogVisible: boolean;
  closeDialog: () => void;
  discardChanges: () => void;
  /** Leaves the screen, asking first if there are unsaved changes. */
  requestExit: () => void;
  exitWithoutPrompt: () => void;
}

/** Intercepts every way of leaving a screen with unsaved changes: its own button, Android's back button and the iOS swipe. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation<RootNavigation>();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const blockedActionRef = useRef<NavigationAction>(null);
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    blockedActionRef.current = action;
    Keyboard.dismiss();
    setIsDialogVisible(true);
  });

  return {
    isDialogVisible,
    closeDialog: () => setIsDialogVisible(false),
    discardChanges: () => {
      if (blockedActionRef.current) {
        navigation.dispatch(blockedActionRef.current);
      }
    },
    requestExit: () => navigation.goBack(),
    exitWithoutPrompt: () => {
      isExitAllowedRef.current = true;
      navigation.goBack();
    },
  };
}
