/** Folds case, character width and the curly apostrophes that phone keyboards type. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'");
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}
