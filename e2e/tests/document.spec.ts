import { expect, test } from '../support/fixtures';
import { SCAM_POSTCARD, WATER_BILL } from '../support/seeds';

test(
  'a deleted document is gone after a restart, and so is its stored page',
  { tag: '@acceptance-09' },
  async ({ account, app, phone }) => {
    await account.addDocument();
    const [storagePath] = await account.fetchStoragePaths();
    expect(await account.fetchStorageStatus(storagePath)).toBe(204);
    await account.addDocument(WATER_BILL);
    await app.signIn();
    await app.openDocument('Electricity bill');

    await app.deleteDocument();
    await expect.poll(() => account.fetchStorageStatus(storagePath)).toBe(404);
    await phone.restartApp();

    await expect(app.getRows()).toHaveText([/Water bill/]);
    expect(await account.fetchDocuments()).toMatchObject([
      { titleEn: 'Water bill' },
    ]);
  },
);

test("deleting a document clears it from the phone's cache", async ({
  account,
  app,
  phone,
}) => {
  const document = await account.addDocument();
  await app.signIn();
  await phone.waitUntilCached(document);
  await app.openDocument();

  await app.deleteDocument();

  await expect.poll(() => phone.countCachedImages()).toBe(0);
  await expect.poll(() => phone.readStorage()).not.toContain(document.id);
});

test('a ticked step is saved to the account', async ({ account, app }) => {
  await account.addDocument();
  await app.signIn();
  await app.openDocument();

  await app.toggleCheckbox(/^Step 2/);

  await expect(app.getText('1 of 2 done')).toBeVisible();
  await expect
    .poll(() => account.fetchDocuments())
    .toMatchObject([{ nextSteps: [{ checked: false }, { checked: true }] }]);
});

test('a reopened document returns to the open payments', async ({
  account,
  app,
}) => {
  await account.addDocument({ done: true });
  await app.signIn();
  await app.openDocument();

  await app.tapButton('Reopen');
  await app.tapButton('Back');

  await expect(app.getRows()).toHaveText([/Upcoming$/]);
  await expect(app.getText('1 open payment')).toBeVisible();
});

test("the amount's crop opens the page at that value", async ({
  account,
  app,
}) => {
  await account.addDocument();
  await app.signIn();
  await app.openDocument();

  await app.tapButton(/^On your letter: .*8,420/);

  await expect(app.getByRole('img', 'Photo of page 1')).toBeVisible();
  await expect(app.getByRole('radio', 'Amount')).toBeChecked();
});

test('a second letter for the same debt links to the first', async ({
  account,
  app,
}) => {
  await account.addDocuments([{}, { titleEn: 'Payment reminder' }]);
  await app.signIn();
  await app.openDocument('Payment reminder');
  await expect(
    app.getText('This may be the same bill as “Electricity bill”'),
  ).toBeVisible();

  await app.tapButton('Open the other letter');

  await expect(app.getHeading('Electricity bill')).toBeVisible();
});

test('removing a scam warning brings back the amount', async ({
  account,
  app,
}) => {
  await account.addDocument(SCAM_POSTCARD);
  await app.signIn();
  await app.openDocument();
  await expect(app.getText(/298,000/)).toBeHidden();

  await app.tapButton('I checked: not a scam');
  await app.tapDialogButton('Remove');

  await expect(app.getHeading(/^Pay ¥298,000/)).toBeVisible();
});
