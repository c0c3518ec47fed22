import { useState } from 'react';

import type { Document } from '../../../api/types';
import { showToast } from '../../../components/Toast';
import { getCurrentInstallmentIndex } from '../../../rules/installments';
import { formatFullDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatNumber';
import {
  createInstallmentEdit,
  createPastDueEdit,
  getUnpaidInstallments,
} from '../services/installmentPayments';
import { useDocumentEdit } from './useDocumentEdit';

export interface Completion {
  /** True while "Mark done" asks whether it means one installment or all. */
  isScopeDialogVisible: boolean;
  scopeMessage: string | undefined;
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
  // Fixed when the dialog opens, so that a second tap while it fades out cannot pay the next one.
  const [scopeIndex, setScopeIndex] = useState(0);
  const scopeInstallment = document.installments.at(scopeIndex);

  function setInstallmentPaid(installmentId: string, paid: boolean): void {
    applyEdit(createInstallmentEdit(document, installmentId, paid));
  }

  function markAllDone(): void {
    setIsScopeDialogVisible(false);
    applyEdit({ done: true });
  }

  function markDone(): void {
    if (getUnpaidInstallments(document).length > 1) {
      setScopeIndex(getCurrentInstallmentIndex(document.installments));
      setIsScopeDialogVisible(true);
    } else {
      markAllDone();
    }
  }

  function markCurrentInstallmentPaid(): void {
    setIsScopeDialogVisible(false);
    if (scopeInstallment) {
      setInstallmentPaid(scopeInstallment.id, true);
      showToast(`Instalment ${scopeIndex + 1} marked paid`, 'success');
    }
  }

  return {
    isScopeDialogVisible,
    scopeMessage:
      scopeInstallment &&
      `This instalment is ${formatYen(scopeInstallment.amountYen)}, due on ${formatFullDate(scopeInstallment.dueDate)}. If you paid only that, we will track the next one.`,
    markDone,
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
