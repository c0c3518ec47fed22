import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useStyles } from '../styles/WelcomeScreen.styles';
import type { WelcomeNoticeKind } from '../viewmodel/useWelcomeViewModel';

const ACCOUNT_DELETED: BannerProps = {
  tone: 'success',
  title: 'Your account has been deleted',
};

const NOTICES: Record<WelcomeNoticeKind, BannerProps> = {
  expired: {
    tone: 'info',
    title: 'Your session has expired',
    message: 'Sign in again. Your documents and changes are kept.',
  },
  // A subscription whose renewal is being retried is not premium, but can still be charged.
  accountDeleted: {
    ...ACCOUNT_DELETED,
    message: 'If you have a subscription, cancel it in the store.',
  },
  premiumAccountDeleted: {
    ...ACCOUNT_DELETED,
    message: 'Cancel your subscription in the store.',
  },
  appleSignInFailed: {
    tone: 'danger',
    title: 'We could not sign you in with Apple',
    message: 'Check your connection and try again, or sign in by e-mail code.',
  },
};

interface WelcomeNoticeProps {
  kind: WelcomeNoticeKind;
  onManageSubscription: () => void;
}

export function WelcomeNotice({
  kind,
  onManageSubscription,
}: WelcomeNoticeProps): ReactElement {
  const styles = useStyles();

  return (
    <Banner {...NOTICES[kind]} style={styles.notice}>
      {kind === 'premiumAccountDeleted' && (
        <Button
          compact
          variant="surface"
          icon="open-in-new"
          label="Manage subscription"
          onPress={onManageSubscription}
        />
      )}
    </Banner>
  );
}
