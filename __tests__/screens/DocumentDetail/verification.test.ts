import { describeLowConfidence } from '../../../src/screens/DocumentDetail/services/verification';
import { createDocument } from '../../support/fixtures';

test.each([
  ['Part of this letter was hard to read.', {}],
  ['We did not recognise this kind of letter.', { documentType: 'unknown' }],
  ['We could not find a deadline.', { deadline: null, deadlineKind: 'none' }],
  ['We could not find an amount.', { amountYen: null, amountKind: 'none' }],
  [
    'We could not find a deadline or an amount.',
    { deadline: null, amountYen: null },
  ],
])('gives the reason "%s"', (expectedReason, overrides) => {
  expect(describeLowConfidence(createDocument(overrides))).toContain(
    expectedReason,
  );
});
