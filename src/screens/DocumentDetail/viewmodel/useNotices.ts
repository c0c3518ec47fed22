import { useMemo } from 'react';

import type { Document } from '../../../api/types';
import { needsVerification } from '../../../rules/documentStatus';
import { findPossibleDuplicate } from '../../../rules/duplicates';
import { selectDocuments, selectToday, useAppSelector } from '../../../store';
import {
  describeDuplicate,
  type DuplicateNotice,
} from '../services/duplicateNotice';
import { describeLowConfidence } from '../services/verification';

export interface Notices {
  isUrgent: boolean;
  isScamFlagCleared: boolean;
  lowConfidenceMessage: string | null;
  duplicate: DuplicateNotice | null;
}

/** Returns the banners above the headline, or null when there are none. */
export function useNotices(
  document: Document,
  areValuesWithheld: boolean,
): Notices | null {
  const today = useAppSelector(selectToday);
  const documents = useAppSelector(selectDocuments);
  const duplicate = useMemo(
    () => findPossibleDuplicate(document, documents),
    [document, documents],
  );
  const isActionable = !document.done && !document.isSuspectedScam;

  const notices: Notices = {
    isUrgent: isActionable && document.isUrgent,
    isScamFlagCleared:
      isActionable && document.editedFields.includes('isSuspectedScam'),
    lowConfidenceMessage:
      needsVerification(document) && !areValuesWithheld
        ? describeLowConfidence(document)
        : null,
    duplicate: duplicate ? describeDuplicate(duplicate, today) : null,
  };
  return Object.values(notices).some(Boolean) ? notices : null;
}
