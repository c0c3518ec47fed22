import type { Document, Page, SourceField, SourceRegion } from '../api/types';
import { getCurrentInstallmentIndex } from './installments';

/** The page and region on which an extracted value is printed. */
export interface ValueSource {
  documentId: string;
  page: Page;
  region: SourceRegion;
}

/** With installments, only the current one's region matches. Null when the position is unknown. */
export function findValueSource(
  document: Document,
  field: SourceField,
): ValueSource | null {
  const isPerInstallment =
    document.installments.length > 0 && field !== 'transferDate';
  const installmentIndex = isPerInstallment
    ? getCurrentInstallmentIndex(document.installments)
    : null;
  const region = document.sourceRegions.find(
    candidate =>
      candidate.field === field &&
      (candidate.installmentIndex ?? null) === installmentIndex,
  );
  const page = document.pages.find(({ index }) => index === region?.pageIndex);
  return region && page ? { documentId: document.id, page, region } : null;
}

/** Returns the notice that `field` may differ from the printed value, or null if it is unedited. */
export function describeValueEdit(
  document: Document,
  field: SourceField,
): string | null {
  if (field === 'transferDate' || !document.editedFields.includes(field)) {
    return null;
  }
  const noun = field === 'deadline' ? 'date' : 'amount';
  // `editedFields` does not record which installment was edited.
  return document.installments.length > 0
    ? `You edited an instalment’s ${noun}`
    : `You edited this ${noun}`;
}
