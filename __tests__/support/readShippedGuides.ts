import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';

import type { Guide } from '../../src/api/types';

const GUIDE_DIRECTORY = path.join(__dirname, '../../server/guides');

/** Reads the guides that the server publishes, in the shape of `GET /guides`. */
export function readShippedGuides(): Guide[] {
  return readdirSync(GUIDE_DIRECTORY)
    .map(fileName => {
      const content = readFileSync(
        path.join(GUIDE_DIRECTORY, fileName),
        'utf8',
      );
      const [, frontMatter, bodyMarkdown] = content.split(/^---$/m);
      const slug = path.basename(fileName, '.md');
      return {
        id: slug,
        slug,
        sourceDate: null,
        // The failsafe schema keeps a keyword such as 188 a string, as the server does.
        ...parse(frontMatter, { schema: 'failsafe' }),
        bodyMarkdown,
      };
    })
    .sort((first, second) => first.sortOrder - second.sortOrder);
}
