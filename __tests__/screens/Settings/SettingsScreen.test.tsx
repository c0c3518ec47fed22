import { screen, waitFor } from '@testing-library/react-native';

import { createTestPlatform } from '../../support/createTestPlatform';
import {
  enterText,
  PREMIUM_ACCOUNT,
  pressControl,
  renderSignedInApp,
} from '../../support/renderApp';

async function renderSettings(options = {}) {
  const context = await renderSignedInApp(options);
  await screen.findByText('No documents yet');
  await pressControl('Settings');
  return context;
}

async function deleteAccount() {
  await pressControl('Delete account');
  await enterText('Type DELETE to confirm', 'DELETE ');
  await pressControl('Delete');
}

test.each([
  ['Renews', true],
  ['Ends', false],
])(
  'a subscription shows %p with its date in Japan time',
  async (label, willRenew) => {
    await renderSettings({
      account: {
        ...PREMIUM_ACCOUNT,
        subscription: { planId: 'monthly', willRenew },
      },
    });

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText('Sun 8 Feb 2099')).toBeOnTheScreen();
  },
);

test.each([
  ['premium', PREMIUM_ACCOUNT],
  ['free', {}],
])(
  '"Manage subscription" opens the page of the store on the %s plan',
  async (_plan, account) => {
    const { platform } = await renderSettings({ account });

    await pressControl('Manage subscription');

    expect(platform.systemLinks.openUrl).toHaveBeenCalledWith(
      'https://store.test/subscriptions',
    );
  },
);

test.each([
  ['7 days', 'radio', { reminderLeadDays: 7 }],
  ['Notifications', 'switch', { notificationsOn: false }],
])(
  'pressing %p is saved to the account',
  async (name, role, expectedFields) => {
    const { server } = await renderSettings();

    await pressControl(name, role);

    await waitFor(() => expect(server.account).toMatchObject(expectedFields));
  },
);

test('denied notifications show as off in system settings', async () => {
  const platform = createTestPlatform();
  platform.localNotifications.getPermissionStatus.mockResolvedValue('denied');

  await renderSettings({ platform });

  expect(
    screen.getByRole('switch', { name: /Off in system settings/ }),
  ).not.toBeChecked();
});

test('sign-out returns to Welcome', async () => {
  await renderSettings();

  await pressControl('Sign out');

  expect(await screen.findByText('Sign in by e-mail code')).toBeOnTheScreen();
});

test('sign-out first warns about unsent edits', async () => {
  const { platform, setOnline } = await renderSettings();
  await setOnline(false);
  await pressControl('1 day', 'radio');

  await pressControl('Sign out');

  expect(
    await screen.findByText(/^You have 1 unsent change /),
  ).toBeOnTheScreen();
  expect(platform.secureStore.clearSessionToken).not.toHaveBeenCalled();
});

test('confirming the warning signs out without a connection', async () => {
  const { setOnline } = await renderSettings({
    handlers: { 'POST /auth/sign-out': () => 'disconnect' },
  });
  await setOnline(false);
  await pressControl('1 day', 'radio');
  await pressControl('Sign out');

  await pressControl('Sign out');

  expect(await screen.findByText('Sign in by e-mail code')).toBeOnTheScreen();
});

test.each(['', 'DELET', 'delete'])(
  'Delete stays disabled for %p',
  async input => {
    await renderSettings();
    await pressControl('Delete account');

    await enterText('Type DELETE to confirm', input);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  },
);

test.each([
  ['premium', 'Cancel your subscription in the store.', PREMIUM_ACCOUNT],
  ['free', 'If you have a subscription, cancel it in the store.', {}],
])('deleting a %s account says %p', async (_plan, expectedText, account) => {
  await renderSettings({ account });

  await deleteAccount();

  await screen.findByText('Your account has been deleted');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed deletion is explained in the dialog', async () => {
  await renderSettings({ handlers: { 'DELETE /account': () => 'disconnect' } });

  await deleteAccount();

  expect(
    await screen.findByText(/^We could not delete your account/),
  ).toBeOnTheScreen();
});
