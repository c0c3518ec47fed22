import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { Account, Document } from '../../src/api/types';
import { API_URL } from './environment';
import type { Seed } from './seeds';

type ScanOverride =
  | { outcome: 'succeed' | 'stall' }
  | { outcome: 'fail'; code?: string; pageIndex?: number };

/** One test's account on the server: arranges its data and reads the results. */
export class TestAccount {
  readonly email = `user${randomUUID().slice(0, 8)}@example.com`;

  constructor(private readonly request: APIRequestContext) {}

  async addDocuments(seeds: Seed[]): Promise<Document[]> {
    return (await this.callDevRoute('POST', 'documents', seeds)).json();
  }

  async addDocument(seed: Seed = {}): Promise<Document> {
    const [document] = await this.addDocuments([seed]);
    return document;
  }

  async setUsedScanCount(used: number) {
    await this.callDevRoute('PUT', 'quota', { used });
  }

  /** Without an override, a scan runs the real extractor. */
  async overrideNextScan(override: ScanOverride) {
    await this.callDevRoute('PUT', 'next-scan', override);
  }

  async finishStalledScan() {
    await this.overrideNextScan({ outcome: 'succeed' });
    await this.callDevRoute('POST', 'resume-scans');
  }

  async expireSessions() {
    await this.callDevRoute('POST', 'expire-sessions');
  }

  async startPremium() {
    const receipt = `dev-receipt:monthly:${randomUUID()}`;
    await this.callApi('POST', '/billing/receipts', { receipt });
  }

  async expirePremium() {
    await this.callDevRoute('POST', 'expire-premium');
  }

  async fetchProfile(): Promise<Account> {
    return (await this.callApi('GET', '/me')).json();
  }

  async fetchUsedScanCount(): Promise<number> {
    return (await this.fetchProfile()).quota.used;
  }

  async fetchDocuments(): Promise<Document[]> {
    return (await this.callApi('GET', '/documents')).json();
  }

  async fetchSignInCode(): Promise<string> {
    const response = await this.request.get(`${API_URL}/dev/sign-in-codes`, {
      params: { email: this.email },
    });
    const [{ code }] = await response.json();
    return code;
  }

  async fetchStoragePaths(): Promise<string[]> {
    return (await this.callDevRoute('GET', 'storage-paths')).json();
  }

  /** Resolves to 204 while an object is stored at `storagePath`, and to 404 otherwise. */
  async fetchStorageStatus(storagePath: string): Promise<number> {
    const response = await this.request.get(
      `${API_URL}/dev/storage/${storagePath}`,
    );
    return response.status();
  }

  private callDevRoute(method: string, route: string, data?: object) {
    return this.request.fetch(
      `${API_URL}/dev/accounts/${this.email}/${route}`,
      { method, data, failOnStatusCode: true },
    );
  }

  /** Each call has a new session, so it also works after the app's session has ended. */
  private async callApi(method: string, route: string, data?: object) {
    const { token } = await (await this.callDevRoute('POST', 'session')).json();
    return this.request.fetch(`${API_URL}${route}`, {
      method,
      data,
      headers: { Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    });
  }
}
