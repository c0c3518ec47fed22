import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { formatShortDate } from '../../utils/formatDate';
import { PaywallFooter } from './components/PaywallFooter';
import { PaywallHeadline } from './components/PaywallHeadline';
import { PlanPicker } from './components/PlanPicker';
import { styles } from './styles/PaywallScreen.styles';
import { usePaywallViewModel } from './viewmodel/usePaywallViewModel';

export function PaywallScreen(): ReactElement {
  const viewModel = usePaywallViewModel();
  const { error, quota, today } = viewModel;
  const scrollRef = useRef<ScrollView>(null);

  // A user who misses the error might buy a second time.
  useEffect(() => {
    if (error) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [error]);

  return (
    <Screen
      scrollable
      scrollRef={scrollRef}
      header={<Header title="Premium" onClose={viewModel.closePaywall} />}
      footer={<PaywallFooter viewModel={viewModel} />}
    >
      <PaywallHeadline />
      {error && <Banner tone="danger" {...error} style={styles.banner} />}
      {!error && quota && (
        <Banner
          tone="info"
          title={`Scans left this month: ${quota.remainingCount}/${quota.limit}`}
          message={
            quota.remainingCount < quota.limit
              ? `Your free scans come back on ${formatShortDate(quota.resetsOn, today)}.`
              : undefined
          }
          style={styles.banner}
        />
      )}
      <PlanPicker viewModel={viewModel} />
    </Screen>
  );
}
