import type { Document } from '../api/types';
import { isOpenDocument } from './documentStatus';

function normalizeIssuer(issuerJa: string): string {
  return issuerJa.normalize('NFKC').replace(/\s/g, '');
}

// A demand letter often adds a department to the name on the original bill.
function hasSameIssuer(first: Document, second: Document): boolean {
  const firstIssuer = normalizeIssuer(first.issuerJa);
  const secondIssuer = normalizeIssuer(second.issuerJa);
  return (
    firstIssuer !== '' &&
    secondIssuer !== '' &&
    (firstIssuer.includes(secondIssuer) || secondIssuer.includes(firstIssuer))
  );
}

// A single payment slip can repeat any unpaid installment of a yearly notice.
function getOpenAmounts(document: Document): number[] {
  if (document.installments.length > 0) {
    return document.installments
      .filter(installment => !installment.paid)
      .map(installment => installment.amountYen);
  }
  return document.amountYen === null ? [] : [document.amountYen];
}

function isSameDebt(document: Document, other: Document): boolean {
  const amounts = getOpenAmounts(document);
  if (isOpenDocument(other)) {
    return getOpenAmounts(other).some(amount => amounts.includes(amount));
  }
  // A rescan of a paid bill risks a second payment. The deadline tells it from
  // next month's bill for the same fixed fee.
  return (
    other.amountYen !== null &&
    other.amountYen === document.amountYen &&
    other.deadline !== null &&
    other.deadline === document.deadline
  );
}

/** Returns another document that may be the same bill as the open `document`. */
export function findPossibleDuplicate(
  document: Document,
  documents: readonly Document[],
): Document | undefined {
  if (!isOpenDocument(document)) {
    return undefined;
  }
  return documents.find(
    other =>
      other.id !== document.id &&
      isSameDebt(document, other) &&
      hasSameIssuer(document, other),
  );
}
