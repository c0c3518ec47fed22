import type { Document } from '../api/types';
import { type CalendarDate, countDaysUntil } from '../utils/calendarDate';

export const DUE_SOON_DAY_COUNT = 7;

/** In Tracker order. */
export const DUE_STATES = [
  'overdue',
  'dueSoon',
  'upcoming',
  'noDeadline',
  'done',
] as const;

export type DueState = (typeof DUE_STATES)[number];

export function getDueState(
  { done, deadline }: Pick<Document, 'done' | 'deadline'>,
  today: CalendarDate,
): DueState {
  if (done) {
    return 'done';
  }
  if (deadline === null) {
    return 'noDeadline';
  }
  if (deadline < today) {
    return 'overdue';
  }
  return countDaysUntil(deadline, today) <= DUE_SOON_DAY_COUNT
    ? 'dueSoon'
    : 'upcoming';
}
