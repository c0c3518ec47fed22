export const CONFIRMATION_WORD = 'DELETE';

/** Accepts full-width letters and the space that a keyboard suggestion appends. */
export function isDeletionConfirmed(input: string): boolean {
  return input.normalize('NFKC').trim() === CONFIRMATION_WORD;
}
