import type { Document } from '../../../api/types';
import { getPayableYen } from '../../../rules/documentStatus';
import { DEADLINE_VERBS } from '../../../rules/reminders';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatYen } from '../../../utils/formatNumber';
import { describeAmount, type Headline } from './headlineParts';
import { formatNonBreakingDate } from './nonBreakingDate';

function getPaymentAction(document: Document, today: CalendarDate): Headline {
  if (document.amountYen === null) {
    return { action: 'Pay', detail: 'Check the letter for the amount' };
  }
  const payableYen = getPayableYen(document);
  // "Pay" above a debited or paid amount would invite a second payment.
  return payableYen > 0
    ? { action: `Pay ${formatYen(payableYen)}` }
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
  const action = DEADLINE_VERBS[deadlineKind];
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
