export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The price as the store formats it, for example "¥480". */
  displayPrice: string;
  /** The price in major units of `currency`. */
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

/** `receipt` is opaque: only the server's receipt check grants premium. */
export type PurchaseResult =
  | { outcome: 'purchased'; receipt: string }
  | { outcome: 'cancelled' }
  | { outcome: 'failed' };

export type RestoreResult =
  | { outcome: 'restored'; receipt: string }
  | { outcome: 'none' }
  | { outcome: 'failed' };

export interface StoreSubscription {
  planId: PlanId;
  willRenew: boolean;
}

export interface BillingStatus {
  isStoreAvailable: boolean;
  /** The store account's active subscription. */
  subscription: StoreSubscription | null;
  /** The store's own page for changing or canceling a subscription. */
  manageSubscriptionUrl: string;
}

export interface Billing {
  /** Resolves to an empty list while the store is unavailable. */
  getPlans(): Promise<Plan[]>;
  buy(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  status(): Promise<BillingStatus>;
}
