import { listKeyValues } from '../../../src/screens/DocumentDetail/services/keyValues';
import { createDocument, createInstallments } from '../../support/fixtures';

const NO_DEADLINE = { deadline: null, deadlineKind: 'none' };
const NO_AMOUNT = { amountYen: null, amountKind: 'none' };

function listValues(overrides) {
  return listKeyValues(createDocument(overrides), '2027-01-08');
}

test('a bill has its deadline with kind and countdown, then its amount', () => {
  expect(listValues({})).toMatchObject([
    {
      label: 'Deadline · Pay',
      value: 'Mon 1 Feb 2027',
      annotation: 'in 24 days',
      dueState: 'upcoming',
    },
    { label: 'Amount', value: '¥4,820' },
  ]);
});

test('a past debit date is not late', () => {
  const [debitDate] = listValues({
    ...NO_DEADLINE,
    amountKind: 'direct_debit',
    transferDate: '2027-01-05',
  });

  expect(debitDate).toMatchObject({
    label: 'Debit date',
    annotation: '3 days ago',
    dueState: 'noDeadline',
  });
});

test('a transfer date does not replace a deadline', () => {
  const keyValues = listValues({
    amountKind: 'refund',
    transferDate: '2027-03-01',
  });

  expect(keyValues.map(({ field }) => field)).toEqual([
    'deadline',
    'transferDate',
    'amountYen',
  ]);
});

test('the debit date is hidden once the amount is edited to be due', () => {
  expect(
    listValues({ transferDate: '2027-01-27' }).map(({ field }) => field),
  ).not.toContain('transferDate');
});

test.each([
  ['deadline', NO_DEADLINE],
  ['amountYen', NO_AMOUNT],
])('a bill lists its missing %s', (field, overrides) => {
  expect(listValues(overrides)).toContainEqual(
    expect.objectContaining({ field, value: null }),
  );
});

test('an information-only letter has no values', () => {
  expect(
    listValues({ ...NO_DEADLINE, ...NO_AMOUNT, isInformationOnly: true }),
  ).toEqual([]);
});

test('the amount names its installment', () => {
  const [, amount] = listValues({
    installments: createInstallments(['2027-02-01', '2027-03-01']),
  });

  expect(amount.annotation).toBe('Instalment 1 of 2');
});
