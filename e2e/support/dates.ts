// Independent of src/utils, so that a fault there cannot also shift the expected values.

const DAY_MS = 24 * 60 * 60 * 1000;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** "2027-02-01" gives "Mon 1 Feb". */
export function formatDay(date: string): string {
  const [weekday, day, month] = new Date(date).toUTCString().split(/,? /);
  return `${weekday} ${Number(day)} ${month}`;
}

/** Returns 09:00 Japan time, `leadDays` before `deadline` and on the day. */
export function getReminderTimes(deadline: string, leadDays: number): Date[] {
  return [addDays(deadline, -leadDays), deadline].map(
    date => new Date(`${date}T09:00:00+09:00`),
  );
}
