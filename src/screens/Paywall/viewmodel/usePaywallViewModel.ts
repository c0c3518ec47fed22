import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RootNavigation } from '../../../navigation/types';
import { useExternalLinks } from '../../../navigation/useExternalLinks';
import { type PlanId, useAppConfig } from '../../../platform';
import type { ScanQuota } from '../../../rules/quota';
import { selectScanQuota, selectToday, useAppSelector } from '../../../store';
import type { CalendarDate } from '../../../utils/calendarDate';
import type { PlanOffer } from '../services/planOffers';
import { type PlanOffers, usePlanOffers } from './usePlanOffers';
import { type Purchase, usePurchase } from './usePurchase';

export interface PaywallViewModel extends PlanOffers, Purchase {
  quota: ScanQuota | null;
  today: CalendarDate;
  isStoreUnavailable: boolean;
  selectedOffer: PlanOffer | undefined;
  selectPlan: (planId: PlanId) => void;
  openTerms: () => void;
  openPrivacy: () => void;
  closePaywall: () => void;
}

export function usePaywallViewModel(): PaywallViewModel {
  const navigation = useNavigation<RootNavigation>();
  const config = useAppConfig();
  const { openUrl } = useExternalLinks();
  const quota = useAppSelector(selectScanQuota);
  const today = useAppSelector(selectToday);
  const { offers, reloadOffers } = usePlanOffers();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);

  const purchase = usePurchase(() => {
    if (navigation.isFocused()) {
      // Returns to an open Capture with its pages, or replaces the Paywall with a new one.
      navigation.popTo('Capture');
    }
  });

  return {
    ...purchase,
    offers,
    reloadOffers,
    quota,
    today,
    isStoreUnavailable: offers?.length === 0,
    selectedOffer:
      offers?.find(offer => offer.id === selectedPlanId) ?? offers?.[0],
    selectPlan: setSelectedPlanId,
    openTerms: () => openUrl(config.termsUrl),
    openPrivacy: () => openUrl(config.privacyUrl),
    closePaywall: () => navigation.goBack(),
  };
}
