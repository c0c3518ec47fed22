import { v4 as createUuid } from 'uuid';

import type { Billing, Plan, PlanId, StoreSubscription } from '../src/platform';
import type { SettingsStore } from './settings';

const PLANS: Plan[] = [
  { id: 'monthly', displayPrice: '¥480', price: 480, currency: 'JPY' },
  { id: 'yearly', displayPrice: '¥3,800', price: 3800, currency: 'JPY' },
];

export function createFakeBilling({ getSettings }: SettingsStore): Billing {
  let subscription: StoreSubscription | null = null;

  function isStoreAvailable(): boolean {
    return getSettings().store === 'available';
  }

  /** Returns a receipt that only the dev server accepts. */
  function startSubscription(planId: PlanId): string {
    subscription = { planId, willRenew: true };
    return `dev-receipt:${planId}:${createUuid()}`;
  }

  return {
    async getPlans() {
      return isStoreAvailable() ? PLANS : [];
    },
    async buy(planId) {
      const { purchase } = getSettings();
      if (!isStoreAvailable() || purchase === 'fail') {
        return { outcome: 'failed' };
      }
      return purchase === 'cancel'
        ? { outcome: 'cancelled' }
        : { outcome: 'purchased', receipt: startSubscription(planId) };
    },
    async restore() {
      const { restore } = getSettings();
      if (!isStoreAvailable() || restore === 'fail') {
        return { outcome: 'failed' };
      }
      return restore === 'none'
        ? { outcome: 'none' }
        : { outcome: 'restored', receipt: startSubscription(restore) };
    },
    async status() {
      return {
        isStoreAvailable: isStoreAvailable(),
        subscription,
        manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
      };
    },
  };
}
