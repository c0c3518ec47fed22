import { execFileSync } from 'node:child_process';

test.each(['Asia/Tokyo', 'America/New_York', 'Pacific/Auckland'])(
  'a phone set to %s shows dates in Japan time',
  timeZone => {
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('../support/printDateResults')],
      { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
    );

    expect(JSON.parse(output)).toEqual({
      today: '2027-03-14',
      dueState: 'dueSoon',
      date: 'Sun 21 Mar 2027',
      countdown: 'in 7 days',
      reminderTimes: ['2027-03-14T00:00:00.000Z', '2027-03-21T00:00:00.000Z'],
    });
  },
);
