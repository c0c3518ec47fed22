import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { DiscardGuard } from '../../../navigation/useDiscardGuard';
import { formatCount } from '../../../utils/formatNumber';

interface DiscardDialogProps {
  pageCount: number;
  guard: DiscardGuard;
}

export function DiscardDialog({
  pageCount,
  guard,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      visible={guard.isDialogVisible}
      title="Discard this scan?"
      message={`You will lose ${formatCount(pageCount, 'page')}. Your photo library does not change.`}
      cancelLabel="Keep"
      confirmLabel="Discard"
      onClose={guard.closeDialog}
      onConfirm={guard.discardChanges}
    />
  );
}
