import { selectQueuedEdits, useAppSelector } from '../store';

/**
 * True while an edit that clears the scam flag is unsent. Only the server holds
 * a suspected scam's date and amount, so they are missing until it responds.
 */
export function useIsAwaitingValues(documentId: string): boolean {
  return useAppSelector(state =>
    selectQueuedEdits(state).some(
      queued =>
        queued.kind === 'editDocument' &&
        queued.documentId === documentId &&
        queued.edit.isSuspectedScam === false,
    ),
  );
}
