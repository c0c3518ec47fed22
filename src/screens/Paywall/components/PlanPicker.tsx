import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Typography } from '../../../components/Typography';
import { radius } from '../../../theme';
import { styles } from '../styles/PaywallScreen.styles';
import { PLAN_OPTION_HEIGHT } from '../styles/PlanOption.styles';
import type { PaywallViewModel } from '../viewmodel/usePaywallViewModel';
import { PlanOption } from './PlanOption';

export function PlanPicker({
  viewModel,
}: {
  viewModel: PaywallViewModel;
}): ReactElement {
  if (viewModel.isStoreUnavailable) {
    return (
      <Card style={styles.unavailable}>
        <Icon name="store-off-outline" size={32} />
        <Typography role="heading" weight="semibold" align="center">
          The store is unavailable
        </Typography>
        <Typography variant="bodySmall" color="textSecondary" align="center">
          Premium cannot be bought at the moment. Everything else works as
          usual.
        </Typography>
      </Card>
    );
  }
  return (
    <>
      <SectionHeader title="Choose a plan" />
      {viewModel.offers === null ? (
        <Skeleton label="Loading prices" style={styles.plans}>
          <SkeletonBlock
            width="100%"
            height={PLAN_OPTION_HEIGHT}
            borderRadius={radius.lg}
          />
          <SkeletonBlock
            width="100%"
            height={PLAN_OPTION_HEIGHT}
            borderRadius={radius.lg}
          />
        </Skeleton>
      ) : (
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {viewModel.offers.map(offer => (
            <PlanOption
              key={offer.id}
              offer={offer}
              selected={offer === viewModel.selectedOffer}
              disabled={viewModel.pendingAction !== null}
              onPress={() => viewModel.selectPlan(offer.id)}
            />
          ))}
        </View>
      )}
    </>
  );
}
