import type { Document } from '../api/types';
import { getJapanDate } from '../utils/calendarDate';
import { getCurrentInstallment } from './installments';

const LOW_CONFIDENCE_THRESHOLD = 0.6;

export function isOpenDocument(document: Document): boolean {
  return document.status === 'ready' && !document.done;
}

/** True while "Please verify" applies. */
export function needsVerification(document: Document): boolean {
  return (
    document.status === 'ready' &&
    document.confidence < LOW_CONFIDENCE_THRESHOLD &&
    !document.isVerified
  );
}

/**
 * True while "Already paid?" applies: the current installment was already past
 * on the day of the scan, so the user may have paid it long ago.
 */
export function needsPastDueConfirmation(document: Document): boolean {
  const installment = getCurrentInstallment(document.installments);
  return (
    isOpenDocument(document) &&
    !document.isPastDueConfirmed &&
    installment !== undefined &&
    installment.dueDate < getJapanDate(document.createdAt)
  );
}

/** Returns what `document` adds to the Tracker's total. */
export function getPayableYen(document: Document): number {
  const isPayable = isOpenDocument(document) && document.amountKind === 'due';
  return isPayable ? (document.amountYen ?? 0) : 0;
}
