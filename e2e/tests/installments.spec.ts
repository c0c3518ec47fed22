import { formatDay } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { createTaxNotice } from '../support/seeds';

test('four installments are paid one at a time, with the Tracker following', async ({
  account,
  app,
}) => {
  const { installments } = await account.addDocument(createTaxNotice(5));
  await app.signIn();

  for (const [index, { dueDate, amountYen }] of installments.entries()) {
    await expect(app.getRows()).toContainText(`${index + 1} of 4`);
    await expect(app.getRows()).toContainText(
      `¥${amountYen.toLocaleString('en')}`,
    );
    await expect(app.getRows()).toContainText(`Pay by ${formatDay(dueDate)}`);
    await app.openDocument();
    await app.toggleCheckbox(/Next deadline/);
    await app.tapButton('Back');
  }

  await expect(app.getRows()).toHaveText([/Done$/]);
  await expect(app.getText('No open payments')).toBeVisible();
  await expect
    .poll(() => account.fetchDocuments())
    .toMatchObject([
      { done: true, installments: Array(4).fill({ paid: true }) },
    ]);
});

test('"Mark done" for this installment leaves the next one open', async ({
  account,
  app,
}) => {
  await account.addDocument(createTaxNotice(5));
  await app.signIn();
  await app.openDocument();

  await app.tapButton('Mark done');
  await app.tapDialogButton('This instalment');

  await expect(app.getHeading(/^Pay ¥32,000/)).toBeVisible();
  await expect
    .poll(() => account.fetchDocuments())
    .toMatchObject([{ done: false, amountYen: 32_000 }]);
});

test('installments that were past at the scan ask "Already paid?" first', async ({
  account,
  app,
}) => {
  await account.addDocument(createTaxNotice(-90));
  await app.signIn();
  await app.openDocument();
  await expect(app.getHeading('Already paid?')).toBeVisible();

  await app.tapButton('Mark 2 paid');

  await expect(app.getHeading(/^Pay ¥31,000/)).toBeVisible();
});
