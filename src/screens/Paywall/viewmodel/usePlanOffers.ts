import { useCallback, useEffect, useState } from 'react';

import { usePlatform } from '../../../platform';
import { buildPlanOffers, type PlanOffer } from '../services/planOffers';

export interface PlanOffers {
  /** Null while loading, and empty while the store is unavailable. */
  offers: PlanOffer[] | null;
  reloadOffers: () => void;
}

export function usePlanOffers(): PlanOffers {
  const { billing } = usePlatform();
  const [offers, setOffers] = useState<PlanOffer[] | null>(null);

  const reloadOffers = useCallback(async () => {
    setOffers(null);
    const plans = await billing.getPlans().catch(() => []);
    setOffers(buildPlanOffers(plans));
  }, [billing]);

  useEffect(() => {
    reloadOffers();
  }, [reloadOffers]);

  return { offers, reloadOffers };
}
