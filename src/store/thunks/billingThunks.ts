import { accountReceived } from '../slices/accountSlice';
import type { AppThunk } from '../types';

/** Resolves to whether the account is now premium. Rejects with `ApiError`. */
export function submitReceipt(receipt: string): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { repositories, runSerially }) =>
    runSerially(async () => {
      const account = await repositories.account.submitReceipt(receipt);
      dispatch(accountReceived(account));
      return account.plan === 'premium';
    });
}
