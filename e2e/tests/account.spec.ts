import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ account, app, phone }) => {
  const document = await account.addDocument();
  await app.signIn();
  await phone.waitUntilCached(document);
});

test(
  'deleting the account signs out, and the next sign-in is empty',
  { tag: '@acceptance-10' },
  async ({ account, app }) => {
    const [storagePath] = await account.fetchStoragePaths();
    expect(await account.fetchStorageStatus(storagePath)).toBe(204);

    await app.deleteAccount();
    await expect(app.getText('Your account has been deleted')).toBeVisible();
    await app.signIn();

    await expect(app.getHeading('No documents yet')).toBeVisible();
    expect(await account.fetchDocuments()).toEqual([]);
    await expect.poll(() => account.fetchStorageStatus(storagePath)).toBe(404);
  },
);

test('deleting the account needs the whole word DELETE', async ({ app }) => {
  await app.tapButton('Settings');
  await app.tapButton('Delete account');

  await app.getField('Type DELETE to confirm').fill('DELET');

  await expect(app.getButton('Delete')).toBeDisabled();
});

test('deleting the account ends the session on another phone', async ({
  app,
  phone,
  secondApp,
}) => {
  await secondApp.signIn();

  await secondApp.deleteAccount();
  await phone.foregroundApp();

  await expect(app.getButton('Sign in by e-mail code')).toBeVisible();
});

test('signing out clears the documents, pages and notifications', async ({
  app,
  phone,
}) => {
  await app.tapButton('Settings');

  await app.tapButton('Sign out');

  await expect(app.getButton('Sign in by e-mail code')).toBeVisible();
  await expect
    .poll(() => phone.readStorage())
    .not.toContain('Wakaba Electric Power');
  await expect.poll(() => phone.countCachedImages()).toBe(0);
  await expect.poll(() => phone.getNotifications()).toEqual([]);
});

test('signing out warns about an unsent edit', async ({ app, phone }) => {
  await phone.goOffline();
  await app.tapButton('Settings');
  await app.selectOption('7 days');

  await app.tapButton('Sign out');

  await expect(app.getText(/You have 1 unsent change/)).toBeVisible();
});
