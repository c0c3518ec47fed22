import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ account, app }) => {
  await account.addDocument({ confidence: 0.4 });
  await app.signIn();
  await app.openDocument();
});

test(
  'an invalid amount is refused, and a valid one reaches the Tracker',
  { tag: '@acceptance-06' },
  async ({ account, app }) => {
    await app.tapButton('Edit');

    await app.getField('Amount').fill('12,a00');
    await expect(app.getText(/must be a whole number of yen/)).toBeVisible();
    await expect(app.getButton('Save')).toBeDisabled();

    await app.getField('Amount').fill('12000');
    await app.tapButton('Save');
    await app.tapButton('Back');

    await expect(app.getRows()).toContainText('¥12,000');
    await expect
      .poll(() => account.fetchDocuments())
      .toMatchObject([{ amountYen: 12_000, userEdited: true }]);
  },
);

test('an amount typed on a Japanese keyboard is accepted', async ({
  account,
  app,
}) => {
  await app.editField('Amount', '１２，０００円');

  await expect
    .poll(() => account.fetchDocuments())
    .toMatchObject([{ amountYen: 12_000 }]);
});

test('saving the form ends the low-confidence warning', async ({
  account,
  app,
}) => {
  const warning = app.getText('Please verify: low confidence');
  await expect(warning).toBeVisible();

  await app.tapButton('Check date and amount');
  await app.tapButton('Save');

  await expect(app.getHeading('Next steps')).toBeVisible();
  await expect(warning).toBeHidden();
  await expect
    .poll(() => account.fetchDocuments())
    .toMatchObject([{ isVerified: true }]);
});

test('Cancel asks before it discards typed text', async ({ app }) => {
  await app.tapButton('Edit');
  await app.getField('Note').fill('Ask the landlord');

  await app.tapButton('Cancel');
  await app.tapDialogButton('Keep editing');

  await expect(app.getField('Note')).toHaveValue('Ask the landlord');
});
