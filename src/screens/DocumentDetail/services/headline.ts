import type { DeadlineKind, Document } from '../../../api/types';
import { needsPastDueConfirmation } from '../../../rules/documentStatus';
import { type CalendarDate, getJapanDate } from '../../../utils/calendarDate';
import { formatFullDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatNumber';
import { getDeadlineHeadline } from './deadlineHeadline';
import type { Headline } from './headlineParts';
import { getPastDueInstallments, sumInstallments } from './installmentPayments';
import { formatNonBreakingDate } from './nonBreakingDate';
import { getUndatedHeadline } from './undatedHeadline';

const DONE_ACTIONS: Record<DeadlineKind, string> = {
  pay: 'Paid',
  reply: 'Replied',
  submit: 'Submitted',
  visit: 'Visited',
  none: 'Finished',
};

function getDoneHeadline({
  amountKind,
  amountYen,
  deadlineKind,
  installments,
}: Document): Headline {
  if (amountKind !== 'due' || amountYen === null) {
    return { action: DONE_ACTIONS[deadlineKind] };
  }
  const paidYen =
    installments.length > 0 ? sumInstallments(installments) : amountYen;
  return { action: `Paid ${formatYen(paidYen)}` };
}

function getAlreadyPaidHeadline(
  document: Document,
  today: CalendarDate,
): Headline {
  const [installment, ...laterInstallments] = getPastDueInstallments(document);
  return {
    action: 'Already paid?',
    detail:
      laterInstallments.length === 0
        ? `${formatYen(installment.amountYen)} was due on ${formatNonBreakingDate(installment.dueDate, today)}`
        : `${laterInstallments.length + 1} instalments were due before you scanned this letter`,
  };
}

/** Says what the reader of a ready `document` should do. */
export function getHeadline(document: Document, today: CalendarDate): Headline {
  if (document.done) {
    return getDoneHeadline(document);
  }
  if (needsPastDueConfirmation(document)) {
    return getAlreadyPaidHeadline(document, today);
  }
  return document.deadline === null
    ? getUndatedHeadline(document, today)
    : getDeadlineHeadline(document, document.deadline, today);
}

/** Shown between clearing a scam flag and the response that restores the withheld values. */
export const AWAITING_VALUES_HEADLINE: Headline = {
  action: 'Check this letter',
  detail: 'Any date and amount will appear once your phone has synced',
};

/** "Marked done on Sat 26 Dec 2026. Reminders are cancelled.", or null while open. */
export function describeCompletion({
  doneAt,
  deadline,
}: Document): string | null {
  if (doneAt === null) {
    return null;
  }
  const sentence = `Marked done on ${formatFullDate(getJapanDate(doneAt))}.`;
  return deadline === null ? sentence : `${sentence} Reminders are cancelled.`;
}
