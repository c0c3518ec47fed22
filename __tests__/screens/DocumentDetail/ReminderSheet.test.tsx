import { screen, waitFor } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import { createInstallments } from '../../support/fixtures';
import { openDocument } from '../../support/openDocument';
import { pressControl } from '../../support/renderApp';

const BILL = { deadline: '2099-02-10' };

test('a saved lead time moves the reminder', async () => {
  const { server } = await openDocument(BILL);
  await pressControl('Reminder set for Sat 7 Feb 2099');
  await pressControl(/7 days before/, 'radio');

  await pressControl('Save reminder');

  expect(
    await screen.findByLabelText('Reminder set for Tue 3 Feb 2099'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(server.account.reminderLeadDays).toBe(7));
});

test('the switch turns off the reminders of this document', async () => {
  const { waitForSentEdit } = await openDocument(BILL);
  await pressControl(/^Reminder set/);
  await pressControl(/Remind me/, 'switch');

  await pressControl('Save reminder');

  expect(await waitForSentEdit()).toEqual({ remindersOn: false });
});

test('closing the sheet discards its changes', async () => {
  await openDocument(BILL);
  await pressControl(/^Reminder set/);
  await pressControl(/Remind me/, 'switch');

  await pressControl('Close');
  await pressControl(/^Reminder set/);

  expect(screen.getByRole('switch', { name: /Remind me/ })).toBeChecked();
});

test('account notifications can be turned on from the sheet', async () => {
  const { server } = await openDocument(BILL, {
    account: { notificationsOn: false },
  });
  await pressControl('Set a reminder');

  await pressControl('Turn on notifications');

  await waitFor(() => expect(server.account.notificationsOn).toBe(true));
});

test('a denied permission links to the system settings', async () => {
  const platform = createTestPlatform();
  platform.localNotifications.getPermissionStatus.mockResolvedValue('denied');
  await openDocument(BILL, { platform });
  await pressControl('Set a reminder');

  await pressControl('Open Settings');

  expect(screen.getByText('Off in system settings')).toBeOnTheScreen();
  expect(platform.systemLinks.openAppSettings).toHaveBeenCalled();
});

test('an overdue installment shows the reminder of the next one', async () => {
  await openDocument({
    deadline: '2020-01-31',
    installments: createInstallments(['2020-01-31', BILL.deadline]),
  });

  expect(
    await screen.findByLabelText('Reminder set for Sat 7 Feb 2099'),
  ).toBeOnTheScreen();
});

test('an overdue document offers no reminder', async () => {
  await openDocument({ deadline: '2020-01-31' });

  await screen.findByText('Mark done');
  expect(screen.queryByText('Set a reminder')).toBeNull();
});
