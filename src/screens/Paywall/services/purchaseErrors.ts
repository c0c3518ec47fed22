import { hasErrorCode } from '../../../api/apiError';

export interface PurchaseError {
  title: string;
  message: string;
}

export const PURCHASE_FAILED: PurchaseError = {
  title: 'The purchase did not go through',
  message: 'Check your payment method in the store and try again.',
};

export const RESTORE_FAILED: PurchaseError = {
  title: 'We could not restore your purchases',
  message: 'Check your connection and try again.',
};

/** Describes a failed receipt check. The store may already have charged the user. */
export function describeReceiptError(error: unknown): PurchaseError {
  if (hasErrorCode(error, 'receipt_in_use')) {
    return {
      title: 'This subscription belongs to another account',
      message: 'Sign in with the Todoku account that you bought it for.',
    };
  }
  return {
    title: 'We could not confirm your purchase',
    message: hasErrorCode(error, 'receipt_invalid')
      ? 'Do not buy again. Check the subscription in the store, then tap Restore purchases.'
      : 'Do not buy again. Check your connection, then tap Restore purchases.',
  };
}
