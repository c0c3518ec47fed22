import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

test(
  'a new account has an empty Tracker and 10 scans',
  { tag: '@acceptance-01' },
  async ({ app }) => {
    await app.signIn();

    await expect(app.getHeading('No documents yet')).toBeVisible();
    await expect(app.getQuotaCounter()).toHaveText(
      'Scans left this month: 10/10',
    );
  },
);

test('an address with capitals and spaces reaches the same account', async ({
  account,
  app,
}) => {
  await account.addDocument();

  await app.requestCode(` ${account.email.toUpperCase()} `);
  await app.enterCode(await account.fetchSignInCode());

  await expect(app.getRows()).toContainText(['Electricity bill']);
});

test('a code pasted with a space signs in', async ({ account, app }) => {
  await app.requestCode();
  const code = await account.fetchSignInCode();

  await app.enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.getHeading('Tracker')).toBeVisible();
});

test('an incorrect code says how many tries are left', async ({ app }) => {
  await app.requestCode();

  await app.enterIncorrectCode();

  await expect(
    app.getText('That code is not right. You have 4 tries left.'),
  ).toBeVisible();
});

test('Apple sign-in reaches the account of the same address', async ({
  account,
  app,
  page,
}) => {
  await account.addDocument();
  await page.route(`${API_URL}/dev/apple-token`, route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), email: account.email },
    }),
  );

  await app.tapButton('Sign in with Apple');

  await expect(app.getRows()).toContainText(['Electricity bill']);
});

test('an expired session leads to Welcome', async ({ account, app, phone }) => {
  await app.signIn();

  await account.expireSessions();
  await phone.foregroundApp();

  await expect(app.getText('Your session has expired')).toBeVisible();
  await expect(app.getButton('Sign in by e-mail code')).toBeVisible();
});

test('an unsent edit outlives an expired session', async ({
  account,
  app,
  phone,
}) => {
  await account.addDocument();
  await app.signIn();
  await app.openDocument();
  await phone.goOffline();
  await app.editField('Amount', '9000');

  await account.expireSessions();
  await phone.goOnline();
  await app.signIn();

  await expect
    .poll(() => account.fetchDocuments())
    .toMatchObject([{ amountYen: 9000 }]);
});
