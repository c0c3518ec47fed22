interface TextRun {
  text: string;
  isJapanese: boolean;
}

// CJK punctuation, kana, kanji and full-width forms, e.g. 在留カード (residence card).
const JAPANESE_RUN_PATTERN = /([\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]+)/;

export function containsJapanese(text: string): boolean {
  return JAPANESE_RUN_PATTERN.test(text);
}

/** Splits `text` into consecutive Japanese and non-Japanese runs. */
export function splitTextRuns(text: string): TextRun[] {
  return text
    .split(JAPANESE_RUN_PATTERN)
    .filter(part => part !== '')
    .map(part => ({ text: part, isJapanese: containsJapanese(part) }));
}
