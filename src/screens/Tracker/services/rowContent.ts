import type { AmountKind, Document } from '../../../api/types';
import {
  getDeadlineVerb,
  getInstallmentLabel,
  getSenderLabel,
} from '../../../rules/documentLabels';
import {
  needsPastDueConfirmation,
  needsVerification,
} from '../../../rules/documentStatus';
import { type DueState, getDueState } from '../../../rules/dueState';
import { listOtherDueInstallments } from '../../../rules/installments';
import type { ColorToken } from '../../../theme';
import { type CalendarDate, getJapanDate } from '../../../utils/calendarDate';
import { formatCountdown, formatShortDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatNumber';

export interface ColoredText {
  text: string;
  color: ColorToken;
}

export interface RowContent {
  dueState: DueState;
  sender: string;
  date: string;
  countdown: string | null;
  amount: ColoredText | null;
  annotation: ColoredText | null;
}

const AMOUNT_KIND_ANNOTATIONS: Partial<Record<AmountKind, string>> = {
  direct_debit: 'Direct debit',
  refund: 'To receive',
  paid: 'Already paid',
};

const TRANSFER_PREFIXES: Partial<Record<AmountKind, string>> = {
  direct_debit: 'Debit',
  refund: 'Arrives',
};

function describeDate(document: Document, today: CalendarDate): string {
  if (document.deadline !== null) {
    const prefix = document.done
      ? 'Was due'
      : `${getDeadlineVerb(document)} by`;
    return `${prefix} ${formatShortDate(document.deadline, today)}`;
  }
  const transferPrefix = TRANSFER_PREFIXES[document.amountKind];
  if (document.transferDate !== null && transferPrefix) {
    return `${transferPrefix} ${formatShortDate(document.transferDate, today)}`;
  }
  return `Scanned ${formatShortDate(getJapanDate(document.createdAt), today)}`;
}

function describeAmount({
  amountYen,
  amountKind,
  done,
}: Document): ColoredText | null {
  if (amountYen === null) {
    return null;
  }
  if (amountKind === 'refund') {
    return {
      text: `+${formatYen(amountYen)}`,
      color: done ? 'textMuted' : 'success',
    };
  }
  const isPayable = amountKind === 'due' && !done;
  return {
    text: formatYen(amountYen),
    color: isPayable ? 'text' : 'textMuted',
  };
}

/** Returns the most serious warning, since a row has room for one. */
function describeWarning(
  document: Document,
  today: CalendarDate,
): ColoredText | null {
  if (document.isSuspectedScam) {
    return { text: 'Possible scam', color: 'danger' };
  }
  if (document.done) {
    return null;
  }
  if (needsVerification(document)) {
    return document.isUrgent
      ? { text: 'Urgent · Please verify', color: 'danger' }
      : { text: 'Please verify', color: 'warning' };
  }
  if (document.isUrgent) {
    return { text: 'Urgent', color: 'danger' };
  }
  if (needsPastDueConfirmation(document)) {
    return { text: 'Already paid?', color: 'warning' };
  }
  const otherCount = listOtherDueInstallments(
    document.installments,
    today,
  ).length;
  return otherCount > 0
    ? { text: `${otherCount + 1} instalments due`, color: 'warning' }
    : null;
}

function describePayment({
  installments,
  amountKind,
}: Document): ColoredText | null {
  const text =
    AMOUNT_KIND_ANNOTATIONS[amountKind] ?? getInstallmentLabel(installments);
  return text ? { text, color: 'textMuted' } : null;
}

export function describeRow(
  document: Document,
  today: CalendarDate,
): RowContent {
  const dueState = getDueState(document, today);
  const hasCountdown = dueState === 'overdue' || dueState === 'dueSoon';

  return {
    dueState,
    sender: getSenderLabel(document),
    date: describeDate(document, today),
    countdown:
      hasCountdown && document.deadline !== null
        ? formatCountdown(document.deadline, today)
        : null,
    amount: describeAmount(document),
    annotation: describeWarning(document, today) ?? describePayment(document),
  };
}
