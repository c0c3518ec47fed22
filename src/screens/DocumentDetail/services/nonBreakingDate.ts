import type { CalendarDate } from '../../../utils/calendarDate';
import { formatShortDate } from '../../../utils/formatDate';

/** A short date whose weekday, day and month stay on one line. The year may wrap, for large text. */
export function formatNonBreakingDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return formatShortDate(date, today).replace(/ (?!\d{4})/g, '\u00a0');
}
