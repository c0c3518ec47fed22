import { format } from 'date-fns';

import { type CalendarDate, countDaysUntil, toLocalDate } from './calendarDate';
import { formatCount } from './formatNumber';

/** "Mon 1 Feb 2027" */
export function formatFullDate(date: CalendarDate): string {
  return format(toLocalDate(date), 'EEE d MMM yyyy');
}

/** "Mon 1 Feb", with the year when it differs from the year of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear
    ? format(toLocalDate(date), 'EEE d MMM')
    : formatFullDate(date);
}

/** "6 Jan 2027" */
export function formatDateWithoutWeekday(date: CalendarDate): string {
  return format(toLocalDate(date), 'd MMM yyyy');
}

/** "today", "tomorrow", "in 4 days" or "3 days late" */
export function formatCountdown(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDaysUntil(date, today);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, 'day')} late`;
  }
  if (dayCount === 0) {
    return 'today';
  }
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}
