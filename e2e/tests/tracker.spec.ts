import { formatDay } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { NO_DEADLINE, SCAM_POSTCARD, WATER_BILL } from '../support/seeds';

test(
  'rows are ordered Overdue, Due soon, Upcoming, Done',
  { tag: '@acceptance-05' },
  async ({ account, app }) => {
    await account.addDocuments([
      { titleEn: 'Rent', deadline: 20 },
      { titleEn: 'Phone bill', deadline: -5, done: true },
      { titleEn: 'Gas bill', deadline: -1 },
      { titleEn: 'Water bill', deadline: 3 },
    ]);

    await app.signIn();

    await expect(app.getRows()).toHaveText([
      /Gas bill.*Overdue$/,
      /Water bill.*Due soon$/,
      /Rent.*Upcoming$/,
      /Phone bill.*Done$/,
    ]);
  },
);

test('the total adds only open payments', async ({ account, app }) => {
  await account.addDocuments([
    { amountYen: 1000 },
    { amountYen: 200, deadline: -1 },
    { done: true },
    { ...NO_DEADLINE, amountKind: 'direct_debit' },
    { ...NO_DEADLINE, amountKind: 'refund' },
    SCAM_POSTCARD,
  ]);

  await app.signIn();

  await expect(app.getText('¥1,200')).toBeVisible();
  await expect(app.getText('2 open payments')).toBeVisible();
});

test('the chips separate open and done documents', async ({ account, app }) => {
  await account.addDocuments([{ done: true }, WATER_BILL]);
  await app.signIn();

  await app.selectOption('Open');
  await expect(app.getRows()).toHaveText([/Water bill/]);

  await app.selectOption('Done');
  await expect(app.getRows()).toHaveText([/Electricity bill/]);
});

test('search finds a document by its sender', async ({ account, app }) => {
  await account.addDocuments([{}, WATER_BILL]);
  await app.signIn();

  await app.tapButton('Search');
  await app.getField('Search documents').fill('waterworks');

  await expect(app.getRows()).toHaveText([/Water bill/]);
});

test('a failed scan can be dismissed', async ({ account, app }) => {
  await account.addDocument({
    status: 'failed',
    failureReason: { code: 'page_blurry', pageIndex: 0 },
  });
  await app.signIn();

  await app.tapButton('Dismiss');

  await expect(app.getHeading('No documents yet')).toBeVisible();
  await expect.poll(() => account.fetchDocuments()).toEqual([]);
});

for (const timezoneId of ['America/New_York', 'Pacific/Auckland']) {
  test.describe(`on a phone set to ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a bill turns overdue at midnight in Japan', async ({
      account,
      app,
      page,
      phone,
    }) => {
      const { deadline } = await account.addDocument();
      await page.clock.install({ time: `${deadline}T23:30:00+09:00` });
      await phone.restartApp();
      await app.signIn();
      await expect(app.getRows()).toHaveText([/today.*Due soon$/]);

      await page.clock.fastForward('30:00');

      await expect(app.getRows()).toHaveText([/1\sday\slate.*Overdue$/]);
      await expect(app.getRows()).toContainText(
        `Pay by ${formatDay(deadline)}`,
      );
    });
  });
}
