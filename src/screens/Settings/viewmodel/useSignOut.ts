import { useState } from 'react';

import {
  selectUnsentEditCount,
  signOut,
  useAppDispatch,
  useAppSelector,
} from '../../../store';

export interface SignOutFlow {
  unsentEditCount: number;
  isWarningVisible: boolean;
  isSigningOut: boolean;
  requestSignOut: () => void;
  confirmSignOut: () => void;
  closeWarning: () => void;
}

export function useSignOut(): SignOutFlow {
  const dispatch = useAppDispatch();
  const unsentEditCount = useAppSelector(selectUnsentEditCount);
  const [status, setStatus] = useState<'idle' | 'warning' | 'signingOut'>(
    'idle',
  );

  function confirmSignOut(): void {
    setStatus('signingOut');
    dispatch(signOut());
  }

  return {
    unsentEditCount,
    isWarningVisible: status === 'warning',
    isSigningOut: status === 'signingOut',
    requestSignOut:
      unsentEditCount > 0 ? () => setStatus('warning') : confirmSignOut,
    confirmSignOut,
    closeWarning: () => setStatus('idle'),
  };
}
