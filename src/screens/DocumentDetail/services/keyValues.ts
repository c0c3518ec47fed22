import type { AmountKind, Document, SourceField } from '../../../api/types';
import {
  getDeadlineVerb,
  getInstallmentLabel,
  getTransferDateLabel,
} from '../../../rules/documentLabels';
import { needsVerification } from '../../../rules/documentStatus';
import { type DueState, getDueState } from '../../../rules/dueState';
import {
  describeValueEdit,
  findValueSource,
  type ValueSource,
} from '../../../rules/valueSources';
import { type CalendarDate, countDaysUntil } from '../../../utils/calendarDate';
import { formatCountdown, formatFullDate } from '../../../utils/formatDate';
import { formatCount, formatYen } from '../../../utils/formatNumber';

interface KeyValueText {
  field: SourceField;
  label: string;
  /** Null for a value that the user may need to add. */
  value: string | null;
  annotation?: string;
  dueState?: DueState;
}

/** A date or amount, with its evidence on the letter. */
export interface KeyValue extends KeyValueText {
  source: ValueSource | null;
  editNotice: string | null;
}

const AMOUNT_ANNOTATIONS: Partial<Record<AmountKind, string>> = {
  direct_debit: 'Not in your total',
  refund: 'To receive',
  paid: 'Already paid',
};

function describeDeadline(
  document: Document,
  today: CalendarDate,
): KeyValueText | null {
  const { deadline, amountKind, done } = document;
  if (deadline === null) {
    const mayNeedAction =
      amountKind === 'due' ||
      (amountKind === 'none' && !document.isInformationOnly);
    return !done && (mayNeedAction || needsVerification(document))
      ? { field: 'deadline', label: 'Deadline', value: null }
      : null;
  }
  return {
    field: 'deadline',
    label: `Deadline · ${getDeadlineVerb(document)}`,
    value: formatFullDate(deadline),
    annotation: done ? undefined : formatCountdown(deadline, today),
    dueState: getDueState(document, today),
  };
}

function describeTransferDate(
  document: Document,
  today: CalendarDate,
): KeyValueText | null {
  const { transferDate, deadline } = document;
  const label = getTransferDateLabel(document);
  if (transferDate === null || label === null) {
    return null;
  }
  // A transfer is not a deadline, so a past one is never "late".
  const elapsedDayCount = -countDaysUntil(transferDate, today);
  return {
    field: 'transferDate',
    label,
    value: formatFullDate(transferDate),
    annotation:
      elapsedDayCount > 0
        ? `${formatCount(elapsedDayCount, 'day')} ago`
        : formatCountdown(transferDate, today),
    dueState: deadline === null ? getDueState(document, today) : undefined,
  };
}

function describeAmount(document: Document): KeyValueText | null {
  const { amountYen, amountKind, deadlineKind, installments, done } = document;
  if (amountYen === null) {
    const mayNeedPayment =
      deadlineKind === 'pay' ||
      (deadlineKind === 'none' && needsVerification(document));
    return !done && mayNeedPayment
      ? { field: 'amountYen', label: 'Amount', value: null }
      : null;
  }
  return {
    field: 'amountYen',
    label: 'Amount',
    value: formatYen(amountYen),
    annotation:
      AMOUNT_ANNOTATIONS[amountKind] ??
      getInstallmentLabel(installments) ??
      undefined,
  };
}

export function listKeyValues(
  document: Document,
  today: CalendarDate,
): KeyValue[] {
  return [
    describeDeadline(document, today),
    describeTransferDate(document, today),
    describeAmount(document),
  ]
    .filter(text => text !== null)
    .map(text => ({
      ...text,
      source: findValueSource(document, text.field),
      editNotice: describeValueEdit(document, text.field),
    }));
}
