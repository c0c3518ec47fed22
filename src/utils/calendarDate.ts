import { format, parseISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { getTimezoneOffset } from 'date-fns-tz';

/** A day with no time or zone, as YYYY-MM-DD. String order is date order. */
export type CalendarDate = string;

// Japan has no daylight saving time, so one offset holds for every instant.
// `formatInTimeZone` is an hour off inside the phone's own daylight saving gap.
const JAPAN_OFFSET_MS = getTimezoneOffset('+09:00');

export function getJapanDate(instant: Date | string | number): CalendarDate {
  const shiftedInstant = new Date(instant).getTime() + JAPAN_OFFSET_MS;
  return new Date(shiftedInstant).toISOString().slice(0, 10);
}

/** Returns the instant at which clocks in Japan show `time` (HH:mm) on `date`. */
export function getJapanInstant(date: CalendarDate, time: string): Date {
  return new Date(Date.parse(`${date}T${time}:00Z`) - JAPAN_OFFSET_MS);
}

/** Returns the start of `date` in the phone's zone, for date-fns and pickers. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function fromLocalDate(localDate: Date): CalendarDate {
  return format(localDate, 'yyyy-MM-dd');
}

// `Date.parse` reads a date as midnight UTC, where all days are equally long. These two
// run for every document after each edit, so they avoid the slower local-zone parsing.
export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return getJapanDate(Date.parse(date) + dayCount * millisecondsInDay);
}

/** The result is negative when `date` is before `today`. */
export function countDaysUntil(
  date: CalendarDate,
  today: CalendarDate,
): number {
  return (Date.parse(date) - Date.parse(today)) / millisecondsInDay;
}
