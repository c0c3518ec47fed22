import { listLeadTimeOptions } from '../../../src/screens/DocumentDetail/services/reminderSchedule';

function listDateLabels(now) {
  return listLeadTimeOptions('2027-02-01', new Date(now)).map(({ dateLabel }) =>
    dateLabel.replace(/\s/g, ' '),
  );
}

test('each lead time shows the date that it produces', () => {
  expect(listDateLabels('2027-01-08T12:00+09:00')).toEqual([
    'Sun 31 Jan',
    'Fri 29 Jan',
    'Mon 25 Jan',
  ]);
});

test('a lead time is available until 09:00 Japan time on its day', () => {
  expect(listDateLabels('2027-01-29T08:59+09:00')).toEqual([
    'Sun 31 Jan',
    'Fri 29 Jan',
    'Already past',
  ]);
});

test('a lead time is past from 09:00 Japan time on its day', () => {
  expect(listDateLabels('2027-01-29T09:00+09:00')).toEqual([
    'Sun 31 Jan',
    'Already past',
    'Already past',
  ]);
});
