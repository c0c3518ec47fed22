import type { Account } from '../../../api/types';
import { getJapanDate } from '../../../utils/calendarDate';
import { formatFullDate } from '../../../utils/formatDate';

export function describePremiumPlan({ subscription }: Account): string {
  return subscription ? `Premium, ${subscription.planId}` : 'Premium';
}

export function describeRenewal({
  premiumUntil,
  subscription,
}: Account): { title: string; value: string } | null {
  if (premiumUntil === null) {
    return null;
  }
  return {
    title: subscription?.willRenew ? 'Renews' : 'Ends',
    value: formatFullDate(getJapanDate(premiumUntil)),
  };
}
