import { useState } from 'react';

import { showToast } from '../../../components/Toast';
import {
  type PlanId,
  type PurchaseResult,
  type RestoreResult,
  usePlatform,
} from '../../../platform';
import { submitReceipt, useAppDispatch } from '../../../store';
import {
  describeReceiptError,
  PURCHASE_FAILED,
  type PurchaseError,
  RESTORE_FAILED,
} from '../services/purchaseErrors';

type StoreAction = 'buy' | 'restore';

export interface Purchase {
  pendingAction: StoreAction | null;
  error: PurchaseError | null;
  /** The store may have charged the user for a receipt that the server has not accepted. */
  hasUnconfirmedReceipt: boolean;
  buyPlan: (planId: PlanId) => void;
  restorePurchases: () => void;
}

const NO_SUBSCRIPTION_MESSAGE = 'No active subscription found';

/** Runs store transactions, and calls `onPremium` once the server has accepted a receipt. */
export function usePurchase(onPremium: () => void): Purchase {
  const dispatch = useAppDispatch();
  const { billing } = usePlatform();
  const [pendingAction, setPendingAction] = useState<StoreAction | null>(null);
  const [error, setError] = useState<PurchaseError | null>(null);
  const [hasUnconfirmedReceipt, setHasUnconfirmedReceipt] = useState(false);

  async function redeemReceipt(
    receipt: string,
    successMessage: string,
  ): Promise<void> {
    try {
      const isPremium = await dispatch(submitReceipt(receipt));
      setHasUnconfirmedReceipt(false);
      if (isPremium) {
        onPremium();
        showToast(successMessage, 'success');
      } else {
        showToast(NO_SUBSCRIPTION_MESSAGE);
      }
    } catch (receiptError) {
      setHasUnconfirmedReceipt(true);
      setError(describeReceiptError(receiptError));
    }
  }

  async function runTransaction(
    action: StoreAction,
    request: Promise<PurchaseResult | RestoreResult>,
  ): Promise<void> {
    setError(null);
    setPendingAction(action);
    const result = await request.catch(() => ({ outcome: 'failed' as const }));
    switch (result.outcome) {
      case 'purchased':
        await redeemReceipt(result.receipt, 'Premium is active');
        break;
      case 'restored':
        await redeemReceipt(result.receipt, 'Premium restored');
        break;
      case 'cancelled':
        showToast('Purchase cancelled');
        break;
      case 'none':
        setHasUnconfirmedReceipt(false);
        showToast(NO_SUBSCRIPTION_MESSAGE);
        break;
      case 'failed':
        setError(action === 'buy' ? PURCHASE_FAILED : RESTORE_FAILED);
    }
    setPendingAction(null);
  }

  return {
    pendingAction,
    error,
    hasUnconfirmedReceipt,
    buyPlan: planId => runTransaction('buy', billing.buy(planId)),
    restorePurchases: () => runTransaction('restore', billing.restore()),
  };
}
