import type { Plan, PlanId } from '../../../platform';

const MONTHS_PER_YEAR = 12;

export interface PlanOffer {
  id: PlanId;
  name: string;
  description: string;
  displayPrice: string;
  period: string;
  /** Null unless the plan is cheaper than paying monthly. */
  savingPercent: number | null;
}

function buildYearlyOffer(yearly: Plan, monthly: Plan | undefined): PlanOffer {
  const pricePerMonth = yearly.price / MONTHS_PER_YEAR;
  // "en" writes yen as "¥317"; "en-GB" would write "JP¥317".
  const priceFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: yearly.currency,
  });
  // Rounded down, so that the saving is never overstated.
  const savingPercent = monthly
    ? Math.floor(100 - (100 * pricePerMonth) / monthly.price)
    : 0;

  return {
    id: yearly.id,
    name: 'Yearly',
    description: `About ${priceFormat.format(pricePerMonth)} a month`,
    displayPrice: yearly.displayPrice,
    period: 'per year',
    savingPercent: savingPercent > 0 ? savingPercent : null,
  };
}

function buildMonthlyOffer(monthly: Plan): PlanOffer {
  return {
    id: monthly.id,
    name: 'Monthly',
    description: 'Billed every month',
    displayPrice: monthly.displayPrice,
    period: 'per month',
    savingPercent: null,
  };
}

/** Describes the store's `plans`, yearly first. */
export function buildPlanOffers(plans: readonly Plan[]): PlanOffer[] {
  const yearly = plans.find(plan => plan.id === 'yearly');
  const monthly = plans.find(plan => plan.id === 'monthly');

  return [
    yearly && buildYearlyOffer(yearly, monthly),
    monthly && buildMonthlyOffer(monthly),
  ].filter(offer => offer !== undefined);
}
