import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { hasErrorCode } from '../../../api/apiError';
import type { RootNavigation } from '../../../navigation/types';
import {
  requestEmailCode,
  signInWithEmailCode,
  useAppDispatch,
} from '../../../store';
import { describeSignInError } from '../services/signInErrors';
import { applyCodeInput, CODE_LENGTH } from '../services/signInInput';

/** `verifyFailed` means that the code was never judged, so the same code can be sent again. */
type CodeEntryStatus =
  | 'typing'
  | 'verifying'
  | 'rejected'
  | 'verifyFailed'
  | 'resending'
  | 'resent'
  | 'resendFailed';

interface CodeEntryState {
  status: CodeEntryStatus;
  errorMessage?: string;
}

interface CodeEntryViewModel extends CodeEntryState {
  code: string;
  isBusy: boolean;
  changeCode: (input: string) => void;
  retryCode: () => void;
  resendCode: () => void;
  goBack: () => void;
}

export function useCodeEntryViewModel(email: string): CodeEntryViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const [code, setCode] = useState('');
  const [state, setState] = useState<CodeEntryState>({ status: 'typing' });
  const isBusy = state.status === 'verifying' || state.status === 'resending';

  async function verifyCode(completeCode: string): Promise<void> {
    setState({ status: 'verifying' });
    try {
      await dispatch(signInWithEmailCode(email, completeCode));
    } catch (error) {
      const isRejected = hasErrorCode(error, 'code_incorrect', 'code_expired');
      setState({
        status: isRejected ? 'rejected' : 'verifyFailed',
        errorMessage: describeSignInError(error),
      });
    }
  }

  function changeCode(input: string): void {
    if (isBusy) {
      return;
    }
    const nextCode = applyCodeInput(code, input);
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    } else {
      setState({ status: 'typing' });
    }
  }

  async function resendCode(): Promise<void> {
    setCode('');
    setState({ status: 'resending' });
    try {
      await dispatch(requestEmailCode(email));
      setState({ status: 'resent' });
    } catch (error) {
      setState({
        status: 'resendFailed',
        errorMessage: describeSignInError(error),
      });
    }
  }

  return {
    ...state,
    code,
    isBusy,
    changeCode,
    retryCode: () => verifyCode(code),
    resendCode,
    goBack: () => navigation.goBack(),
  };
}
