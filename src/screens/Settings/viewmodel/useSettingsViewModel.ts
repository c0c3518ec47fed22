import { useNavigation } from '@react-navigation/native';

import type { Account, ReminderLeadDays } from '../../../api/types';
import type { RootNavigation } from '../../../navigation/types';
import { useExternalLinks } from '../../../navigation/useExternalLinks';
import { useAppConfig } from '../../../platform';
import type { ScanQuota } from '../../../rules/quota';
import {
  editAccount,
  requestNotificationPermission,
  selectAccount,
  selectNotificationPermission,
  selectScanQuota,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { type AccountDeletion, useAccountDeletion } from './useAccountDeletion';
import { type SignOutFlow, useSignOut } from './useSignOut';

const DICTIONARY_LICENSE_URL = 'https://www.edrdg.org/edrdg/licence.html';

interface SettingsViewModel {
  account: Account | null;
  /** Null for a premium account. */
  quota: ScanQuota | null;
  areNotificationsDenied: boolean;
  signOutFlow: SignOutFlow;
  deletion: AccountDeletion;
  changeNotifications: (notificationsOn: boolean) => void;
  changeLeadDays: (reminderLeadDays: ReminderLeadDays) => void;
  openAppSettings: () => void;
  openSubscriptionPage: () => void;
  openPaywall: () => void;
  openTerms: () => void;
  openPrivacy: () => void;
  openDictionaryLicense: () => void;
  goBack: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const config = useAppConfig();
  const { openAppSettings, openSubscriptionPage, openUrl } = useExternalLinks();
  const account = useAppSelector(selectAccount);
  const quota = useAppSelector(selectScanQuota);
  const permission = useAppSelector(selectNotificationPermission);
  const signOutFlow = useSignOut();
  const deletion = useAccountDeletion();

  function changeNotifications(notificationsOn: boolean): void {
    dispatch(editAccount({ notificationsOn }));
    if (permission === 'denied') {
      openAppSettings();
    } else if (notificationsOn) {
      dispatch(requestNotificationPermission());
    }
  }

  return {
    account,
    quota,
    areNotificationsDenied: permission === 'denied',
    signOutFlow,
    deletion,
    changeNotifications,
    changeLeadDays: reminderLeadDays =>
      dispatch(editAccount({ reminderLeadDays })),
    openAppSettings,
    openSubscriptionPage,
    openPaywall: () => navigation.navigate('Paywall'),
    openTerms: () => openUrl(config.termsUrl),
    openPrivacy: () => openUrl(config.privacyUrl),
    openDictionaryLicense: () => openUrl(DICTIONARY_LICENSE_URL),
    goBack: () => navigation.goBack(),
  };
}
