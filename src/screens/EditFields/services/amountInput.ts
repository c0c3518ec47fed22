const MAX_AMOUNT_YEN = 99_999_999;

// Full-width forms, such as "１２，０００" and "￥". NFKC on the whole text would also read "12²" as 122.
const FULL_WIDTH_PATTERN = /[\uff01-\uffe5]/g;

// Plain or thousands-grouped digits, with an optional yen sign before or 円 (yen) after: "¥12,000", "12000円".
const AMOUNT_PATTERN = /^(?:¥\s*)?(\d+|\d{1,3}(?:[,\s]\d{3})+)\s*(?:円|yen)?$/i;

/** Returns the whole yen in `text`, or null if it is not an amount from 0 to 99,999,999. */
export function parseAmountInput(text: string): number | null {
  const normalizedText = text
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .trim();
  const match = AMOUNT_PATTERN.exec(normalizedText);
  if (match === null) {
    return null;
  }
  const amountYen = Number(match[1].replace(/\D/g, ''));
  return amountYen <= MAX_AMOUNT_YEN ? amountYen : null;
}
