import Fuse, { type IFuseOptions } from 'fuse.js';

import type { Guide } from '../../../api/types';

const OPTIONS: IFuseOptions<Guide> = {
  keys: ['title', 'keywords', 'summary'],
  ignoreLocation: true,
  threshold: 0.25,
};

export function createGuideSearch(
  guides: readonly Guide[],
): (query: string) => readonly Guide[] {
  const index = new Fuse(guides, OPTIONS);
  return query =>
    query.trim() ? index.search(query).map(result => result.item) : guides;
}
