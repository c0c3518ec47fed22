import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePlatform } from '../platform';
import type { RootStackParamList } from './types';

/**
 * Opens the document of a tapped reminder. A tap that arrives while `canNavigate` is false,
 * during a cold start or before sign-in, is held until it turns true.
 */
export function useNotificationTaps(
  navigation: NavigationContainerRef<RootStackParamList>,
  canNavigate: boolean,
): void {
  const { push } = usePlatform();
  const [pendingDocumentId, setPendingDocumentId] = useState<string | null>(
    null,
  );

  useEffect(
    () => push.onReceive(message => setPendingDocumentId(message.documentId)),
    [push],
  );

  useEffect(() => {
    if (pendingDocumentId === null || !canNavigate) {
      return;
    }
    const route = navigation.getCurrentRoute();
    const isAlreadyOpen =
      route?.name === 'DocumentDetail' &&
      route.params.documentId === pendingDocumentId;
    if (!isAlreadyOpen) {
      navigation.dispatch(
        StackActions.push('DocumentDetail', { documentId: pendingDocumentId }),
      );
    }
    setPendingDocumentId(null);
  }, [canNavigate, navigation, pendingDocumentId]);
}
