import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { CONFIRMATION_WORD } from '../services/deleteConfirmation';
import type { AccountDeletion } from '../viewmodel/useAccountDeletion';

const FAILURE_MESSAGE =
  'We could not delete your account. Check your connection and try again.';

interface DeleteAccountDialogProps {
  deletion: AccountDeletion;
  hasRenewingSubscription: boolean;
}

export function DeleteAccountDialog({
  deletion,
  hasRenewingSubscription,
}: DeleteAccountDialogProps): ReactElement {
  const isDeleting = deletion.status === 'deleting';

  return (
    <Dialog
      visible={deletion.status !== 'closed'}
      title="Delete account?"
      message="All your documents, photos and reminders will be removed. This cannot be undone."
      onClose={deletion.closeDialog}
      actions={[
        {
          label: 'Cancel',
          variant: 'neutral',
          disabled: isDeleting,
          onPress: deletion.closeDialog,
        },
        {
          label: 'Delete',
          variant: 'destructive',
          disabled: !deletion.isConfirmed,
          loading: isDeleting,
          onPress: deletion.confirmDeletion,
        },
      ]}
    >
      {hasRenewingSubscription && (
        <Banner
          tone="warning"
          title="Your subscription continues"
          message="Cancel it in the store, or you will still be charged."
        />
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={deletion.input}
        error={deletion.status === 'failed' ? FAILURE_MESSAGE : null}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={deletion.changeInput}
      />
    </Dialog>
  );
}
