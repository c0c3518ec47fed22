import {
  getPayableYen,
  needsPastDueConfirmation,
  needsVerification,
} from '../../src/rules/documentStatus';
import { createDocument, createInstallments } from '../support/fixtures';

test.each([
  [{ confidence: 0.59 }, true],
  [{ confidence: 0.6 }, false],
  [{ confidence: 0.59, isVerified: true }, false],
])('needsVerification with %j is %s', (fields, expected) => {
  expect(needsVerification(createDocument(fields))).toBe(expected);
});

test.each([
  [{}, 4820],
  [{ done: true }, 0],
  [{ amountKind: 'direct_debit' }, 0],
  [{ amountKind: 'refund' }, 0],
  [{ amountKind: 'paid' }, 0],
])('getPayableYen with %j is %d', (fields, expected) => {
  expect(getPayableYen(createDocument(fields))).toBe(expected);
});

test.each([
  ['2027-01-07', false, true],
  ['2027-01-07', true, false],
  ['2027-01-08', false, false],
])(
  'needsPastDueConfirmation with dueDate=%s, isPastDueConfirmed=%s is %s',
  (dueDate, isPastDueConfirmed, expected) => {
    const document = createDocument({
      createdAt: '2027-01-08T00:00:00Z',
      installments: createInstallments([dueDate, '2027-03-01']),
      isPastDueConfirmed,
    });

    expect(needsPastDueConfirmation(document)).toBe(expected);
  },
);
