export const CODE_LENGTH = 6;

// One "@", then a domain with at least one dot, e.g. alex@example.com.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/** Returns the address in its canonical form, or null if `input` is not an address. */
export function parseEmail(input: string): string | null {
  const email = input.normalize('NFKC').trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}

function extractDigits(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '');
}

/** Keeps the first six digits of typed or pasted text. A string, so a leading zero survives. */
export function normalizeCode(input: string): string {
  return extractDigits(input).slice(0, CODE_LENGTH);
}

/** Applies the first edit after `rejectedCode`: only the newly entered digits remain. */
export function replaceRejectedCode(
  rejectedCode: string,
  input: string,
): string {
  const digits = extractDigits(input);
  const isAppendOrBackspace =
    digits.startsWith(rejectedCode) || digits === rejectedCode.slice(0, -1);
  return normalizeCode(
    isAppendOrBackspace ? digits.slice(rejectedCode.length) : digits,
  );
}
