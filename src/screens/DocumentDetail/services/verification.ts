import type { Document } from '../../../api/types';

export function isUnknownType({ documentType }: Document): boolean {
  return documentType === 'unknown';
}

function listMissingValues(document: Document): string[] {
  const { deadline, deadlineKind, amountYen, amountKind, isInformationOnly } =
    document;
  const isEmpty = deadline === null && amountYen === null && !isInformationOnly;
  const isDateMissing = isEmpty || (deadline === null && amountKind === 'due');
  const isAmountMissing =
    isEmpty || (amountYen === null && deadlineKind === 'pay');
  return [
    ...(isDateMissing ? ['a deadline'] : []),
    ...(isAmountMissing ? ['an amount'] : []),
  ];
}

/** Says why a low-confidence `document` needs checking. */
export function describeLowConfidence(document: Document): string {
  if (isUnknownType(document)) {
    return 'We did not recognise this kind of letter. Compare any date and amount with the original.';
  }
  const missingValues = listMissingValues(document);
  return missingValues.length > 0
    ? `We could not find ${missingValues.join(' or ')}. Check the original and add what it shows.`
    : 'Part of this letter was hard to read. Compare the date and amount with the original.';
}
