import { test as base, expect, type Page } from '@playwright/test';

import { App } from './app';
import { Phone } from './phone';
import { TestAccount } from './testAccount';

export interface Fixtures {
  /** A new account, so tests can run in parallel on one server. */
  account: TestAccount;
  /** A new installation, open at Welcome. */
  app: App;
  phone: Phone;
  /** Another installation, as on a second phone. */
  secondApp: App;
}

/** Opens the app for the duration of `provide`, and fails the test on any uncaught error. */
async function runApp(
  page: Page,
  account: TestAccount,
  provide: (app: App) => Promise<void>,
) {
  await page.goto('/');
  await provide(new App(page, account));
  expect(await page.pageErrors({ filter: 'all' })).toEqual([]);
}

export const test = base.extend<Fixtures>({
  account: ({ request }, provide) => provide(new TestAccount(request)),
  app: ({ page, account }, provide) => runApp(page, account, provide),
  phone: ({ page }, provide) => provide(new Phone(page)),
  secondApp: async ({ browser, account }, provide) => {
    const page = await browser.newPage();
    await runApp(page, account, provide);
    await page.close();
  },
});

export { expect };
