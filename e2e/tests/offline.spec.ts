import { expect, test } from '../support/fixtures';

const OFFLINE_BANNER = 'Offline — showing saved copies';

test.beforeEach(async ({ account, app, phone }) => {
  const document = await account.addDocument({ pageCount: 2 });
  await app.signIn();
  await phone.waitUntilCached(document);
});

test(
  'in airplane mode, saved documents and guides open and Scan is disabled',
  { tag: '@acceptance-11' },
  async ({ app, context }) => {
    await context.setOffline(true);

    await expect(app.getText(OFFLINE_BANNER)).toBeVisible();
    await expect(app.getButton('Scan')).toBeDisabled();

    await app.openDocument();
    await expect(app.getHeading(/^Pay ¥8,420/)).toBeVisible();

    await app.tapButton('Back');
    await app.tapButton('Guides');
    await app.getGuideCards().first().click();
    await expect(app.getHeading('Official source')).toBeVisible();
  },
);

test('a page that was never viewed opens after an offline cold start', async ({
  app,
  phone,
}) => {
  await phone.goOffline();
  await phone.restartApp();

  await app.openDocument();
  await app.tapButton('Open page 2 of 2');

  const image = app.getByRole('img', 'Photo of page 2').locator('img');
  await expect(image).toBeVisible();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('an unreachable server shows the saved copies', async ({ app, phone }) => {
  await phone.failRequests('/**');

  await phone.restartApp();

  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();
  await expect(app.getRows()).toHaveText([/Electricity bill/]);
});

test.describe('after offline edits and a restart', () => {
  test.beforeEach(async ({ app, phone }) => {
    await phone.goOffline();
    await app.openDocument();
    await app.toggleCheckbox(/^Step 1/);
    await app.editField('Amount', '1000');
    await app.editField('Amount', '2000');
    await app.editField('Note', 'Pay on the way home');
    await phone.waitUntilStored('Pay on the way home');
    await phone.restartApp();
  });

  test('the phone still shows the unsent edits', async ({ account, app }) => {
    await app.openDocument();

    await expect(app.getHeading(/^Pay ¥2,000/)).toBeVisible();
    await expect(app.getByRole('checkbox', /^Step 1/)).toBeChecked();
    await expect(app.getText('Pay on the way home')).toBeVisible();
    expect(await account.fetchDocuments()).toMatchObject([{ amountYen: 8420 }]);
  });

  test('reconnecting replays the edits in order', async ({
    account,
    app,
    phone,
  }) => {
    await phone.goOnline();

    await expect
      .poll(() => account.fetchDocuments())
      .toMatchObject([
        {
          amountYen: 2000,
          note: 'Pay on the way home',
          nextSteps: [{ checked: true }, { checked: false }],
        },
      ]);
    await expect(app.getText(OFFLINE_BANNER)).toBeHidden();
    await expect(app.getRows()).toContainText('¥2,000');
  });
});
