import { addDays, getReminderTimes } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { WATER_BILL_PHOTO } from '../support/photos';
import { createTaxNotice, WATER_BILL } from '../support/seeds';
import type { TestAccount } from '../support/testAccount';

async function fetchReminderTimes(
  account: TestAccount,
  state: 'scheduled' | 'cancelled',
): Promise<Date[]> {
  const [{ reminders }] = await account.fetchDocuments();
  return reminders
    .filter(reminder => reminder.state === state)
    .map(({ fireAt }) => new Date(fireAt));
}

test(
  'a saved deadline schedules reminders at 09:00 Japan time, and done cancels them',
  { tag: '@acceptance-07' },
  async ({ account, app, phone }) => {
    const { deadline: yesterday } = await account.addDocument({ deadline: -1 });
    const deadline = addDays(yesterday, 11);
    const expectedTimes = getReminderTimes(deadline, 3);
    await app.signIn();
    await app.tapButton('Settings');
    // 3 days is the default, so the test leaves it first.
    await app.selectOption('7 days');
    await app.selectOption('3 days');
    await app.tapButton('Back');
    await app.openDocument();

    await app.tapButton('Edit');
    await app.pickDeadline(deadline);
    await app.tapButton('Save');
    await expect
      .poll(() => fetchReminderTimes(account, 'scheduled'))
      .toEqual(expectedTimes);
    await expect
      .poll(() => phone.getNotificationTimes())
      .toEqual(expectedTimes);

    await app.tapButton('Mark done');
    await expect
      .poll(() => fetchReminderTimes(account, 'cancelled'))
      .toEqual(expectedTimes);
    await expect.poll(() => phone.getNotificationTimes()).toEqual([]);
  },
);

test('a new lead time in the reminder sheet moves the reminders', async ({
  account,
  app,
  phone,
}) => {
  const { deadline } = await account.addDocument();
  await app.signIn();
  await app.openDocument();

  await app.tapButton(/^Reminder set for/);
  await app.selectOption(/^7 days before/);
  await app.tapDialogButton('Save reminder');

  const expectedTimes = getReminderTimes(deadline, 7);
  await expect
    .poll(() => fetchReminderTimes(account, 'scheduled'))
    .toEqual(expectedTimes);
  await expect.poll(() => phone.getNotificationTimes()).toEqual(expectedTimes);
});

test('an installment paid offline leaves only the later reminders', async ({
  account,
  app,
  phone,
}) => {
  const { installments } = await account.addDocument(createTaxNotice(10));
  await app.signIn();
  await app.openDocument();
  await phone.goOffline();

  await app.toggleCheckbox(/^Instalment 1/);

  await expect
    .poll(() => phone.getNotificationTimes())
    .toEqual(
      installments
        .slice(1)
        .flatMap(({ dueDate }) => getReminderTimes(dueDate, 3)),
    );
});

test('switching notifications off cancels the reminders', async ({
  account,
  app,
  phone,
}) => {
  await account.addDocument();
  await app.signIn();
  await expect.poll(() => phone.getNotifications()).toHaveLength(2);

  await app.tapButton('Settings');
  await app.getByRole('switch', 'Notifications').click();

  await expect.poll(() => phone.getNotifications()).toEqual([]);
  await expect
    .poll(() => fetchReminderTimes(account, 'cancelled'))
    .toHaveLength(2);
});

test('a phone with a push token leaves the reminders to the server', async ({
  account,
  app,
  phone,
}) => {
  await account.addDocument();
  await phone.updateSettings({ pushToken: 'present' });

  await app.signIn();

  await expect
    .poll(() => account.fetchProfile())
    .toMatchObject({ hasPushToken: true });
  await expect.poll(() => phone.getNotifications()).toEqual([]);
  expect(await fetchReminderTimes(account, 'scheduled')).toHaveLength(2);
});

test('tapping a notification opens its document', async ({
  account,
  app,
  phone,
}) => {
  await account.addDocuments([{}, WATER_BILL]);
  await app.signIn();
  await expect.poll(() => phone.getNotifications()).not.toEqual([]);
  const [soonestNotification] = await phone.getNotifications();

  await phone.tapNotification(soonestNotification.documentId);

  await expect(app.getHeading('Water bill')).toBeVisible();
});

test('permission is requested at the first deadline, not at launch', async ({
  account,
  app,
  phone,
}) => {
  await account.overrideNextScan({ outcome: 'succeed' });
  await app.signIn();
  await expect(app.getHeading('No documents yet')).toBeVisible();
  expect(await phone.getNotificationPermission()).toBe('undetermined');

  await app.submitPhotos([WATER_BILL_PHOTO]);
  await app.waitForScanResult();

  await expect.poll(() => phone.getNotificationPermission()).toBe('granted');
});

test('a denied permission shows "Off in system settings"', async ({
  account,
  app,
  phone,
}) => {
  await account.addDocument();
  await phone.updateSettings({ notificationPrompt: 'deny' });
  await app.signIn();
  await app.openDocument();

  await app.tapButton('Set a reminder');

  await expect(app.getText('Off in system settings')).toBeVisible();
});
