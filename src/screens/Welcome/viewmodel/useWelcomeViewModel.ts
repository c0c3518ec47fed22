import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RootNavigation } from '../../../navigation/types';
import { useExternalLinks } from '../../../navigation/useExternalLinks';
import { usePlatform } from '../../../platform';
import {
  selectSessionNotice,
  type SessionNotice,
  signInWithApple,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

export type WelcomeNoticeKind = SessionNotice | 'appleSignInFailed';

interface WelcomeViewModel {
  notice: WelcomeNoticeKind | null;
  isAppleAvailable: boolean;
  isSigningIn: boolean;
  startAppleSignIn: () => void;
  openEmailEntry: () => void;
  openGuides: () => void;
  openSubscriptionPage: () => void;
}

export function useWelcomeViewModel(): WelcomeViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const { appleSignIn } = usePlatform();
  const { openSubscriptionPage } = useExternalLinks();
  const sessionNotice = useAppSelector(selectSessionNotice);
  const [appleStatus, setAppleStatus] = useState<'idle' | 'pending' | 'failed'>(
    'idle',
  );

  async function startAppleSignIn(): Promise<void> {
    setAppleStatus('pending');
    try {
      await dispatch(signInWithApple());
      setAppleStatus('idle');
    } catch {
      setAppleStatus('failed');
    }
  }

  return {
    notice: appleStatus === 'failed' ? 'appleSignInFailed' : sessionNotice,
    isAppleAvailable: appleSignIn.isAvailable,
    isSigningIn: appleStatus === 'pending',
    startAppleSignIn,
    openEmailEntry: () => navigation.navigate('EmailEntry'),
    openGuides: () => navigation.navigate('GuideList'),
    openSubscriptionPage,
  };
}
