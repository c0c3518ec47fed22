// Runs in its own process, because a running process cannot change its time zone under Jest.
import { getDueState } from '../../src/rules/dueState';
import { getReminderTimes } from '../../src/rules/reminders';
import { getJapanDate } from '../../src/utils/calendarDate';
import { formatCountdown, formatFullDate } from '../../src/utils/formatDate';

// New York's clocks skip this time of day on this date.
const now = new Date('2027-03-14T02:30:00+09:00');
const deadline = '2027-03-21';
const today = getJapanDate(now);

console.log(
  JSON.stringify({
    today,
    dueState: getDueState({ deadline, done: false }, today),
    date: formatFullDate(deadline),
    countdown: formatCountdown(deadline, today),
    reminderTimes: getReminderTimes(deadline, 7, now),
  }),
);
