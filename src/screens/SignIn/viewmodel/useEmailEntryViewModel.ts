import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RootNavigation } from '../../../navigation/types';
import { requestEmailCode, useAppDispatch } from '../../../store';
import {
  describeSignInError,
  INVALID_EMAIL_MESSAGE,
} from '../services/signInErrors';
import { parseEmail } from '../services/signInInput';

interface EmailEntryViewModel {
  input: string;
  errorMessage: string | null;
  isSending: boolean;
  changeInput: (input: string) => void;
  sendCode: () => void;
  goBack: () => void;
}

export function useEmailEntryViewModel(): EmailEntryViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setErrorMessage(null);
  }

  async function sendCode(): Promise<void> {
    const email = parseEmail(input);
    setErrorMessage(email === null ? INVALID_EMAIL_MESSAGE : null);
    if (email === null || isSending) {
      return;
    }
    setIsSending(true);
    try {
      await dispatch(requestEmailCode(email));
      if (navigation.isFocused()) {
        navigation.navigate('CodeEntry', { email });
      }
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    } finally {
      setIsSending(false);
    }
  }

  return {
    input,
    errorMessage,
    isSending,
    changeInput,
    sendCode,
    goBack: () => navigation.goBack(),
  };
}
