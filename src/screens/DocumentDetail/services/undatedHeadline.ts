import type { Document } from '../../../api/types';
import {
  getPayableYen,
  needsVerification,
} from '../../../rules/documentStatus';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatYen } from '../../../utils/formatNumber';
import { describeAmount, type Headline } from './headlineParts';
import { formatNonBreakingDate } from './nonBreakingDate';
import { isUnknownType } from './verification';

function describeMissingDeadline({ editedFields }: Document): string {
  return editedFields.includes('deadline')
    ? 'No deadline is set'
    : 'We did not find a deadline';
}

function getRefundHeadline(
  { transferDate, isInformationOnly }: Document,
  amountYen: number,
  today: CalendarDate,
): Headline {
  const incomingAmount = formatYen(amountYen);
  if (transferDate === null) {
    // A letter that asks for something may pay only after the reader has replied.
    return {
      action: isInformationOnly ? 'You will receive' : 'You can receive',
      incomingAmount,
    };
  }
  const date = formatNonBreakingDate(transferDate, today);
  return transferDate < today
    ? {
        action: 'Check you received',
        incomingAmount,
        detail: `It was to arrive on ${date}`,
      }
    : { action: 'You will receive', incomingAmount, detail: `on ${date}` };
}

/**
 * The headline of an open document with no deadline. Only a recognized,
 * confidently read, non-urgent letter may say that there is nothing to do.
 */
export function getUndatedHeadline(
  document: Document,
  today: CalendarDate,
): Headline {
  const { amountKind, amountYen, isUrgent } = document;
  const payableYen = getPayableYen(document);
  const amountDetail = describeAmount(document, today);
  const deadlineDetail = describeMissingDeadline(document);

  if (payableYen > 0) {
    return {
      action: `Pay ${formatYen(payableYen)}`,
      timing: isUrgent ? 'now' : undefined,
      detail: deadlineDetail,
    };
  }
  if (isUrgent) {
    return {
      action: 'Act on this',
      timing: 'now',
      detail: amountDetail ?? deadlineDetail,
    };
  }
  if (isUnknownType(document) || needsVerification(document)) {
    return {
      action: 'Check this letter',
      detail: amountDetail ?? 'It may ask you to pay or reply',
    };
  }
  if (amountYen !== null) {
    return amountKind === 'refund'
      ? getRefundHeadline(document, amountYen, today)
      : { action: 'Nothing to pay:', detail: amountDetail };
  }
  return document.isInformationOnly
    ? { action: 'For your records' }
    : { action: 'Follow the next steps', detail: deadlineDetail };
}
