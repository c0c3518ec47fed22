import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { WATER_BILL_PHOTO } from '../support/photos';

test.describe('with no scans left', () => {
  test.beforeEach(async ({ account, app }) => {
    await account.setUsedScanCount(10);
    await app.signIn();
    await expect(app.getQuotaCounter()).toContainText(': 0/10');
    await app.tapScan();
  });

  test(
    'Scan opens the Paywall and uploads nothing',
    { tag: '@acceptance-03' },
    async ({ account, app, page }) => {
      await expect(app.getHeading('Choose a plan')).toBeVisible();

      const requestLines = (await page.requests()).map(
        request => `${request.method()} ${request.url()}`,
      );
      expect(requestLines).toContain(`GET ${API_URL}/documents`);
      expect(requestLines).not.toContain(`POST ${API_URL}/documents`);
      expect(await account.fetchDocuments()).toEqual([]);
    },
  );

  test(
    'the monthly plan removes the counter and allows an 11th scan',
    { tag: '@acceptance-12' },
    async ({ account, app }) => {
      await app.selectOption(/^Monthly/);
      await app.tapButton('Buy monthly for ¥480');

      await app.pickPhotos([WATER_BILL_PHOTO]);
      await app.tapButton('Submit');
      await app.waitForScanResult();
      await app.tapButton('Back');

      await expect(app.getRows()).toHaveText([/Water/]);
      await expect(app.getQuotaCounter()).toBeHidden();
      expect(await account.fetchProfile()).toMatchObject({
        plan: 'premium',
        subscription: { planId: 'monthly' },
      });
    },
  );

  for (const [purchase, message] of [
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The purchase did not go through'],
  ] as const) {
    test(`"${message}" leaves the account free`, async ({
      account,
      app,
      phone,
    }) => {
      await phone.updateSettings({ purchase });

      await app.tapButton(/^Buy/);

      await expect(app.getText(message)).toBeVisible();
      expect(await account.fetchProfile()).toMatchObject({ plan: 'free' });
    });
  }

  test('restoring with no purchase says so', async ({ app }) => {
    await app.tapButton('Restore purchases');

    await expect(app.getText('No active subscription found')).toBeVisible();
  });

  test('restoring a purchase gives premium and opens Capture', async ({
    account,
    app,
    phone,
  }) => {
    await phone.updateSettings({ restore: 'yearly' });

    await app.tapButton('Restore purchases');

    await expect(app.getButton('Take photo')).toBeVisible();
    expect(await account.fetchProfile()).toMatchObject({ plan: 'premium' });
  });
});

test('a refused Submit opens the Paywall, and a purchase returns to the pages', async ({
  account,
  app,
}) => {
  await app.signIn();
  await expect(app.getQuotaCounter()).toContainText('10/10');
  await account.setUsedScanCount(10);

  await app.submitPhotos([WATER_BILL_PHOTO]);
  await app.tapButton(/^Buy/);

  await expect(app.getText('1 of 5 pages')).toBeVisible();
});

test('expired premium returns to the quota and keeps the documents', async ({
  account,
  app,
  phone,
}) => {
  await account.startPremium();
  await account.addDocument();
  await app.signIn();
  await expect(app.getRows()).toHaveCount(1);
  await expect(app.getQuotaCounter()).toBeHidden();

  await account.expirePremium();
  await phone.foregroundApp();

  await expect(app.getQuotaCounter()).toContainText('10/10');
  await expect(app.getRows()).toHaveCount(1);
});

test('deleting a premium account says to cancel in the store', async ({
  account,
  app,
}) => {
  await account.startPremium();
  await app.signIn();

  await app.deleteAccount();

  await expect(
    app.getText('Cancel your subscription in the store.'),
  ).toBeVisible();
});
