import { useState } from 'react';

import type { Document } from '../../../api/types';
import { showToast } from '../../../components/Toast';
import { getCurrentInstallmentIndex } from '../../../rules/installments';
import {
  createInstallmentEdit,
  createPastDueEdit,
  getUnpaidInstallments,
} from '../services/installmentPayments';
import { useDocumentEdit } from './useDocumentEdit';

export interface Completion {
  /** True while "Mark done" asks whether it means one installment or all. */
  isScopeDialogVisible: boolean;
  markDone: () => void;
  markCurrentInstallmentPaid: () => void;
  markAllDone: () => void;
  closeScopeDialog: () => void;
  reopenDocument: () => void;
  setInstallmentPaid: (installmentId: string, paid: boolean) => void;
  setStepChecked: (stepId: string, checked: boolean) => void;
  answerAlreadyPaid: (isPaid: boolean) => void;
}

/** Records progress on a document: its steps, its installments and the whole. */
export function useCompletion(document: Document): Completion {
  const applyEdit = useDocumentEdit(document.id);
  const [isScopeDialogVisible, setIsScopeDialogVisible] = useState(false);

  function setInstallmentPaid(installmentId: string, paid: boolean): void {
    applyEdit(createInstallmentEdit(document, installmentId, paid));
  }

  function markAllDone(): void {
    setIsScopeDialogVisible(false);
    applyEdit({ done: true });
  }

  function markCurrentInstallmentPaid(): void {
    // A second tap while the dialog fades out must not pay the next installment.
    if (!isScopeDialogVisible) {
      return;
    }
    const index = getCurrentInstallmentIndex(document.installments);
    setIsScopeDialogVisible(false);
    setInstallmentPaid(document.installments[index].id, true);
    showToast(`Instalment ${index + 1} marked paid`, 'success');
  }

  return {
    isScopeDialogVisible,
    markDone:
      getUnpaidInstallments(document).length > 1
        ? () => setIsScopeDialogVisible(true)
        : markAllDone,
    markCurrentInstallmentPaid,
    markAllDone,
    closeScopeDialog: () => setIsScopeDialogVisible(false),
    reopenDocument: () => applyEdit({ done: false }),
    setInstallmentPaid,
    setStepChecked: (id, checked) =>
      applyEdit({ nextSteps: [{ id, checked }] }),
    answerAlreadyPaid: isPaid => applyEdit(createPastDueEdit(document, isPaid)),
  };
}
