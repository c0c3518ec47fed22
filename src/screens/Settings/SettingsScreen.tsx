import type { ReactElement } from 'react';

import { Disclaimer } from '../../components/Disclaimer';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Spinner } from '../../components/Spinner';
import { Typography } from '../../components/Typography';
import { AboutLinks } from './components/AboutLinks';
import { AccountCard } from './components/AccountCard';
import { DeleteAccountDialog } from './components/DeleteAccountDialog';
import { RemindersCard } from './components/RemindersCard';
import { SignOutDialog } from './components/SignOutDialog';
import { styles } from './styles/SettingsScreen.styles';
import { useSettingsViewModel } from './viewmodel/useSettingsViewModel';

export function SettingsScreen(): ReactElement {
  const viewModel = useSettingsViewModel();
  const { account, deletion, signOutFlow } = viewModel;

  if (account === null) {
    return <Screen />;
  }
  return (
    <Screen
      scrollable
      header={<Header title="Settings" onBack={viewModel.goBack} />}
    >
      <SectionHeader compact title="Account" />
      <AccountCard
        account={account}
        quota={viewModel.quota}
        onGetPremium={viewModel.openPaywall}
        onManageSubscription={viewModel.openSubscriptionPage}
      />

      <SectionHeader title="Reminders" />
      <RemindersCard
        account={account}
        isDenied={viewModel.areNotificationsDenied}
        onNotificationsChange={viewModel.changeNotifications}
        onLeadDaysChange={viewModel.changeLeadDays}
        onOpenAppSettings={viewModel.openAppSettings}
      />
      <Typography variant="caption" color="textMuted" style={styles.footnote}>
        Sent at 09:00 Japan time: once before, once on the day.
      </Typography>

      <RowGroup style={styles.accountActions}>
        {signOutFlow.isSigningOut ? (
          <ListRow disabled title="Signing out" trailing={<Spinner />} />
        ) : (
          <ListRow
            tone="primary"
            title="Sign out"
            trailingIcon="logout"
            onPress={signOutFlow.requestSignOut}
          />
        )}
        <ListRow
          tone="danger"
          title="Delete account"
          trailingIcon="trash-can-outline"
          onPress={deletion.openDialog}
        />
      </RowGroup>
      <Disclaimer />
      <AboutLinks
        onOpenTerms={viewModel.openTerms}
        onOpenPrivacy={viewModel.openPrivacy}
        onOpenDictionaryLicense={viewModel.openDictionaryLicense}
      />

      <SignOutDialog flow={signOutFlow} />
      <DeleteAccountDialog
        deletion={deletion}
        hasRenewingSubscription={
          account.plan === 'premium' &&
          account.subscription?.willRenew !== false
        }
      />
    </Screen>
  );
}
