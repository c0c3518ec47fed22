import type { Document } from '../../../api/types';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatYen } from '../../../utils/formatNumber';
import { formatNonBreakingDate } from './nonBreakingDate';

export interface Headline {
  /** "Pay ¥32,500" */
  action: string;
  /** Continues `action`: "by Mon 1 Feb". */
  timing?: string;
  /** Continues `action`, in the success color: "¥12,400". */
  incomingAmount?: string;
  /** A line in the danger color: "It was due on Tue 5 Jan". */
  alert?: string;
  /** A line in the text color: "The amount to pay is ¥4,000". */
  detail?: string;
}

/** "Pay ¥32,500 by Mon 1 Feb" */
export function formatHeadlineTitle({
  action,
  timing,
  incomingAmount,
}: Headline): string {
  return [action, timing, incomingAmount].filter(Boolean).join(' ');
}

// A direct debit can come from an account, a card or a salary, so the text names none.
function describeDirectDebit(
  amount: string,
  transferDate: CalendarDate | null,
  today: CalendarDate,
): string {
  if (transferDate === null) {
    return `${amount} is taken automatically`;
  }
  const verb = transferDate < today ? 'was to be taken' : 'is taken';
  return `${amount} ${verb} automatically on ${formatNonBreakingDate(transferDate, today)}`;
}

/** Describes an amount that the headline's action does not name. */
export function describeAmount(
  { amountYen, amountKind, transferDate }: Document,
  today: CalendarDate,
): string | undefined {
  if (amountYen === null) {
    return undefined;
  }
  const amount = formatYen(amountYen);
  switch (amountKind) {
    case 'due':
      return `The amount to pay is ${amount}`;
    case 'direct_debit':
      return describeDirectDebit(amount, transferDate, today);
    case 'refund':
      return `You may be able to receive ${amount}`;
    case 'paid':
      return `${amount} is already paid`;
    case 'none':
      return undefined;
  }
}
