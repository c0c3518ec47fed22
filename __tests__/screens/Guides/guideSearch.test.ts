/** @jest-environment node */
import fc from 'fast-check';

import { createGuideSearch } from '../../../src/screens/Guides/services/guideSearch';
import { readShippedGuides } from '../../support/readShippedGuides';

const guides = readShippedGuides();
const searchGuides = createGuideSearch(guides);

test.each([
  ['visa', 'renewing-period-of-stay'],
  ['vsia', 'renewing-period-of-stay'],
  ['pention', 'national-pension'],
  ['penison', 'national-pension'],
  ['moving', 'moving-in'],
  ['lost card', 'lost-residence-card'],
  ['helth insurence', 'national-health-insurance'],
  ['How do I pay my tax?', 'resident-tax'],
  ['jūminzei', 'resident-tax'],
  // "pension"
  ['年金', 'national-pension'],
  // "pension" and "resident tax", in hiragana
  ['ねんきん', 'national-pension'],
  ['じゅうみんぜい', 'resident-tax'],
  // "My Number", in half-width kana
  ['ﾏｲﾅﾝﾊﾞｰ', 'my-number'],
  // "national pension contribution payment slip"
  ['国民年金保険料納付書', 'national-pension'],
])('%p finds %s among the first three', (query, expectedSlug) => {
  const slugs = searchGuides(query).map(guide => guide.slug);

  expect(slugs.slice(0, 3)).toContain(expectedSlug);
});

test('a word that appears only in a body is found', () => {
  const guide = { ...guides[0], bodyMarkdown: 'Bring an umbrella.' };

  expect(createGuideSearch([guide, guides[1]])('umbrella')).toEqual([guide]);
});

test('a blank query lists every guide in order', () => {
  expect(searchGuides('  ')).toEqual(guides);
});

test.each(['zebra', 'parking'])(
  'the unrelated word %p finds nothing',
  query => {
    expect(searchGuides(query)).toEqual([]);
  },
);

test('no query lists a guide twice', () => {
  fc.assert(
    fc.property(fc.string(), query => {
      const matches = searchGuides(query);

      expect(new Set(matches).size).toBe(matches.length);
    }),
    { seed: 1, numRuns: 30 },
  );
});
