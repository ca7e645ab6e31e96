import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {Dialog, type DialogProps} from './Dialog';
import {DialogButtons} from './DialogButtons';

interface ConfirmDialogProps extends DialogProps {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  function confirmAction(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog {...dialogProps}>
      <AppText color="secondaryText">{message}</AppText>
      <DialogButtons
        isDestructive
        confirmLabel={confirmLabel}
        onConfirm={confirmAction}
        onCancel={dialogProps.onClose}
      />
    </Dialog>
  );
}
