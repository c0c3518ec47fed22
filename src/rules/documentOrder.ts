import type { Document } from '../api/types';

interface SortKey {
  groupIndex: number;
  timestamp: number;
}

// Overdue, Due soon and Upcoming are consecutive ranges of one ascending
// deadline order, so the order does not depend on today's date.
function getSortKey(document: Document): SortKey {
  if (document.done) {
    const doneAt = document.doneAt ?? document.createdAt;
    return { groupIndex: 2, timestamp: -Date.parse(doneAt) };
  }
  if (document.deadline === null) {
    return { groupIndex: 1, timestamp: -Date.parse(document.createdAt) };
  }
  return { groupIndex: 0, timestamp: Date.parse(document.deadline) };
}

/**
 * Returns `documents` in Tracker order: earliest deadline first, then no
 * deadline (newest first), then done (most recently done first).
 */
export function sortDocuments(documents: readonly Document[]): Document[] {
  return documents
    .map(document => ({ document, ...getSortKey(document) }))
    .sort(
      (first, second) =>
        first.groupIndex - second.groupIndex ||
        first.timestamp - second.timestamp ||
        (first.document.id < second.document.id ? -1 : 1),
    )
    .map(entry => entry.document);
}
