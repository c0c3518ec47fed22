import type { ApiClient } from '../api/apiClient';
import type { Session } from '../api/types';
import type { AppleCredential, SecureStore } from '../platform';

export class SessionRepository {
  constructor(
    private readonly client: ApiClient,
    private readonly secureStore: SecureStore,
  ) {}

  requestEmailCode(email: string): Promise<void> {
    return this.postRequest('/auth/email/request', { email });
  }

  verifyEmailCode(email: string, code: string): Promise<Session> {
    return this.postRequest('/auth/email/verify', { email, code });
  }

  verifyAppleCredential(credential: AppleCredential): Promise<Session> {
    return this.postRequest('/auth/apple', credential);
  }

  async renewSession(): Promise<void> {
    const session = await this.postRequest<Session>('/auth/refresh');
    await this.saveToken(session.token);
  }

  revokeSession(): Promise<void> {
    return this.postRequest('/auth/sign-out');
  }

  /** Resolves to whether the keychain held a token. */
  async restoreToken(): Promise<boolean> {
    const token = await this.secureStore.getSessionToken();
    if (token !== null) {
      this.client.setToken(token);
    }
    return token !== null;
  }

  saveToken(token: string): Promise<void> {
    this.client.setToken(token);
    return this.secureStore.setSessionToken(token);
  }

  clearToken(): Promise<void> {
    this.client.clearToken();
    return this.secureStore.clearSessionToken();
  }

  private postRequest<Data>(url: string, data?: object): Promise<Data> {
    return this.client.requestData({ method: 'POST', url, data });
  }
}
