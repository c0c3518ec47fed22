import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import {
  cancelScan,
  type ScanOutcome,
  submitScan,
  useAppDispatch,
} from '../../../store';

interface ScanAttemptOptions {
  isRunning: boolean;
  onUploaded(): void;
  onOutcome(outcome: Exclude<ScanOutcome, { kind: 'aborted' }>): void;
}

/** Submits the draft each time `isRunning` turns true. Leaving the screen meanwhile cancels the scan. */
export function useScanAttempt({
  isRunning,
  onUploaded,
  onOutcome,
}: ScanAttemptOptions): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reportUploaded = useEffectEvent(onUploaded);
  const reportOutcome = useEffectEvent(onOutcome);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const controller = new AbortController();
    // Covers the Cancel button and Android's back button alike.
    const removeListener = navigation.addListener('beforeRemove', () => {
      controller.abort();
      dispatch(cancelScan());
    });

    dispatch(
      submitScan({
        signal: controller.signal,
        onUploaded: () => reportUploaded(),
      }),
    ).then(outcome => {
      if (outcome.kind !== 'aborted') {
        reportOutcome(outcome);
      }
    });

    return () => {
      removeListener();
      controller.abort();
    };
  }, [dispatch, isRunning, navigation]);
}
