import { captureState } from './captureState';
import {
  failRequests,
  fillField,
  goOffline,
  setUsedScanCount,
  signIn,
  stallRequests,
  startPremium,
  updateSettings,
} from './steps';

const SETTINGS = [signIn, 'Settings'];
const PREMIUM = [startPremium, ...SETTINGS];
const PAYWALL = [setUsedScanCount(10), ...SETTINGS, 'Get Premium'];
const CONFIRMED = [
  'Delete account',
  fillField('Type DELETE to confirm', 'DELETE'),
];

captureState('settings', SETTINGS, 'Free', { isFullLength: true });
captureState('settings-premium', PREMIUM, 'Manage subscription');
captureState(
  'settings-notifications-denied',
  [updateSettings({ notificationPermission: 'denied' }), ...SETTINGS],
  'Off in system settings',
);
captureState(
  'settings-sign-out',
  [...SETTINGS, goOffline, ({ app }) => app.selectOption('1 day'), 'Sign out'],
  'Sign out?',
);
captureState('settings-delete', [...SETTINGS, 'Delete account'], 'Cancel');
captureState('settings-delete-premium', [...PREMIUM, ...CONFIRMED], 'Cancel');
captureState(
  'settings-delete-failed',
  [...SETTINGS, ...CONFIRMED, goOffline, 'Delete'],
  /could not delete/,
);

captureState('paywall', PAYWALL, 'Monthly');
captureState(
  'paywall-buying',
  [...PAYWALL, stallRequests('/billing/*'), /^Buy/],
  'Monthly',
);
captureState(
  'paywall-failed',
  [...PAYWALL, updateSettings({ purchase: 'fail' }), /^Buy/],
  /did not go through/,
);
captureState(
  'paywall-unconfirmed',
  [...PAYWALL, failRequests('/billing/*'), /^Buy/],
  /could not confirm/,
);
captureState(
  'paywall-canceled',
  [...PAYWALL, updateSettings({ purchase: 'cancel' }), /^Buy/],
  'Purchase cancelled',
  { isToast: true },
);
captureState(
  'paywall-nothing-to-restore',
  [...PAYWALL, 'Restore purchases'],
  'No active subscription found',
  { isToast: true },
);
captureState(
  'paywall-unavailable',
  [updateSettings({ store: 'unavailable' }), ...PAYWALL],
  'The store is unavailable',
);
