import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Account, Document, Guide } from '../api/types';
import type { LocalImage, PermissionStatus } from '../platform';
import { applyDocumentEdit } from '../rules/documentEdit';
import { sortDocuments } from '../rules/documentOrder';
import { getScanQuota, type ScanQuota } from '../rules/quota';
import type { CalendarDate } from '../utils/calendarDate';
import type { QueuedEdit } from './slices/editQueueSlice';
import type { SessionNotice, SessionState } from './slices/sessionSlice';
import type { RootState } from './types';

export const selectSessionStatus = (state: RootState): SessionState['status'] =>
  state.session.status;

export const selectIsSignedIn = (state: RootState): boolean =>
  state.session.status === 'signedIn';

export const selectSessionNotice = (state: RootState): SessionNotice | null =>
  state.session.notice;

export const selectToday = (state: RootState): CalendarDate =>
  state.device.today;

export const selectIsOffline = (state: RootState): boolean =>
  !state.device.isOnline || state.sync.isServerUnreachable;

export const selectNotificationPermission = (
  state: RootState,
): PermissionStatus | null => state.device.notificationPermission;

export const selectGuides = (state: RootState): Guide[] => state.guides.guides;

export const selectDraftPages = (state: RootState): LocalImage[] =>
  state.scanDraft.pages;

export const selectQueuedEdits = (state: RootState): QueuedEdit[] =>
  state.editQueue.edits;

export const selectUnsentEditCount = (state: RootState): number =>
  state.editQueue.edits.length;

export function selectDocumentsLoadState(
  state: RootState,
): 'loading' | 'failed' | 'loaded' {
  if (state.documents.hasLoaded) {
    return 'loaded';
  }
  const hasFailed =
    state.sync.consecutiveFailureCount > 0 || !state.device.isOnline;
  return hasFailed ? 'failed' : 'loading';
}

// A document keeps its identity while other documents are edited.
const applyDocumentEditOnce = weakMapMemoize(applyDocumentEdit);

const selectDocumentsById = createSelector(
  [(state: RootState) => state.documents.byId, selectQueuedEdits],
  (confirmedById, queuedEdits): ReadonlyMap<string, Document> => {
    const byId = new Map(Object.entries(confirmedById));
    for (const queued of queuedEdits) {
      if (queued.kind === 'editAccount' || queued.documentId === null) {
        continue;
      }
      const document = byId.get(queued.documentId);
      if (queued.kind !== 'editDocument') {
        byId.delete(queued.documentId);
      } else if (document) {
        byId.set(
          document.id,
          applyDocumentEditOnce(document, queued.edit, queued.createdAt),
        );
      }
    }
    return byId;
  },
);

/** Every document, with unsent edits applied, in Tracker order. */
export const selectDocuments = createSelector(
  [selectDocumentsById],
  (byId): Document[] => sortDocuments([...byId.values()]),
);

export const selectDocument = (
  state: RootState,
  documentId: string,
): Document | undefined => selectDocumentsById(state).get(documentId);

/** The account, with unsent edits applied. */
export const selectAccount = createSelector(
  [(state: RootState) => state.account.confirmed, selectQueuedEdits],
  (confirmed, queuedEdits): Account | null => {
    if (confirmed === null) {
      return null;
    }
    let { notificationsOn, reminderLeadDays } = confirmed;
    for (const queued of queuedEdits) {
      if (queued.kind === 'editAccount') {
        notificationsOn = queued.edit.notificationsOn ?? notificationsOn;
        reminderLeadDays = queued.edit.reminderLeadDays ?? reminderLeadDays;
      }
    }
    return { ...confirmed, notificationsOn, reminderLeadDays };
  },
);

/** Null for a premium account. */
export const selectScanQuota = createSelector(
  [(state: RootState) => state.account.confirmed, selectToday],
  (account, today): ScanQuota | null => account && getScanQuota(account, today),
);
