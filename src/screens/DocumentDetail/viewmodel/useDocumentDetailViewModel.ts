import type { Document, Guide } from '../../../api/types';
import { useIsAwaitingValues } from '../../../components/useIsAwaitingValues';
import { needsPastDueConfirmation } from '../../../rules/documentStatus';
import { selectGuides, selectToday, useAppSelector } from '../../../store';
import type { CalendarDate } from '../../../utils/calendarDate';
import {
  AWAITING_VALUES_HEADLINE,
  describeCompletion,
  getHeadline,
} from '../services/headline';
import type { Headline } from '../services/headlineParts';
import { getPastDueInstallments } from '../services/installmentPayments';
import { type KeyValue, listKeyValues } from '../services/keyValues';
import { type Completion, useCompletion } from './useCompletion';
import { type Deletion, useDeletion } from './useDeletion';
import { type DetailLinks, useDetailLinks } from './useDetailLinks';
import { type Notices, useNotices } from './useNotices';
import { type Reminder, useReminder } from './useReminder';
import { type ScamFlag, useScamFlag } from './useScamFlag';

export interface DocumentDetailViewModel {
  document: Document;
  today: CalendarDate;
  headline: Headline;
  completionText: string | null;
  /** The number of installments that "Already paid?" asks about; 0 once answered. */
  pastDueCount: number;
  notices: Notices | null;
  keyValues: KeyValue[];
  relatedGuides: Guide[];
  completion: Completion;
  reminder: Reminder | null;
  scamFlag: ScamFlag;
  deletion: Deletion;
  links: DetailLinks;
}

export function useDocumentDetailViewModel(
  document: Document,
): DocumentDetailViewModel {
  const today = useAppSelector(selectToday);
  const guides = useAppSelector(selectGuides);
  const isAwaitingValues = useIsAwaitingValues(document.id);
  const areValuesWithheld = document.isSuspectedScam || isAwaitingValues;

  return {
    document,
    today,
    headline:
      isAwaitingValues && !document.done
        ? AWAITING_VALUES_HEADLINE
        : getHeadline(document, today),
    completionText: describeCompletion(document),
    pastDueCount: needsPastDueConfirmation(document)
      ? getPastDueInstallments(document).length
      : 0,
    notices: useNotices(document, areValuesWithheld),
    keyValues: areValuesWithheld ? [] : listKeyValues(document, today),
    relatedGuides: document.guideIds.flatMap(
      guideId => guides.find(({ id }) => id === guideId) ?? [],
    ),
    completion: useCompletion(document),
    reminder: useReminder(document),
    scamFlag: useScamFlag(document.id),
    deletion: useDeletion(document),
    links: useDetailLinks(document.id),
  };
}
