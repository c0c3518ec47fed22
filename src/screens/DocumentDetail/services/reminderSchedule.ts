import type { Document, ReminderLeadDays } from '../../../api/types';
import { getReminderTimes, listOpenDeadlines } from '../../../rules/reminders';
import {
  addCalendarDays,
  type CalendarDate,
  getJapanDate,
} from '../../../utils/calendarDate';
import { formatCount } from '../../../utils/formatNumber';
import { formatNonBreakingDate } from './nonBreakingDate';

const LEAD_DAY_CHOICES: readonly ReminderLeadDays[] = [1, 3, 7];

export interface LeadTimeOption {
  leadDays: ReminderLeadDays;
  label: string;
  /** The date that the choice produces, or "Already past". */
  dateLabel: string;
}

/** Returns the soonest deadline with a reminder after `now`, or null if there is none. */
export function getReminderDeadline(
  document: Document,
  now: Date,
): CalendarDate | null {
  const upcomingDeadline = listOpenDeadlines(document)
    .sort()
    .find(deadline => getReminderTimes(deadline, 0, now).length > 0);
  return upcomingDeadline ?? null;
}

/** Returns the dates of the reminders after `now`, such as "Fri 29 Jan", soonest first. */
export function listReminderDates(
  deadline: CalendarDate,
  leadDays: ReminderLeadDays,
  now: Date,
): string[] {
  return getReminderTimes(deadline, leadDays, now).map(fireAt =>
    formatNonBreakingDate(getJapanDate(fireAt), getJapanDate(now)),
  );
}

export function listLeadTimeOptions(
  deadline: CalendarDate,
  now: Date,
): LeadTimeOption[] {
  return LEAD_DAY_CHOICES.map(leadDays => {
    const date = formatNonBreakingDate(
      addCalendarDays(deadline, -leadDays),
      getJapanDate(now),
    );
    const isUpcoming = listReminderDates(deadline, leadDays, now).includes(
      date,
    );
    return {
      leadDays,
      label: `${formatCount(leadDays, 'day')} before`,
      dateLabel: isUpcoming ? date : 'Already past',
    };
  });
}
