import { useState } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import type { LocalImage } from '../../../platform';
import { selectDraftPages, useAppSelector } from '../../../store';
import { usePageImport } from '../../Capture/viewmodel/usePageImport';
import { describeScanProblem, type ScanProblem } from '../services/scanProblem';
import { useScanAttempt } from './useScanAttempt';

interface ProcessingViewModel {
  pages: LocalImage[];
  isUploaded: boolean;
  /** Null while the scan is running. */
  problem: ScanProblem | null;
  /** The server has the pages and no result yet, so the Tracker has a row for them. */
  isInTracker: boolean;
  isImporting: boolean;
  importWarning: string | null;
  retryScan(): void;
  retakePage(pageIndex: number | null): void;
  replacePageFromLibrary(pageIndex: number): void;
  returnToCapture(): void;
  openTracker(): void;
}

export function useProcessingViewModel({
  navigation,
}: RootScreenProps<'Processing'>): ProcessingViewModel {
  // A successful scan empties the draft while this screen is still visible.
  const [pages] = useState(useAppSelector(selectDraftPages));
  const [isUploaded, setIsUploaded] = useState(false);
  const [problem, setProblem] = useState<ScanProblem | null>(null);
  const { isImporting, importWarning, importFromLibrary } = usePageImport();

  function openDocument(documentId: string): void {
    // Reusing the route's key keeps the Tracker mounted.
    const trackerKey = navigation.getState().routes[0].key;
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tracker', key: trackerKey },
        { name: 'DocumentDetail', params: { documentId } },
      ],
    });
  }

  useScanAttempt({
    isRunning: problem === null,
    onUploaded: () => setIsUploaded(true),
    onOutcome(outcome) {
      if (outcome.kind === 'ready') {
        openDocument(outcome.documentId);
      } else if (
        outcome.kind === 'failed' &&
        outcome.code === 'quota_exceeded'
      ) {
        navigation.replace('Paywall');
      } else {
        setProblem(describeScanProblem(outcome, pages.length));
      }
    },
  });

  return {
    pages,
    isUploaded,
    problem,
    isInTracker:
      isUploaded && problem?.kind === 'retryable' && problem.mayStillFinish,
    isImporting,
    importWarning,
    retryScan() {
      setIsUploaded(false);
      setProblem(null);
    },
    retakePage: pageIndex =>
      navigation.popTo('Capture', { retakeIndex: pageIndex }),
    async replacePageFromLibrary(pageIndex) {
      if (await importFromLibrary(pageIndex)) {
        navigation.goBack();
      }
    },
    returnToCapture: () => navigation.goBack(),
    openTracker: () => navigation.popToTop(),
  };
}
