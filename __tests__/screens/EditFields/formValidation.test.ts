import { validateForm } from '../../../src/screens/EditFields/services/formValidation';
import { createFormValues } from '../../../src/screens/EditFields/services/formValues';
import { createDocument } from '../../support/fixtures';

function listInvalidFields(change, isInstallment = false) {
  const errors = validateForm(
    { ...createFormValues(createDocument()), ...change },
    isInstallment,
  );
  return Object.keys(errors).filter(field => errors[field] !== null);
}

test.each([
  ['the first allowed date', { deadline: '2000-01-01' }],
  ['the last allowed date', { deadline: '2100-12-31' }],
  ['no deadline', { deadline: null, deadlineKind: 'none' }],
  ['an amount of 0', { amount: '0' }],
  ['the largest amount', { amount: '99,999,999' }],
  ['no amount', { amount: ' ' }],
  ['a title of 120 code points', { title: '𠮷'.repeat(120) }],
])('accepts %s', (_description, change) => {
  expect(listInvalidFields(change)).toEqual([]);
});

test.each([
  ['a date before 2000', { deadline: '1999-12-31' }],
  ['a date after 2100', { deadline: '2101-01-01' }],
  ['a date that does not exist', { deadline: '2027-02-29' }],
  ['a kind without a date', { deadline: null }],
  ['a date without a kind', { deadlineKind: 'none' }],
  ['a fractional amount', { amount: '12.5' }],
  ['a blank title', { title: '  ' }],
  ['a title over 120 characters', { title: 'a'.repeat(121) }],
  ['a note over 2,000 characters', { note: 'a'.repeat(2001) }],
])('rejects %s', (_description, change) => {
  expect(listInvalidFields(change)).toEqual(Object.keys(change));
});

test('requires an amount for an installment', () => {
  expect(listInvalidFields({ amount: '' }, true)).toEqual(['amount']);
});
