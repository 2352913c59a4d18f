import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  /** Without it, the dialog can only be closed. iOS may not present a Modal that replaces another. */
  confirmLabel?: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm?(): void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      footer={
        <>
          {confirmLabel && onConfirm && (
            <Button
              label={confirmLabel}
              variant={dialogProps.tone === 'danger' ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
          )}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant={confirmLabel ? 'plain' : 'primary'}
            onPress={dialogProps.onClose}
          />
        </>
      }
    />
  );
}
