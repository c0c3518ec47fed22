import { describeRow } from '../../../src/screens/Tracker/services/rowContent';
import { createDocument, createInstallments } from '../../support/fixtures';

const describeDocument = fields =>
  describeRow(createDocument(fields), '2027-01-08');

test.each([
  ['Pay by Mon 1 Feb', {}],
  ['Check by Mon 1 Feb', { amountKind: 'direct_debit' }],
  ['Visit by Mon 1 Feb', { deadlineKind: 'visit' }],
  ['Was due Mon 28 Dec 2026', { deadline: '2026-12-28', done: true }],
  [
    'Debit Wed 27 Jan',
    { deadline: null, amountKind: 'direct_debit', transferDate: '2027-01-27' },
  ],
  ['Scanned Thu 7 Jan', { deadline: null, createdAt: '2027-01-06T15:30:00Z' }],
])('the date line reads %p', (expected, fields) => {
  expect(describeDocument(fields).date).toBe(expected);
});

test.each([
  ['2027-01-05', '3 days late'],
  ['2027-01-12', 'in 4 days'],
  ['2027-02-01', null],
])('the deadline %s has the countdown %p', (deadline, expected) => {
  expect(describeDocument({ deadline }).countdown).toBe(expected);
});

test.each([
  [undefined, {}],
  ['Possible scam', { isSuspectedScam: true, confidence: 0.3 }],
  ['Please verify', { confidence: 0.59, amountKind: 'direct_debit' }],
  [undefined, { confidence: 0.3, isVerified: true }],
  ['Urgent', { isUrgent: true }],
  ['Urgent · Please verify', { isUrgent: true, confidence: 0.3 }],
  [
    'Already paid?',
    { installments: createInstallments(['2026-11-02', '2027-02-01']) },
  ],
  [
    'Instalment 1 of 2',
    { installments: createInstallments(['2027-02-01', '2027-03-01']) },
  ],
  [
    '2 instalments due',
    {
      isPastDueConfirmed: true,
      installments: createInstallments([
        '2026-11-02',
        '2027-01-12',
        '2027-03-01',
      ]),
    },
  ],
  ['Direct debit', { amountKind: 'direct_debit' }],
  ['To receive', { amountKind: 'refund' }],
])('the annotation is %p for %j', (expected, fields) => {
  expect(describeDocument(fields).annotation?.text).toBe(expected);
});

test('a refund is shown as money coming in', () => {
  expect(describeDocument({ amountKind: 'refund' }).amount).toEqual({
    text: '+¥4,820',
    color: 'success',
  });
});

test('a suspected scam does not show the sender that it claims', () => {
  expect(describeDocument({ isSuspectedScam: true }).sender).toBe(
    'Unverified sender',
  );
});
