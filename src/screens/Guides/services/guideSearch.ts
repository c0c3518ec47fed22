import Fuse, { type Expression } from 'fuse.js';

import type { Guide } from '../../../api/types';
import { createQueryParser } from './guideQuery';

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

/** Forgives one wrong character from four characters on, and two from eight. */
const TYPO_THRESHOLD = 0.25;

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
  const parseQuery = createQueryParser(guides);

  return query => {
    const terms = parseQuery(query);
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
