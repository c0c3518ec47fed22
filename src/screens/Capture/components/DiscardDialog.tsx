import type { ReactElement } from 'react';

import { Dialog } from '../../../components/Dialog';
import { formatCount } from '../../../utils/formatNumber';
import type { DiscardConfirmation } from '../viewmodel/useDiscardConfirmation';

interface DiscardDialogProps {
  pageCount: number;
  confirmation: DiscardConfirmation;
}

export function DiscardDialog({
  pageCount,
  confirmation,
}: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      visible={confirmation.isVisible}
      title="Discard this scan?"
      message={`You will lose ${formatCount(pageCount, 'page')}. Your photo library does not change.`}
      onClose={confirmation.keepPages}
      onHidden={confirmation.handleDialogHidden}
      actions={[
        { label: 'Keep', variant: 'neutral', onPress: confirmation.keepPages },
        {
          label: 'Discard',
          variant: 'destructive',
          onPress: confirmation.discardPages,
        },
      ]}
    />
  );
}
