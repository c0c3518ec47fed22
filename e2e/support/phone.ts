import { expect, type Page } from '@playwright/test';

import type { DevSettings } from '../../dev/settings';
import type { Document } from '../../src/api/types';
import { API_URL } from './environment';

// A page is cached at full size and as a thumbnail.
const IMAGE_COUNT_PER_PAGE = 2;

/** The phone around the app: its network, storage, notifications and fakes. */
export class Phone {
  constructor(private readonly page: Page) {}

  async updateSettings(settings: Partial<DevSettings>) {
    await this.page.evaluate(
      changes => window.todokuDev.updateSettings(changes),
      settings,
    );
  }

  /** Cuts off the API alone, so that a restart can still load the bundle. */
  async goOffline() {
    await this.updateSettings({ network: 'offline' });
    await this.failRequests('/**');
  }

  async goOnline() {
    await this.page.unrouteAll();
    await this.updateSettings({ network: 'online' });
  }

  async failRequests(pathGlob: string) {
    await this.page.route(`${API_URL}${pathGlob}`, route => route.abort());
  }

  /** Leaves matching requests pending, with no response. */
  async stallRequests(pathGlob: string) {
    await this.page.route(`${API_URL}${pathGlob}`, () => {});
  }

  async restartApp() {
    await this.page.reload();
  }

  async foregroundApp() {
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  async tapNotification(documentId: string) {
    await this.page.evaluate(
      id => window.todokuDev.tapNotification(id),
      documentId,
    );
  }

  getNotifications() {
    return this.page.evaluate(() =>
      window.todokuDev.getScheduledNotifications(),
    );
  }

  async getNotificationTimes(): Promise<Date[]> {
    return (await this.getNotifications()).map(({ fireAt }) => fireAt);
  }

  getNotificationPermission() {
    return this.page.evaluate(
      () => window.todokuDev.getSettings().notificationPermission,
    );
  }

  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.todokuDev.getOpenedUrls());
  }

  /** Resolves to the keychain and the persisted store, as one string. */
  readStorage(): Promise<string> {
    return this.page.evaluate(() => Object.values(localStorage).join('\n'));
  }

  countCachedImages(): Promise<number> {
    return this.page.evaluate(async () => {
      const cache = await caches.open('todoku-pages');
      return (await cache.keys()).length;
    });
  }

  async waitUntilStored(text: string) {
    await expect.poll(() => this.readStorage()).toContain(text);
  }

  /** Waits until the guides, and the account's only document with its pages, are on the phone. */
  async waitUntilCached({ id, pages }: Document) {
    await this.waitUntilStored('bodyMarkdown');
    await this.waitUntilStored(id);
    await expect
      .poll(() => this.countCachedImages())
      .toBe(pages.length * IMAGE_COUNT_PER_PAGE);
  }
}
