import { SCAN_TIMEOUT_MS } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  BLURRY_PHOTO,
  ELECTRICITY_BILL_PHOTOS,
  SMALL_PHOTO,
  WATER_BILL_PHOTO,
} from '../support/photos';

test.describe('when the extractor fails', () => {
  test.beforeEach(async ({ account, app }) => {
    await account.overrideNextScan({ outcome: 'fail' });
    await app.signIn();
    await app.submitPhotos([WATER_BILL_PHOTO]);
    await app.getButton('Try again').waitFor({ timeout: SCAN_TIMEOUT_MS });
  });

  test(
    'a retry is offered and the quota is unchanged',
    { tag: '@acceptance-04' },
    async ({ account, app }) => {
      await expect(app.getText('We could not finish this scan')).toBeVisible();

      await app.tapButton('Back to your pages');
      await app.tapButton('Close');
      await app.tapDialogButton('Discard');

      await expect(app.getQuotaCounter()).toContainText('10/10');
      expect(await account.fetchUsedScanCount()).toBe(0);
    },
  );

  test('the pages leave storage', async ({ account }) => {
    await expect.poll(() => account.fetchStoragePaths()).toEqual([]);
  });

  test('"Try again" scans the same pages into one document', async ({
    account,
    app,
  }) => {
    await account.overrideNextScan({ outcome: 'succeed' });

    await app.tapButton('Try again');
    await app.waitForScanResult();

    await expect
      .poll(() => account.fetchDocuments())
      .toMatchObject([{ status: 'ready' }]);
    expect(await account.fetchUsedScanCount()).toBe(1);
  });
});

test.describe('while a scan is stalled', () => {
  test.beforeEach(async ({ account, app, page }) => {
    await account.overrideNextScan({ outcome: 'stall' });
    await page.clock.install();
    await app.signIn();
    await app.submitPhotos([WATER_BILL_PHOTO]);
    await expect(app.getText('1 page uploaded')).toBeVisible();
  });

  test('"Try again" after the timeout resumes the same document', async ({
    account,
    app,
    page,
  }) => {
    const [{ id }] = await account.fetchDocuments();
    await page.clock.fastForward(SCAN_TIMEOUT_MS);
    await expect(app.getText('This is taking longer than usual')).toBeVisible();

    await app.tapButton('Try again');
    await account.finishStalledScan();
    await app.waitForScanResult();

    expect(await account.fetchDocuments()).toMatchObject([
      { id, status: 'ready' },
    ]);
    expect(await account.fetchUsedScanCount()).toBe(1);
  });

  test('its Tracker row turns into the document', async ({
    account,
    app,
    page,
  }) => {
    await page.clock.fastForward(SCAN_TIMEOUT_MS);
    await app.tapButton('Go to Tracker');
    await expect(app.getText('Reading your letter')).toBeVisible();

    await account.finishStalledScan();

    await expect(app.getRows()).toContainText(['Electricity bill'], {
      timeout: SCAN_TIMEOUT_MS,
    });
    await expect(app.getQuotaCounter()).toContainText('9/10');
  });

  test('Cancel keeps the pages on the phone and nothing on the server', async ({
    account,
    app,
  }) => {
    await app.tapButton('Cancel');

    await expect(app.getText('1 of 5 pages')).toBeVisible();
    await expect.poll(() => account.fetchDocuments()).toEqual([]);
    await expect.poll(() => account.fetchStoragePaths()).toEqual([]);
    expect(await account.fetchUsedScanCount()).toBe(0);
  });
});

test('an upload that cannot connect succeeds on a retry', async ({
  account,
  app,
  phone,
}) => {
  await account.overrideNextScan({ outcome: 'succeed' });
  await app.signIn();
  await app.tapScan();
  await app.pickPhotos([WATER_BILL_PHOTO]);
  await phone.goOffline();
  await app.tapButton('Submit');
  await expect(app.getText(/^Check your connection/)).toBeVisible();

  await phone.goOnline();
  await app.tapButton('Try again');
  await app.waitForScanResult();

  expect(await account.fetchUsedScanCount()).toBe(1);
});

test('a blurry page is named, and its retake completes the scan', async ({
  account,
  app,
}) => {
  const [firstPhoto, secondPhoto] = ELECTRICITY_BILL_PHOTOS;
  await app.signIn();
  await app.submitPhotos([firstPhoto, BLURRY_PHOTO]);
  await expect(app.getHeading('Retake: text not readable')).toBeVisible({
    timeout: SCAN_TIMEOUT_MS,
  });

  await app.tapButton('Retake page 2');
  await app.pickPhotos([secondPhoto]);
  await app.tapButton('Submit');
  await app.waitForScanResult();

  await expect(app.getText('¥10,623')).toBeVisible();
  expect(await account.fetchUsedScanCount()).toBe(1);
});

test('a page that is too small is named, and nothing is kept', async ({
  account,
  app,
}) => {
  await app.signIn();

  await app.submitPhotos([WATER_BILL_PHOTO, SMALL_PHOTO]);

  await expect(app.getText(/^Page 2 is too small to read/)).toBeVisible();
  expect(await account.fetchDocuments()).toEqual([]);
  expect(await account.fetchStoragePaths()).toEqual([]);
});
