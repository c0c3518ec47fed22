import type { Document, DocumentEdit, Installment } from '../../../api/types';
import { type CalendarDate, getJapanDate } from '../../../utils/calendarDate';

export function sumInstallments(installments: readonly Installment[]): number {
  return installments.reduce(
    (totalYen, { amountYen }) => totalYen + amountYen,
    0,
  );
}

export function getUnpaidInstallments({
  installments,
}: Document): Installment[] {
  return installments.filter(({ paid }) => !paid);
}

/** Returns the unpaid installments that were already past on the day of the scan. */
export function getPastDueInstallments(document: Document): Installment[] {
  const scanDate = getJapanDate(document.createdAt);
  return getUnpaidInstallments(document).filter(
    ({ dueDate }) => dueDate < scanDate,
  );
}

/** A done document shows every row as paid. The stored rows are unchanged, so Reopen restores them. */
export function getDisplayedInstallments({
  installments,
  done,
}: Document): Installment[] {
  return done
    ? installments.map(installment => ({ ...installment, paid: true }))
    : installments;
}

/** Sets one row. On a done document it also stores the other rows as displayed, and reopens. */
export function createInstallmentEdit(
  document: Document,
  installmentId: string,
  paid: boolean,
): DocumentEdit {
  if (paid || !document.done) {
    return { installments: [{ id: installmentId, paid }] };
  }
  return {
    done: false,
    installments: document.installments.map(({ id }) => ({
      id,
      paid: id !== installmentId,
    })),
  };
}

/** Records the answer to "Already paid?". */
export function createPastDueEdit(
  document: Document,
  isPaid: boolean,
): DocumentEdit {
  const installments = getPastDueInstallments(document).map(({ id }) => ({
    id,
    paid: true,
  }));
  return isPaid
    ? { isPastDueConfirmed: true, installments }
    : { isPastDueConfirmed: true };
}

export type InstallmentStatus = 'Paid' | 'Overdue' | 'Next deadline' | 'Later';

export function getInstallmentStatus(
  { paid, dueDate }: Installment,
  isNext: boolean,
  today: CalendarDate,
): InstallmentStatus {
  if (paid) {
    return 'Paid';
  }
  if (dueDate < today) {
    return 'Overdue';
  }
  return isNext ? 'Next deadline' : 'Later';
}
