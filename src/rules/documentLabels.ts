import type { DeadlineKind, Document, Installment } from '../api/types';
import { getCurrentInstallmentIndex } from './installments';

const DEADLINE_VERBS: Record<DeadlineKind, string> = {
  pay: 'Pay',
  reply: 'Reply',
  submit: 'Submit',
  visit: 'Visit',
  none: 'Act',
};

/** Returns the verb that starts a sentence about the deadline: "Pay by Mon 1 Feb". */
export function getDeadlineVerb({
  deadlineKind,
  amountKind,
}: Document): string {
  const mayBePayable = amountKind === 'due' || amountKind === 'none';
  // "Pay" beside a debited or paid amount would invite a second payment.
  return deadlineKind === 'pay' && !mayBePayable
    ? 'Check'
    : DEADLINE_VERBS[deadlineKind];
}

/** A scam usually borrows the name of a real organization, so that name is not shown as fact. */
export function getSenderLabel(document: Document): string {
  return document.isSuspectedScam ? 'Unverified sender' : document.issuerEn;
}

/** "Instalment 2 of 4", or null without a payment schedule. */
export function getInstallmentLabel(
  installments: readonly Installment[],
): string | null {
  return installments.length > 1
    ? `Instalment ${getCurrentInstallmentIndex(installments) + 1} of ${installments.length}`
    : null;
}

/** Names `transferDate`, or returns null when the amount is not transferred automatically. */
export function getTransferDateLabel({ amountKind }: Document): string | null {
  if (amountKind === 'direct_debit') {
    return 'Debit date';
  }
  return amountKind === 'refund' ? 'Transfer date' : null;
}
