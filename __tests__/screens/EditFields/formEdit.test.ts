import { createFormEdit } from '../../../src/screens/EditFields/services/formEdit';
import {
  changeFormValues,
  createFormValues,
} from '../../../src/screens/EditFields/services/formValues';
import { createDocument, createInstallments } from '../../support/fixtures';

function createEdit(change, overrides = {}) {
  const document = createDocument(overrides);
  return createFormEdit(
    document,
    changeFormValues(createFormValues(document), change),
  );
}

test('the same values in another notation are no change', () => {
  expect(
    createEdit({ title: ' Water bill ', amount: '４，８２０円', note: ' ' }),
  ).toEqual({});
});

test('holds only the changed field', () => {
  expect(createEdit({ amount: '¥12,000' })).toEqual({ amountYen: 12000 });
});

test.each([{ deadline: null }, { deadlineKind: 'none' }])(
  '%p clears the date and its kind',
  change => {
    expect(createEdit(change)).toEqual({
      deadline: null,
      deadlineKind: 'none',
    });
  },
);

test('an empty amount clears the amount and its kind', () => {
  expect(createEdit({ amount: '' })).toEqual({
    amountYen: null,
    amountKind: 'none',
  });
});

test('an empty note clears the note', () => {
  expect(createEdit({ note: '' }, { note: 'Ask the landlord' })).toEqual({
    note: null,
  });
});

test('a first amount is due by default', () => {
  expect(
    createEdit({ amount: '500' }, { amountYen: null, amountKind: 'none' }),
  ).toEqual({ amountYen: 500, amountKind: 'due' });
});

test('the first date of a bill is a payment deadline', () => {
  expect(
    createEdit(
      { deadline: '2027-03-01' },
      { deadline: null, deadlineKind: 'none' },
    ),
  ).toEqual({ deadline: '2027-03-01', deadlineKind: 'pay' });
});

test('with installments, names the current row by id', () => {
  const [first, second] = createInstallments(['2027-01-04', '2027-02-01']);
  const installments = [{ ...first, paid: true }, second];

  const edit = createEdit(
    { amount: '9500', title: 'Tax' },
    { installments, amountYen: 9000 },
  );

  expect(edit).toEqual({
    titleEn: 'Tax',
    installments: [{ id: second.id, amountYen: 9500 }],
  });
});
