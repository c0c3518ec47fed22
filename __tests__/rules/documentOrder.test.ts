import fc from 'fast-check';

import { sortDocuments } from '../../src/rules/documentOrder';
import { createDocument } from '../support/fixtures';

const expected = [
  { id: 'oldest overdue', deadline: '2026-11-30' },
  { id: 'newest overdue', deadline: '2027-01-07' },
  { id: 'due soon', deadline: '2027-01-11' },
  { id: 'upcoming', deadline: '2027-01-28' },
  { id: 'newest undated', deadline: null, createdAt: '2027-01-07T00:00:00Z' },
  { id: 'oldest undated', deadline: null, createdAt: '2026-12-01T00:00:00Z' },
  { id: 'done last', done: true, doneAt: '2027-01-06T00:00:00Z' },
  { id: 'done first', done: true, doneAt: '2027-01-02T00:00:00Z' },
].map(createDocument);

test('every permutation sorts into Tracker order', () => {
  const permutations = fc.shuffledSubarray(expected, {
    minLength: expected.length,
  });

  fc.assert(
    fc.property(permutations, documents => {
      expect(sortDocuments(documents)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
