import type { Document } from '../../../api/types';
import {
  normalizeSearchText,
  splitSearchTerms,
} from '../../../components/services/searchText';

function getSearchText(document: Document): string {
  const { titleEn, issuerEn, issuerJa, summaryEn, note } = document;
  return normalizeSearchText(
    [titleEn, issuerEn, issuerJa, summaryEn, note].join(' '),
  );
}

/** Returns the ready documents whose title, sender, summary or note contain every term of `query`. */
export function searchDocuments(
  documents: readonly Document[],
  query: string,
): Document[] {
  const terms = splitSearchTerms(query);

  return documents.filter(document => {
    const text = getSearchText(document);
    return (
      document.status === 'ready' && terms.every(term => text.includes(term))
    );
  });
}
