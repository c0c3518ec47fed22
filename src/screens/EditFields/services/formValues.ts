import type { AmountKind, DeadlineKind, Document } from '../../../api/types';
import type { CalendarDate } from '../../../utils/calendarDate';

export interface FormValues {
  title: string;
  deadline: CalendarDate | null;
  deadlineKind: DeadlineKind;
  /** As typed. */
  amount: string;
  /** Applies only while `amount` is not empty. */
  amountKind: Exclude<AmountKind, 'none'>;
  note: string;
}

export function createFormValues(document: Document): FormValues {
  return {
    title: document.titleEn,
    deadline: document.deadline,
    deadlineKind: document.deadlineKind,
    // No separators: adding or deleting a digit would leave them misplaced.
    amount: document.amountYen?.toString() ?? '',
    amountKind: document.amountKind === 'none' ? 'due' : document.amountKind,
    note: document.note ?? '',
  };
}

/** Applies `change`, and keeps the deadline's date and kind consistent with each other. */
export function changeFormValues(
  previous: FormValues,
  change: Partial<FormValues>,
): FormValues {
  const values = { ...previous, ...change };
  if (change.deadline === null || change.deadlineKind === 'none') {
    return { ...values, deadline: null, deadlineKind: 'none' };
  }
  // The date of a bill is its payment deadline. For any other letter, the user chooses the kind.
  const isBill = values.amount.trim() !== '' && values.amountKind === 'due';
  return isBill && values.deadline !== null && values.deadlineKind === 'none'
    ? { ...values, deadlineKind: 'pay' }
    : values;
}
