import type { ApiClient } from '../api/apiClient';
import type { Account, AccountEdit } from '../api/types';

export class AccountRepository {
  constructor(private readonly client: ApiClient) {}

  fetchAccount(): Promise<Account> {
    return this.client.requestData({ url: '/me' });
  }

  editAccount(edit: AccountEdit): Promise<Account> {
    return this.client.requestData({ method: 'PATCH', url: '/me', data: edit });
  }

  deleteAccount(): Promise<void> {
    return this.client.requestData({ method: 'DELETE', url: '/account' });
  }

  submitReceipt(receipt: string): Promise<Account> {
    return this.client.requestData({
      method: 'POST',
      url: '/billing/receipts',
      data: { receipt },
    });
  }
}
