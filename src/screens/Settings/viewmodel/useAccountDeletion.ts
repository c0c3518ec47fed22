import { useState } from 'react';

import { deleteAccount, useAppDispatch } from '../../../store';
import { isDeletionConfirmed } from '../services/deleteConfirmation';

export interface AccountDeletion {
  status: 'closed' | 'confirming' | 'deleting' | 'failed';
  input: string;
  isConfirmed: boolean;
  changeInput: (input: string) => void;
  openDialog: () => void;
  closeDialog: () => void;
  confirmDeletion: () => void;
}

export function useAccountDeletion(): AccountDeletion {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<AccountDeletion['status']>('closed');
  const [input, setInput] = useState('');

  function openDialog(): void {
    setInput('');
    setStatus('confirming');
  }

  function closeDialog(): void {
    // A request that has been sent cannot be canceled, so the dialog waits for its result.
    if (status !== 'deleting') {
      setStatus('closed');
    }
  }

  function confirmDeletion(): void {
    setStatus('deleting');
    dispatch(deleteAccount()).catch(() => setStatus('failed'));
  }

  return {
    status,
    input,
    isConfirmed: isDeletionConfirmed(input),
    changeInput: setInput,
    openDialog,
    closeDialog,
    confirmDeletion,
  };
}
