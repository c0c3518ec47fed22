import { isHiragana, toRomaji } from 'wanakana';

import type { Guide } from '../../../api/types';
import { splitSearchTerms } from '../../../components/services/searchText';
import { containsJapanese } from '../../../components/services/textRuns';

/** Function words of a typed question, such as "how do I renew my visa". */
const STOP_WORDS = new Set(
  'a an and are at can do does for how i in is my of on or the to what when where with'.split(
    ' ',
  ),
);

function splitWords(text: string): string[] {
  return splitSearchTerms(text.replace(/[?!,.]/g, ' '));
}

/** Japanese has no spaces, so a compound from a letter is split at the keywords that it contains. */
function splitCompound(
  term: string,
  japaneseKeywords: readonly string[],
): string[] {
  const parts = japaneseKeywords.filter(keyword => term.includes(keyword));
  return parts.length === 0 || parts.includes(term) ? [term] : parts;
}

/** Keywords spell a reading without long vowels: じゅうみんぜい (resident tax) is "juminzei". */
function romanizeReading(hiragana: string): string {
  return toRomaji(hiragana).replace(/([ou])u/g, '$1');
}

/** Fuse counts two swapped letters, as in "vsia", as two errors. */
function correctTransposition(
  term: string,
  vocabulary: ReadonlySet<string>,
): string {
  const transpositions = Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) +
      term[index + 1] +
      term[index] +
      term.slice(index + 2),
  );
  return [term, ...transpositions].find(word => vocabulary.has(word)) ?? term;
}

/** The returned function converts a typed query to search terms, spelled as in `guides`. */
export function createQueryParser(
  guides: readonly Guide[],
): (query: string) => string[] {
  const keywords = [...new Set(guides.flatMap(guide => guide.keywords))];
  const japaneseKeywords = keywords.filter(containsJapanese);
  const titles = guides.map(guide => guide.title);
  const vocabulary = new Set([...keywords, ...titles].flatMap(splitWords));

  function isReading(term: string): boolean {
    return isHiragana(term) && !vocabulary.has(term);
  }

  return query =>
    splitWords(query)
      .filter(term => !STOP_WORDS.has(term))
      .map(term => (isReading(term) ? romanizeReading(term) : term))
      .flatMap(term => splitCompound(term, japaneseKeywords))
      .map(term => correctTransposition(term, vocabulary));
}
