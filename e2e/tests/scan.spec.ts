import { expect, test } from '../support/fixtures';
import {
  ELECTRICITY_BILL_PHOTOS,
  SCAM_POSTCARD_PHOTO,
  TAX_NOTICE_PHOTOS,
} from '../support/photos';

// Such as "のうきげん · nōkigen".
const KANA_AND_ROMAJI_PATTERN = /[\p{sc=Hiragana}\p{sc=Katakana}].*[a-z]/u;

test(
  'a two-page bill shows its deadline and amount, and uses one scan',
  { tag: '@acceptance-02' },
  async ({ account, app }) => {
    await app.signIn();

    await app.submitPhotos(ELECTRICITY_BILL_PHOTOS);
    await app.waitForScanResult();

    const [document] = await account.fetchDocuments();
    expect(document).toMatchObject({
      category: 'utility',
      deadline: '2027-01-29',
      deadlineKind: 'pay',
      amountYen: 10_623,
      amountKind: 'due',
      pages: [{ index: 0 }, { index: 1 }],
    });
    await expect(app.getText('Utility')).toBeVisible();
    await expect(app.getText(/^あおぞら電力/)).toBeVisible();
    await expect(app.getText(document.summaryEn)).toContainText(/electricity/i);
    await expect(app.getText('Fri 29 Jan 2027')).toBeVisible();
    await expect(app.getText('¥10,623')).toBeVisible();
    await expect(app.getByRole('checkbox', /^Step 1: \w/)).toBeVisible();
    await app.tapButton('Back');
    await expect(app.getQuotaCounter()).toContainText('9/10');
  },
);

test(
  'each term of a scanned tax notice has a reading, a meaning and a context',
  { tag: '@acceptance-08' },
  async ({ account, app }) => {
    await app.signIn();

    await app.submitPhotos(TAX_NOTICE_PHOTOS);
    await app.waitForScanResult();

    const [{ category, glossary }] = await account.fetchDocuments();
    expect(category).toBe('tax');
    expect(glossary.length).toBeGreaterThanOrEqual(3);
    for (const [index, term] of glossary.entries()) {
      const texts = [term.termJa, term.reading, term.meaningEn, term.contextEn];
      expect(texts).not.toContain('');
      expect(term.reading).toMatch(KANA_AND_ROMAJI_PATTERN);
      await expect(app.getGlossaryTerms().nth(index)).toHaveText(
        texts.join(''),
      );
    }
  },
);

test('a scanned scam postcard warns and asks for no payment', async ({
  account,
  app,
}) => {
  await app.signIn();

  await app.submitPhotos([SCAM_POSTCARD_PHOTO]);
  await app.waitForScanResult();

  await expect(app.getText('This may be a scam')).toBeVisible();
  expect(await account.fetchDocuments()).toMatchObject([
    { deadline: null, amountYen: null, reminders: [] },
  ]);
});
