import { Platform } from 'react-native';

import type { Billing } from '../billing';

const MANAGE_SUBSCRIPTION_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** StoreKit and Play Billing are not connected, so the store is always unavailable. */
export const billing: Billing = {
  getPlans: async () => [],
  buy: async () => ({ outcome: 'failed' }),
  restore: async () => ({ outcome: 'failed' }),
  status: async () => ({
    isStoreAvailable: false,
    subscription: null,
    manageSubscriptionUrl: MANAGE_SUBSCRIPTION_URL,
  }),
};
