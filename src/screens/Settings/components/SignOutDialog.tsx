import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { formatCount } from '../../../utils/formatNumber';
import type { SignOutFlow } from '../viewmodel/useSignOut';

export function SignOutDialog({ flow }: { flow: SignOutFlow }): ReactElement {
  // The queue can empty while the dialog is open.
  const message =
    flow.unsentEditCount === 0
      ? 'All your changes are now saved to your account.'
      : `You have ${formatCount(flow.unsentEditCount, 'unsent change')} on this phone. Signing out discards unsent changes. To keep them, connect to the internet first.`;

  return (
    <ConfirmDialog
      visible={flow.isWarningVisible}
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      onClose={flow.closeWarning}
      onConfirm={flow.confirmSignOut}
    />
  );
}
