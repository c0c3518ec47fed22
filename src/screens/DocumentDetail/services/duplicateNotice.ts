import type { Document } from '../../../api/types';
import { type CalendarDate, getJapanDate } from '../../../utils/calendarDate';
import { formatShortDate } from '../../../utils/formatDate';

export interface DuplicateNotice {
  documentId: string;
  title: string;
  message: string;
}

export function describeDuplicate(
  duplicate: Document,
  today: CalendarDate,
): DuplicateNotice {
  const event = duplicate.done
    ? 'You marked that one done'
    : 'You scanned that one';
  const eventDate = getJapanDate(duplicate.doneAt ?? duplicate.createdAt);
  const timing =
    eventDate === today ? 'today' : `on ${formatShortDate(eventDate, today)}`;
  return {
    documentId: duplicate.id,
    title: `This may be the same bill as “${duplicate.titleEn}”`,
    message: `${event} ${timing}. The sender and amount match, so compare them before you pay.`,
  };
}
