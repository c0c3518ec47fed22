import { findPossibleDuplicate } from '../../src/rules/duplicates';
import { createDocument, createInstallments } from '../support/fixtures';

const bill = createDocument({
  id: 'bill',
  issuerJa: '青葉市',
  amountYen: 9000,
});

test.each([
  ['a rescan', {}],
  ['a demand with a new deadline', { deadline: '2027-03-01' }],
  ['a letter from a department of the issuer', { issuerJa: '青葉市 納税課' }],
  ['a paid copy with the same deadline', { done: true }],
  [
    'a notice with an unpaid installment of that amount',
    { amountYen: 9500, installments: createInstallments(['2027-03-01']) },
  ],
])('%s may be the same bill', (_name, fields) => {
  const other = { ...bill, id: 'other', ...fields };

  expect(findPossibleDuplicate(bill, [bill, other])).toBe(other);
});

test.each([
  ['another amount', { amountYen: 4000 }],
  ['another issuer', { issuerJa: '青葉ガス' }],
  ['an unread issuer', { issuerJa: '' }],
  ["last month's paid bill", { done: true, deadline: '2027-01-01' }],
])('%s is a different bill', (_name, fields) => {
  const other = { ...bill, id: 'other', ...fields };

  expect(findPossibleDuplicate(bill, [bill, other])).toBeUndefined();
});

test('two letters without an amount are not duplicates', () => {
  const notice = { ...bill, amountYen: null };

  expect(
    findPossibleDuplicate(notice, [{ ...notice, id: 'other' }]),
  ).toBeUndefined();
});
