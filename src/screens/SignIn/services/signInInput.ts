export const CODE_LENGTH = 6;

// One "@", then a domain with at least one dot, e.g. name@example.com.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/** Returns the address in its canonical form, or null if `input` is not an address. */
export function parseEmail(input: string): string | null {
  const email = input.normalize('NFKC').trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

/**
 * Returns the code after the field's text changes from `previousCode` to `input`.
 * A pasted code replaces any typed digits, and any key press clears a complete code,
 * which can still be on screen only because it failed.
 */
export function applyCodeInput(previousCode: string, input: string): string {
  const digits = input.normalize('NFKC').replace(/\D/g, '');
  const isAppendOrDelete =
    digits.startsWith(previousCode) || previousCode.startsWith(digits);
  const newDigits = isAppendOrDelete
    ? digits.slice(previousCode.length)
    : digits;
  const shouldReplace =
    previousCode.length === CODE_LENGTH || newDigits.length >= CODE_LENGTH;

  return (shouldReplace ? newDigits : digits).slice(0, CODE_LENGTH);
}
