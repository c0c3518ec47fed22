import type { Installment } from '../api/types';
import type { CalendarDate } from '../utils/calendarDate';
import { getDueState } from './dueState';

/**
 * Returns the index of the installment that supplies the deadline and amount:
 * the first unpaid one, the last one when all are paid, or -1 for an empty list.
 */
export function getCurrentInstallmentIndex(
  installments: readonly Installment[],
): number {
  const unpaidIndex = installments.findIndex(installment => !installment.paid);
  return unpaidIndex === -1 ? installments.length - 1 : unpaidIndex;
}

export function getCurrentInstallment(
  installments: readonly Installment[],
): Installment | undefined {
  return installments[getCurrentInstallmentIndex(installments)];
}

/**
 * Returns the unpaid installments that the current one would hide: those that
 * are overdue, due soon, or due no later than it after an edit of its date.
 */
export function listOtherDueInstallments(
  installments: readonly Installment[],
  today: CalendarDate,
): Installment[] {
  const [current, ...others] = installments.filter(({ paid }) => !paid);
  return others.filter(
    ({ dueDate }) =>
      dueDate <= current.dueDate ||
      getDueState({ deadline: dueDate, done: false }, today) !== 'upcoming',
  );
}
