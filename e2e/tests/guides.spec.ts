import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, cpSync } from 'node:fs';
import path from 'node:path';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/paths';
import { SERVER_ENVIRONMENT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { TAX_NOTICE_PHOTOS } from '../support/photos';

const EXPECTED_TITLES_BY_QUERY = {
  visa: 'Renewing your visa',
  pention: 'Paying into the pension',
  年金: 'Paying into the pension',
  moving: 'Moving in to a new address',
};

/** Runs the editor's command on a copy of the guides, in which `slug` ends with `paragraph`. */
function republishGuide(slug: string, paragraph: string) {
  const directory = test.info().outputPath('guides');
  cpSync(path.join(SERVER_DIRECTORY, 'guides'), directory, { recursive: true });
  appendFileSync(path.join(directory, `${slug}.md`), `\n${paragraph}\n`);
  execFileSync(PYTHON_PATH, ['-m', 'todoku', 'guides', 'publish', directory], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
}

test('a guide opens without an account and links to its official source', async ({
  app,
  phone,
}) => {
  await app.tapButton('Guides');
  await app.tapButton(/^Your residence card/);

  await app.getByRole('link', /Checked \d+ \w+ \d{4}/).click();

  await expect
    .poll(() => phone.getOpenedUrls())
    .toEqual([expect.stringMatching(/^https:\/\/[\w.-]+\.go\.jp\//)]);
});

for (const [query, expectedTitle] of Object.entries(EXPECTED_TITLES_BY_QUERY)) {
  test(`"${query}" finds its guide among the first three`, async ({ app }) => {
    await app.tapButton('Guides');

    await app.getField('Search guides').fill(query);

    await expect(app.getHeading('Results')).toBeVisible();
    const cardTexts = await app.getGuideCards().allTextContents();
    expect(cardTexts.slice(0, 3).join('\n')).toContain(expectedTitle);
  });
}

test('a scanned tax notice opens its related guide offline', async ({
  account,
  app,
  phone,
}) => {
  await app.signIn();
  await app.submitPhotos(TAX_NOTICE_PHOTOS);
  await app.waitForScanResult();
  const [document] = await account.fetchDocuments();
  await phone.waitUntilCached(document);
  await phone.goOffline();
  await phone.restartApp();

  await app.openDocument();
  await app.tapButton(/^How residence tax works/);

  await expect(app.getHeading('How residence tax works')).toBeVisible();
  await expect(app.getHeading('Official source')).toBeVisible();
});

test('a republished guide reaches an app that cached the old one', async ({
  app,
  phone,
}) => {
  const paragraph = `Revision ${randomUUID()}.`;
  await phone.waitUntilStored('If you miss a delivery');

  republishGuide('missed-deliveries', paragraph);
  await phone.restartApp();
  await app.tapButton('Guides');
  await app.tapButton(/^If you miss a delivery/);

  await expect(app.getText(paragraph)).toBeVisible();
});
