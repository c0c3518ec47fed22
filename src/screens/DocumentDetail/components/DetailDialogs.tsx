import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { formatHeadlineTitle } from '../services/headlineParts';
import type { DocumentDetailViewModel } from '../viewmodel/useDocumentDetailViewModel';
import { ReminderSheet } from './ReminderSheet';

export function DetailDialogs({
  viewModel,
}: {
  viewModel: DocumentDetailViewModel;
}): ReactElement {
  const { headline, completion, reminder, scamFlag, deletion } = viewModel;

  return (
    <>
      {reminder && (
        <ReminderSheet
          reminder={reminder}
          subtitle={formatHeadlineTitle(headline)}
        />
      )}
      <Dialog
        visible={completion.isScopeDialogVisible}
        onClose={completion.closeScopeDialog}
        title="What have you paid?"
        message={completion.scopeMessage}
        actions={[
          {
            label: 'This instalment',
            onPress: completion.markCurrentInstallmentPaid,
          },
          {
            label: 'All instalments',
            variant: 'secondary',
            onPress: completion.markAllDone,
          },
          {
            label: 'Cancel',
            variant: 'neutral',
            onPress: completion.closeScopeDialog,
          },
        ]}
      />
      <ConfirmDialog
        visible={scamFlag.isDialogVisible}
        title="Remove the scam warning?"
        message="Only do this after checking with the sender. Use a phone number from their official website, not from this letter."
        confirmLabel="Remove"
        onClose={scamFlag.closeDialog}
        onConfirm={scamFlag.clearFlag}
      />
      <ConfirmDialog
        visible={deletion.isDialogVisible}
        title="Delete this document?"
        message={deletion.message}
        confirmLabel="Delete"
        onClose={deletion.closeDialog}
        onConfirm={deletion.confirmDeletion}
      />
    </>
  );
}
