import { expect, type Locator, type Page } from '@playwright/test';

import type { TestAccount } from './testAccount';

type Name = string | RegExp;

/** The app gives up on a scan after this time. */
export const SCAN_TIMEOUT_MS = 60_000;

/** Operates the app as a user does: by visible text and screen reader labels. */
export class App {
  constructor(
    private readonly page: Page,
    private readonly account: TestAccount,
  ) {}

  /** Screens lower in the stack stay in the DOM, so only visible text counts. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.getByRole('heading', name);
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  getField(name: string): Locator {
    return this.page.getByLabel(name, { exact: true });
  }

  getRows(): Locator {
    return this.page.getByTestId('document-row').filter({ visible: true });
  }

  getGuideCards(): Locator {
    return this.page.getByTestId('guide-card');
  }

  getGlossaryTerms(): Locator {
    return this.page.getByTestId('glossary-term');
  }

  getQuotaCounter(): Locator {
    return this.getText(/^Scans left this month/);
  }

  async tapButton(name: Name) {
    await this.getButton(name).click();
  }

  async tapDialogButton(name: string) {
    const dialog = this.page.getByRole('dialog');
    await dialog.getByRole('button', { name, exact: true }).click();
    await expect(dialog).toBeHidden();
  }

  async selectOption(name: Name) {
    await this.getByRole('radio', name).click();
  }

  async toggleCheckbox(name: Name) {
    await this.getByRole('checkbox', name).click();
  }

  async requestCode(typedEmail = this.account.email) {
    await this.tapButton('Sign in by e-mail code');
    await this.getField('E-mail').fill(typedEmail);
    await this.tapButton('Send code');
    await expect(this.getHeading('Enter your code')).toBeVisible();
  }

  async enterCode(code: string) {
    await this.getField('Six-digit code').fill(code);
  }

  async enterIncorrectCode() {
    const code = await this.account.fetchSignInCode();
    await this.enterCode(code === '482719' ? '482710' : '482719');
  }

  async signIn() {
    await this.requestCode();
    await this.enterCode(await this.account.fetchSignInCode());
    await expect(this.getHeading('Tracker')).toBeVisible();
  }

  /** Without `title`, the Tracker must have exactly one row. */
  async openDocument(title?: string) {
    await this.getRows().filter({ hasText: title }).click();
    await expect(this.getHeading('Next steps')).toBeVisible();
  }

  async editField(name: string, text: string) {
    await this.tapButton('Edit');
    await this.getField(name).fill(text);
    await this.tapButton('Save');
  }

  async pickDeadline(date: string) {
    await this.tapButton(/^Deadline date/);
    await this.page.getByTestId('date-picker').fill(date);
    await this.tapDialogButton('Set date');
  }

  async deleteDocument() {
    await this.tapButton('Delete');
    await this.tapDialogButton('Delete');
  }

  async deleteAccount() {
    await this.tapButton('Settings');
    await this.tapButton('Delete account');
    await this.getField('Type DELETE to confirm').fill('DELETE');
    await this.tapDialogButton('Delete');
  }

  /** An empty Tracker has a second Scan button, below the header's. */
  async tapScan() {
    await this.getButton('Scan').first().click();
  }

  async pickPhotos(photoPaths: string[], buttonName = 'Library') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButton(buttonName);
    await (await fileChooser).setFiles(photoPaths);
  }

  /** Goes from the Tracker to Processing. */
  async submitPhotos(photoPaths: string[]) {
    await this.tapScan();
    await this.pickPhotos(photoPaths);
    await this.tapButton('Submit');
  }

  async waitForScanResult() {
    await expect(this.getHeading('Next steps')).toBeVisible({
      timeout: SCAN_TIMEOUT_MS,
    });
  }
}
