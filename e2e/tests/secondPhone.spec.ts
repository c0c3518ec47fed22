import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ account, app, phone, secondApp }) => {
  const document = await account.addDocument();
  await app.signIn();
  await phone.waitUntilCached(document);
  await secondApp.signIn();
  await secondApp.openDocument();
});

test('a document deleted on one phone leaves the other', async ({
  account,
  app,
  phone,
  secondApp,
}) => {
  await secondApp.deleteDocument();
  await expect.poll(() => account.fetchDocuments()).toEqual([]);

  await phone.foregroundApp();

  await expect(app.getHeading('No documents yet')).toBeVisible();
  await expect.poll(() => phone.countCachedImages()).toBe(0);
});

test('edits to different fields on two phones are both kept', async ({
  account,
  app,
  phone,
  secondApp,
}) => {
  await phone.goOffline();
  await app.openDocument();
  await app.editField('Amount', '9000');
  await secondApp.editField('Title', 'December power');
  await expect
    .poll(() => account.fetchDocuments())
    .toMatchObject([{ titleEn: 'December power' }]);

  await phone.goOnline();

  await expect(app.getHeading('December power')).toBeVisible();
  await expect(app.getHeading(/^Pay ¥9,000/)).toBeVisible();
});

test('an offline edit to a document deleted elsewhere is dropped, with a message', async ({
  account,
  app,
  phone,
  secondApp,
}) => {
  await phone.goOffline();
  await app.openDocument();
  await app.editField('Amount', '9000');
  await secondApp.deleteDocument();
  await expect.poll(() => account.fetchDocuments()).toEqual([]);

  await phone.goOnline();

  await expect(
    app.getText('A change was not saved because its document was deleted.'),
  ).toBeVisible();
  await expect(app.getHeading('This document is no longer here')).toBeVisible();
});
