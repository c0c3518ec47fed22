import type { Document } from '../../../api/types';
import { getPayableYen, isOpenDocument } from '../../../rules/documentStatus';
import { getDueState } from '../../../rules/dueState';
import type { CalendarDate } from '../../../utils/calendarDate';

export interface TrackerSummary {
  totalYen: number;
  paymentCount: number;
  overdueCount: number;
  dueSoonCount: number;
}

export function sumPayableYen(documents: readonly Document[]): number {
  return documents.reduce((sum, document) => sum + getPayableYen(document), 0);
}

export function summarizeDocuments(
  documents: readonly Document[],
  today: CalendarDate,
): TrackerSummary {
  const payments = documents.filter(document => getPayableYen(document) > 0);
  const dueStates = documents
    .filter(isOpenDocument)
    .map(document => getDueState(document, today));

  return {
    totalYen: sumPayableYen(payments),
    paymentCount: payments.length,
    overdueCount: dueStates.filter(state => state === 'overdue').length,
    dueSoonCount: dueStates.filter(state => state === 'dueSoon').length,
  };
}
