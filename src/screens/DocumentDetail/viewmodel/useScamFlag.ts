import { useState } from 'react';

import { showToast } from '../../../components/Toast';
import { usePlatform } from '../../../platform';
import { useDocumentEdit } from './useDocumentEdit';

/** Japan's consumer hotline, which connects to the caller's local consumer center. */
export const HOTLINE_NUMBER = '188';

export interface ScamFlag {
  isDialogVisible: boolean;
  openDialog: () => void;
  closeDialog: () => void;
  clearFlag: () => void;
  restoreFlag: () => void;
  callHotline: () => void;
}

export function useScamFlag(documentId: string): ScamFlag {
  const { systemLinks } = usePlatform();
  const applyEdit = useDocumentEdit(documentId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return {
    isDialogVisible,
    openDialog: () => setIsDialogVisible(true),
    closeDialog: () => setIsDialogVisible(false),
    clearFlag: () => applyEdit({ isSuspectedScam: false }),
    restoreFlag: () => applyEdit({ isSuspectedScam: true }),
    callHotline: () =>
      systemLinks
        .openUrl(`tel:${HOTLINE_NUMBER}`)
        .catch(() =>
          showToast(
            `The call did not start. You can dial ${HOTLINE_NUMBER} yourself.`,
          ),
        ),
  };
}
