import type { Document } from '../../../api/types';
import { getDeadlineVerb } from '../../../rules/documentLabels';
import { getPayableYen } from '../../../rules/documentStatus';
import { listOtherDueInstallments } from '../../../rules/installments';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatYen } from '../../../utils/formatNumber';
import { describeAmount, type Headline } from './headlineParts';
import { formatNonBreakingDate } from './nonBreakingDate';

function describeOtherInstallments(
  { installments }: Document,
  today: CalendarDate,
): string | undefined {
  const others = listOtherDueInstallments(installments, today);
  if (others.length === 0) {
    return undefined;
  }
  const [{ amountYen, dueDate }] = others;
  return others.length === 1
    ? `Also unpaid: ${formatYen(amountYen)} due on ${formatNonBreakingDate(dueDate, today)}`
    : `${others.length} more instalments are also due`;
}

function getPaymentAction(document: Document, today: CalendarDate): Headline {
  if (document.amountYen === null) {
    return { action: 'Pay', detail: 'Check the letter for the amount' };
  }
  const payableYen = getPayableYen(document);
  return payableYen > 0
    ? {
        action: `Pay ${formatYen(payableYen)}`,
        detail: describeOtherInstallments(document, today),
      }
    : { action: 'Check the payment', detail: describeAmount(document, today) };
}

function getAction(
  document: Document,
  isOverdue: boolean,
  today: CalendarDate,
): Headline {
  const { deadlineKind, amountKind, amountYen } = document;
  if (deadlineKind === 'pay') {
    return getPaymentAction(document, today);
  }
  const action = getDeadlineVerb(document);
  if (amountKind === 'refund' && amountYen !== null) {
    const amount = formatYen(amountYen);
    return {
      action,
      detail: isOverdue
        ? `Ask if you can still claim ${amount}`
        : `to claim ${amount}`,
    };
  }
  return { action, detail: describeAmount(document, today) };
}

/** The headline of an open document with a deadline. It names the deadline whatever the amount kind. */
export function getDeadlineHeadline(
  document: Document,
  deadline: CalendarDate,
  today: CalendarDate,
): Headline {
  const isOverdue = deadline < today;
  const headline = getAction(document, isOverdue, today);
  const date = formatNonBreakingDate(deadline, today);

  if (!isOverdue) {
    return { ...headline, timing: deadline === today ? 'today' : `by ${date}` };
  }
  // A missed appointment cannot be attended late.
  if (document.deadlineKind === 'visit') {
    return {
      ...headline,
      action: 'Contact the sender',
      alert: `Your visit was due on ${date}`,
    };
  }
  return { ...headline, timing: 'now', alert: `It was due on ${date}` };
}
