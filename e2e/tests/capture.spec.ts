import { expect, test } from '../support/fixtures';
import {
  ELECTRICITY_BILL_PHOTOS,
  SCAM_POSTCARD_PHOTO,
  SMALL_PHOTO,
  TAX_NOTICE_PHOTOS,
  WATER_BILL_PHOTO,
} from '../support/photos';

test.beforeEach(async ({ account, app }) => {
  await account.overrideNextScan({ outcome: 'succeed' });
  await app.signIn();
});

test('each photo from the camera becomes a page', async ({ account, app }) => {
  await app.tapScan();

  await app.tapButton('Take photo');
  await expect(app.getText('1 of 5 pages')).toBeVisible();
  await app.tapButton('Take photo');
  await expect(app.getText('2 of 5 pages')).toBeVisible();
  await app.tapButton('Submit');
  await app.waitForScanResult();

  const [{ pages }] = await account.fetchDocuments();
  expect(pages).toHaveLength(2);
});

test('a deleted page is not uploaded', async ({ account, app }) => {
  await app.tapScan();
  await app.pickPhotos([SMALL_PHOTO, WATER_BILL_PHOTO]);

  await app.tapButton('Page 1');
  await app.tapButton('Delete');
  await app.tapButton('Submit');
  await app.waitForScanResult();

  const [{ pages }] = await account.fetchDocuments();
  expect(pages).toHaveLength(1);
});

test('a sixth photo is left out, with a message', async ({ app }) => {
  await app.tapScan();

  await app.pickPhotos([
    ...ELECTRICITY_BILL_PHOTOS,
    ...TAX_NOTICE_PHOTOS,
    WATER_BILL_PHOTO,
    SCAM_POSTCARD_PHOTO,
  ]);

  await expect(app.getText('5 of 5 pages')).toBeVisible();
  await expect(app.getText(/we left out 1 photo/)).toBeVisible();
});

test('closing Capture asks before it discards pages', async ({ app }) => {
  await app.tapScan();
  await app.pickPhotos([WATER_BILL_PHOTO]);
  await expect(app.getButton('Page 1')).toBeVisible();

  await app.tapButton('Close');
  await app.tapDialogButton('Discard');
  await app.tapScan();

  await expect(app.getText('0 of 5 pages')).toBeVisible();
});

test.describe('with camera access denied', () => {
  test.beforeEach(async ({ app, phone }) => {
    await phone.updateSettings({ camera: 'denied' });
    await app.tapScan();
  });

  test('Capture links to the system settings', async ({ app, phone }) => {
    await app.tapButton('Open Settings');

    await expect.poll(() => phone.getOpenedUrls()).toEqual(['app-settings:']);
  });

  test('a photo from the library can still be scanned', async ({
    account,
    app,
  }) => {
    await app.pickPhotos([WATER_BILL_PHOTO], 'Pick from photo library');
    await app.tapButton('Submit');
    await app.waitForScanResult();

    expect(await account.fetchDocuments()).toMatchObject([{ status: 'ready' }]);
  });
});
