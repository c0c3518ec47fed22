import vectors from '../../server/tests/vectors/reminder-times.json';
import {
  getReminderTimes,
  planLocalReminders,
} from '../../src/rules/reminders';
import { addCalendarDays } from '../../src/utils/calendarDate';
import {
  createAccount,
  createDocument,
  createInstallments,
} from '../support/fixtures';

const NOW = new Date('2027-01-08T00:00:00Z');
const account = createAccount();

test.each(vectors)('$name', ({ deadline, leadDays, now, expected }) => {
  expect(getReminderTimes(deadline, leadDays, new Date(now))).toEqual(
    expected.map(time => new Date(time)),
  );
});

test('40 open documents yield the 20 soonest reminders', () => {
  const documents = Array.from({ length: 40 }, (_, index) =>
    createDocument({
      id: String(index),
      deadline: addCalendarDays('2027-02-01', index * 7),
    }),
  );

  const reminders = planLocalReminders(documents.toReversed(), account, NOW);

  expect(reminders.map(({ documentId }) => documentId)).toEqual(
    documents.slice(0, 10).flatMap(({ id }) => [id, id]),
  );
});

test('a reminder states the action as of the day it fires', () => {
  const reminders = planLocalReminders([createDocument()], account, NOW);

  expect(reminders.map(({ body }) => body)).toEqual([
    'Pay by Mon 1 Feb.',
    'Pay today.',
  ]);
});

test.each(['direct_debit', 'paid'])(
  'a reminder does not say to pay an amount of kind %s',
  amountKind => {
    const document = createDocument({ amountKind });

    const [reminder] = planLocalReminders([document], account, NOW);

    expect(reminder.body).toBe('Check by Mon 1 Feb.');
  },
);

test('an overdue installment does not hide the reminders of the next', () => {
  const document = createDocument({
    deadline: '2026-12-25',
    installments: createInstallments(['2026-12-25', '2027-02-01']),
  });

  const [reminder] = planLocalReminders([document], account, NOW);

  expect(reminder.body).toBe('Pay by Mon 1 Feb.');
});

test('a reminder for an unverified document states the doubt', () => {
  const document = createDocument({ confidence: 0.4 });

  const [reminder] = planLocalReminders([document], account, NOW);

  expect(reminder.body).toContain('Please verify');
});

test.each([{ done: true }, { remindersOn: false }, { deadline: null }])(
  'a document with %j has no reminder',
  fields => {
    expect(planLocalReminders([createDocument(fields)], account, NOW)).toEqual(
      [],
    );
  },
);

test('an account with notifications off has no reminder', () => {
  const mutedAccount = createAccount({ notificationsOn: false });

  expect(planLocalReminders([createDocument()], mutedAccount, NOW)).toEqual([]);
});
