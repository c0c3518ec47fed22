import Fuse, { type Expression } from 'fuse.js';

import type { Guide } from '../../../api/types';
import { splitSearchTerms } from '../../../components/services/searchText';
import { containsJapanese } from '../../../components/services/textRuns';

/** Function words of a typed question, such as "how do I renew my visa". */
const STOP_WORDS = new Set(
  'a an and are at can do does for how i in is my of on or the to what when where with'.split(
    ' ',
  ),
);

const HEADLINE_KEYS = [
  { name: 'title', weight: 6 },
  { name: 'topic', weight: 2 },
  { name: 'keywords', weight: 2 },
  { name: 'summary', weight: 1 },
];
const BODY_KEYS = [{ name: 'bodyMarkdown', weight: 1 }];

const MATCH_OPTIONS = {
  ignoreLocation: true,
  ignoreDiacritics: true,
  ignoreFieldNorm: true,
};

/** Forgives one wrong character from four characters on, and two from seven. */
const TYPO_THRESHOLD = 0.3;

/** Japanese has no spaces, so a compound from a letter is split at the keywords that it contains. */
function splitCompound(
  term: string,
  japaneseKeywords: readonly string[],
): string[] {
  const parts = japaneseKeywords.filter(keyword => term.includes(keyword));
  return parts.length === 0 || parts.includes(term) ? [term] : parts;
}

/** Returns, for each of `terms`, the condition that one of `keys` matches it. */
function buildConditions(
  terms: readonly string[],
  keys: readonly { name: string }[],
): Expression[] {
  return terms.map(term => ({
    $or: keys.map(({ name }) => ({ [name]: term })),
  }));
}

/** Indexes `guides`. The returned function gives the best match first, or all for a blank query. */
export function createGuideSearch(
  guides: readonly Guide[],
): (query: string) => readonly Guide[] {
  const headlineIndex = new Fuse(guides, {
    ...MATCH_OPTIONS,
    keys: HEADLINE_KEYS,
    threshold: TYPO_THRESHOLD,
  });
  // Exact, because almost any word has a near match somewhere in a long text.
  const bodyIndex = new Fuse(guides, {
    ...MATCH_OPTIONS,
    keys: BODY_KEYS,
    threshold: 0,
  });
  const japaneseKeywords = [
    ...new Set(guides.flatMap(guide => guide.keywords)),
  ].filter(containsJapanese);

  return query => {
    const terms = splitSearchTerms(query.replace(/[?!,.]/g, ' '))
      .filter(term => !STOP_WORDS.has(term))
      .flatMap(term => splitCompound(term, japaneseKeywords));
    if (terms.length === 0) {
      return guides;
    }

    const results = [
      ...headlineIndex.search({ $or: buildConditions(terms, HEADLINE_KEYS) }),
      ...bodyIndex.search({ $and: buildConditions(terms, BODY_KEYS) }),
    ];

    return [...new Set(results.map(result => result.item))];
  };
}
