import fc from 'fast-check';

import { splitTextRuns } from '../../src/components/services/textRuns';

test('separates a Japanese term from the English around it', () => {
  expect(splitTextRuns('Your card (在留カード) expires')).toEqual([
    { text: 'Your card (', isJapanese: false },
    { text: '在留カード', isJapanese: true },
    { text: ') expires', isJapanese: false },
  ]);
});

test('the runs of any text join back into that text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const runs = splitTextRuns(text);

      expect(runs.map(run => run.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
