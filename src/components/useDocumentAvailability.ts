import { useNavigation } from '@react-navigation/native';

import type { Document } from '../api/types';
import type { RootNavigation } from '../navigation/types';
import {
  deleteDocument,
  selectDocument,
  selectDocumentsLoadState,
  syncAll,
  useAppDispatch,
  useAppSelector,
} from '../store';

export interface DocumentAvailability {
  document: Document | undefined;
  loadState: ReturnType<typeof selectDocumentsLoadState>;
  retryLoad: () => void;
  dismissScan: () => void;
  goBack: () => void;
  openTracker: () => void;
}

export function useDocumentAvailability(
  documentId: string,
): DocumentAvailability {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();

  return {
    document: useAppSelector(state => selectDocument(state, documentId)),
    loadState: useAppSelector(selectDocumentsLoadState),
    retryLoad: () => dispatch(syncAll()),
    dismissScan: () => {
      navigation.goBack();
      dispatch(deleteDocument(documentId));
    },
    goBack: () => navigation.goBack(),
    openTracker: () => navigation.popToTop(),
  };
}
