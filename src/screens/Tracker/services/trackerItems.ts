import type { Document } from '../../../api/types';
import { DUE_BADGES } from '../../../components/DueBadge';
import { isOpenDocument } from '../../../rules/documentStatus';
import {
  DUE_STATES,
  type DueState,
  getDueState,
} from '../../../rules/dueState';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatCount, formatYen } from '../../../utils/formatNumber';
import { searchDocuments } from './documentSearch';
import { sumPayableYen } from './trackerSummary';

export type TrackerFilter = 'all' | 'open' | 'done';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One cell of the virtualized list. */
export type TrackerItem = { key: string } & (
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'urgentNotice'; document: Document }
  | ({ type: 'row'; document: Document } & GroupPosition)
);

function buildGroup(
  documents: readonly Document[],
  title: string,
  detail?: string,
): TrackerItem[] {
  if (documents.length === 0) {
    return [];
  }
  const rows = documents.map<TrackerItem>((document, index) => ({
    type: 'row',
    key: document.id,
    document,
    isFirst: index === 0,
    isLast: index === documents.length - 1,
  }));
  return [{ type: 'heading', key: title, title, detail }, ...rows];
}

function buildDueGroup(
  state: DueState,
  documents: readonly Document[],
): TrackerItem[] {
  const subtotalYen = sumPayableYen(documents);
  const detail =
    subtotalYen > 0 ? `${formatYen(subtotalYen)} to pay` : undefined;
  return buildGroup(documents, DUE_BADGES[state].label, detail);
}

function groupByDueState(
  documents: readonly Document[],
  today: CalendarDate,
): Record<DueState, Document[]> {
  const groups: Record<DueState, Document[]> = {
    overdue: [],
    dueSoon: [],
    upcoming: [],
    noDeadline: [],
    done: [],
  };
  for (const document of documents) {
    groups[getDueState(document, today)].push(document);
  }
  return groups;
}

// Without a deadline, an urgent letter sorts below every dated one and could be missed.
function buildUrgentNotices(documents: readonly Document[]): TrackerItem[] {
  return documents
    .filter(
      document =>
        isOpenDocument(document) &&
        document.isUrgent &&
        document.deadline === null,
    )
    .map(document => ({
      type: 'urgentNotice',
      key: `urgent-${document.id}`,
      document,
    }));
}

/** Lays out `sortedDocuments` as urgent notices, unfinished scans, then one group per due state. */
export function buildTrackerItems(
  sortedDocuments: readonly Document[],
  filter: TrackerFilter,
  today: CalendarDate,
): TrackerItem[] {
  const readyDocuments = sortedDocuments.filter(
    ({ status }) => status === 'ready',
  );
  const groups = groupByDueState(readyDocuments, today);
  if (filter === 'done') {
    return buildDueGroup('done', groups.done);
  }

  const unfinishedScans = sortedDocuments.filter(
    ({ status }) => status !== 'ready',
  );
  const visibleStates = DUE_STATES.filter(
    state => filter === 'all' || state !== 'done',
  );
  return [
    ...buildUrgentNotices(readyDocuments),
    ...buildGroup(unfinishedScans, 'Recent scans'),
    ...visibleStates.flatMap(state => buildDueGroup(state, groups[state])),
  ];
}

export function buildSearchItems(
  sortedDocuments: readonly Document[],
  query: string,
): TrackerItem[] {
  const matches = searchDocuments(sortedDocuments, query);
  return buildGroup(matches, formatCount(matches.length, 'result'));
}
