import type { Account, Document } from '../api/types';
import type { ScheduledNotification } from '../platform';
import {
  addCalendarDays,
  type CalendarDate,
  getJapanDate,
  getJapanInstant,
} from '../utils/calendarDate';
import { formatShortDate } from '../utils/formatDate';
import { getDeadlineVerb } from './documentLabels';
import { isOpenDocument, needsVerification } from './documentStatus';

const REMINDER_TIME = '09:00';

// Phones cap an app's scheduled notifications at 26 to 64.
const MAX_LOCAL_REMINDER_COUNT = 20;

/**
 * Returns the reminder times after `now`. The server applies the same rule, and
 * both are tested with server/tests/vectors/reminder-times.json.
 */
export function getReminderTimes(
  deadline: CalendarDate,
  leadDays: number,
  now: Date,
): Date[] {
  return [addCalendarDays(deadline, -leadDays), deadline]
    .map(date => getJapanInstant(date, REMINDER_TIME))
    .filter(fireAt => fireAt > now);
}

/** Later installments are included, because a user may pay one and never tick it. */
export function listOpenDeadlines({
  deadline,
  installments,
}: Document): CalendarDate[] {
  if (installments.length === 0) {
    return deadline === null ? [] : [deadline];
  }
  const unpaidInstallments = installments.filter(({ paid }) => !paid);
  return [...new Set(unpaidInstallments.map(({ dueDate }) => dueDate))];
}

// The text shows on a locked phone, so it leaves out the amount.
function formatReminderBody(
  document: Document,
  deadline: CalendarDate,
  fireAt: Date,
): string {
  const fireDate = getJapanDate(fireAt);
  const action = getDeadlineVerb(document);
  const sentence =
    fireDate === deadline
      ? `${action} today.`
      : `${action} by ${formatShortDate(deadline, fireDate)}.`;
  return needsVerification(document)
    ? `${sentence} Please verify this against the letter.`
    : sentence;
}

/** Returns the soonest reminders of `documents`, for the phone to schedule. */
export function planLocalReminders(
  documents: readonly Document[],
  account: Pick<Account, 'notificationsOn' | 'reminderLeadDays'>,
  now: Date,
): ScheduledNotification[] {
  if (!account.notificationsOn) {
    return [];
  }
  return documents
    .filter(document => isOpenDocument(document) && document.remindersOn)
    .flatMap(document =>
      listOpenDeadlines(document).map(deadline => ({ document, deadline })),
    )
    .flatMap(({ document, deadline }) =>
      getReminderTimes(deadline, account.reminderLeadDays, now).map(fireAt => ({
        document,
        deadline,
        fireAt,
      })),
    )
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_LOCAL_REMINDER_COUNT)
    .map(({ document, deadline, fireAt }) => ({
      id: `${document.id}:${deadline}:${getJapanDate(fireAt)}`,
      documentId: document.id,
      title: document.titleEn,
      body: formatReminderBody(document, deadline, fireAt),
      fireAt,
    }));
}
