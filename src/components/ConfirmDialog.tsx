import { type ReactElement, useRef } from 'react';

import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called for either answer; the caller hides the dialog. */
  onClose: () => void;
  /** Called once the dialog is hidden, so that it can safely remove the screen. */
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const isConfirmedRef = useRef(false);

  function handleConfirm(): void {
    isConfirmedRef.current = true;
    dialogProps.onClose();
  }

  function handleHidden(): void {
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onConfirm();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      onHidden={handleHidden}
      actions={[
        {
          label: cancelLabel,
          variant: 'neutral',
          onPress: dialogProps.onClose,
        },
        { label: confirmLabel, variant: 'destructive', onPress: handleConfirm },
      ]}
    />
  );
}
