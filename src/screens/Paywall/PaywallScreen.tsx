import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { formatShortDate } from '../../utils/formatDate';
import { PaywallFooter } from './components/PaywallFooter';
import { PlanPicker } from './components/PlanPicker';
import { styles } from './styles/PaywallScreen.styles';
import { usePaywallViewModel } from './viewmodel/usePaywallViewModel';

export function PaywallScreen(): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const viewModel = usePaywallViewModel();
  const { error, quota, today } = viewModel;

  return (
    <Screen
      scrollable
      header={<Header title="Premium" onClose={viewModel.closePaywall} />}
      footer={<PaywallFooter viewModel={viewModel} />}
    >
      {!isNarrow && (
        <View style={styles.icon}>
          <AppIcon size={72} />
        </View>
      )}
      <View style={styles.pitch}>
        <Typography role="heading" variant={isNarrow ? 'title' : 'display'}>
          {'Unlimited scans\nwith Premium'}
        </Typography>
        <Typography
          variant={isNarrow ? 'bodySmall' : 'body'}
          color="textSecondary"
        >
          Scan every letter the day it arrives. Your documents, reminders and
          guides stay free.
        </Typography>
      </View>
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
