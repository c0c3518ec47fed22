import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import type { RootScreenProps } from '../../../navigation/types';
import type { DiscardGuard } from '../../../navigation/useDiscardGuard';
import type { LocalImage } from '../../../platform';
import {
  MAX_PAGE_COUNT,
  selectDraftPages,
  selectScanQuota,
  setDraftPages,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { getViewfinderHint } from '../services/captureText';
import { type CameraControls, useCameraControls } from './useCameraControls';
import { useDraftGuard } from './useDraftGuard';
import { usePageImport } from './usePageImport';

interface CaptureViewModel {
  camera: CameraControls;
  discardGuard: DiscardGuard;
  pages: LocalImage[];
  /** The page that is shown in place of the viewfinder. */
  selectedIndex: number | null;
  /** The page that the next photo replaces. */
  retakeIndex: number | null;
  hint: string;
  isImporting: boolean;
  importWarning: string | null;
  canImport: boolean;
  canSubmit: boolean;
  takePhoto(): void;
  pickPhotos(): void;
  togglePageSelection(index: number): void;
  clearSelection(): void;
  retakeSelectedPage(): void;
  deleteSelectedPage(): void;
  movePage(fromIndex: number, toIndex: number): void;
  submitPages(): void;
}

export function useCaptureViewModel({
  navigation,
  route,
}: RootScreenProps<'Capture'>): CaptureViewModel {
  const dispatch = useAppDispatch();
  const pages = useAppSelector(selectDraftPages);
  const quota = useAppSelector(selectScanQuota);
  const isFocused = useIsFocused();
  const camera = useCameraControls(isFocused);
  // Processing removes this screen without a question once the server has the pages.
  const discardGuard = useDraftGuard(isFocused && pages.length > 0);
  const {
    isImporting,
    importWarning,
    clearImportWarning,
    importFromCamera,
    importFromLibrary,
  } = usePageImport();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // A route parameter, so that Processing can start a retake too.
  const retakeIndex = route.params?.retakeIndex ?? null;

  function clearSelection(): void {
    setSelectedIndex(null);
    navigation.setParams({ retakeIndex: null });
  }

  function finishImport(hasDraftChanged: boolean): void {
    if (hasDraftChanged) {
      clearSelection();
    }
  }

  function updatePages(nextPages: LocalImage[]): void {
    clearSelection();
    dispatch(setDraftPages(nextPages));
  }

  return {
    camera,
    discardGuard,
    pages,
    selectedIndex,
    retakeIndex,
    hint: getViewfinderHint(pages.length, retakeIndex),
    isImporting,
    importWarning,
    canImport:
      !isImporting && (retakeIndex !== null || pages.length < MAX_PAGE_COUNT),
    canSubmit: !isImporting && pages.length > 0,
    takePhoto: () =>
      importFromCamera(camera.capturePhoto, retakeIndex).then(finishImport),
    pickPhotos: () => importFromLibrary(retakeIndex).then(finishImport),
    togglePageSelection(index) {
      clearImportWarning();
      clearSelection();
      setSelectedIndex(index === selectedIndex ? null : index);
    },
    clearSelection,
    retakeSelectedPage() {
      if (camera.problem === null) {
        setSelectedIndex(null);
        navigation.setParams({ retakeIndex: selectedIndex });
      } else {
        importFromLibrary(selectedIndex).then(finishImport);
      }
    },
    deleteSelectedPage: () =>
      updatePages(pages.filter((_page, index) => index !== selectedIndex)),
    movePage: (fromIndex, toIndex) =>
      updatePages(reorderItems(pages, fromIndex, toIndex)),
    submitPages() {
      clearImportWarning();
      if (quota?.remainingCount === 0) {
        navigation.navigate('Paywall');
      } else {
        navigation.navigate('Processing');
      }
    },
  };
}
