import { isValid } from 'date-fns';

import { toLocalDate } from '../../../utils/calendarDate';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { parseAmountInput } from './amountInput';
import type { FormValues } from './formValues';

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2100-12-31';
const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 2000;

export type FormErrors = Record<
  Exclude<keyof FormValues, 'amountKind'>,
  string | null
>;

function validateLength(
  text: string,
  fieldName: string,
  maxLength: number,
): string | null {
  // The server counts code points, not UTF-16 units.
  const excessCount = [...text.trim()].length - maxLength;
  return excessCount > 0
    ? `The ${fieldName} is ${formatCount(excessCount, 'character')} too long. The limit is ${formatInteger(maxLength)}.`
    : null;
}

function validateDeadline({
  deadline,
  deadlineKind,
}: FormValues): string | null {
  if (deadline === null) {
    return deadlineKind === 'none'
      ? null
      : 'Choose a date, or set the deadline kind to None.';
  }
  const isInRange = deadline >= MIN_DATE && deadline <= MAX_DATE;
  return isInRange && isValid(toLocalDate(deadline))
    ? null
    : 'The date must be a valid calendar date between 2000 and 2100.';
}

function validateAmount(amount: string, isInstallment: boolean): string | null {
  if (amount.trim() === '') {
    return isInstallment ? 'Enter the amount of this instalment.' : null;
  }
  return parseAmountInput(amount) === null
    ? 'The amount must be a whole number of yen, from 0 to 99,999,999.'
    : null;
}

export function validateForm(
  values: FormValues,
  isInstallment: boolean,
): FormErrors {
  const { title, deadline, deadlineKind, amount, note } = values;
  return {
    title:
      title.trim() === ''
        ? 'Enter a title.'
        : validateLength(title, 'title', MAX_TITLE_LENGTH),
    deadline: validateDeadline(values),
    deadlineKind:
      deadline !== null && deadlineKind === 'none'
        ? 'Choose what you need to do by this date.'
        : null,
    amount: validateAmount(amount, isInstallment),
    note: validateLength(note, 'note', MAX_NOTE_LENGTH),
  };
}
