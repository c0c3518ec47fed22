import { getDueState } from '../../src/rules/dueState';

const TODAY = '2027-01-08';

test.each([
  ['2027-01-07', 'overdue'],
  ['2027-01-08', 'dueSoon'],
  ['2027-01-15', 'dueSoon'],
  ['2027-01-16', 'upcoming'],
  [null, 'noDeadline'],
])('deadline=%s is %s', (deadline, expected) => {
  expect(getDueState({ deadline, done: false }, TODAY)).toBe(expected);
});

test('a done document is never overdue', () => {
  expect(getDueState({ deadline: '2026-01-01', done: true }, TODAY)).toBe(
    'done',
  );
});
