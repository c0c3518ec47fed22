import { formatCountdown, formatShortDate } from '../../src/utils/formatDate';

const TODAY = '2027-01-08';

test.each([
  ['2027-02-01', 'Mon 1 Feb'],
  ['2026-12-28', 'Mon 28 Dec 2026'],
])('the short form of %s is "%s"', (date, expected) => {
  expect(formatShortDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-05', '3 days late'],
  ['2027-01-07', '1 day late'],
  ['2027-01-08', 'today'],
  ['2027-01-09', 'tomorrow'],
  ['2027-01-12', 'in 4 days'],
])('the countdown to %s is "%s"', (date, expected) => {
  expect(formatCountdown(date, TODAY)).toBe(expected);
});
