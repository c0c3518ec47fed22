import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { TextLink } from '../../../components/TextLink';
import { Typography } from '../../../components/Typography';
import { styles } from '../styles/PaywallScreen.styles';
import type { PaywallViewModel } from '../viewmodel/usePaywallViewModel';

export function PaywallFooter({
  viewModel,
}: {
  viewModel: PaywallViewModel;
}): ReactElement {
  const { pendingAction, selectedOffer } = viewModel;

  return (
    <Footer transparent style={styles.footer}>
      {selectedOffer && (
        <>
          <Typography
            variant="caption"
            color="textMuted"
            align="center"
            style={styles.renewalNote}
          >
            Renews automatically until you cancel in the store.
          </Typography>
          <Button
            label={`Buy ${selectedOffer.id} for ${selectedOffer.displayPrice}`}
            loading={pendingAction === 'buy'}
            disabled={
              pendingAction === 'restore' || viewModel.hasUnconfirmedReceipt
            }
            onPress={() => viewModel.buyPlan(selectedOffer.id)}
          />
        </>
      )}
      {viewModel.isStoreUnavailable && (
        <Button
          variant="secondary"
          icon="refresh"
          label="Try again"
          onPress={viewModel.reloadOffers}
        />
      )}
      <View style={styles.links}>
        <TextLink
          label={
            pendingAction === 'restore' ? 'Restoring…' : 'Restore purchases'
          }
          disabled={pendingAction !== null || !selectedOffer}
          onPress={viewModel.restorePurchases}
          style={styles.restoreLink}
        />
        <TextLink
          role="link"
          weight="medium"
          label="Terms"
          onPress={viewModel.openTerms}
        />
        <TextLink
          role="link"
          weight="medium"
          label="Privacy"
          onPress={viewModel.openPrivacy}
        />
      </View>
    </Footer>
  );
}
