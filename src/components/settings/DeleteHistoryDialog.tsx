import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/apiError';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasOpenAlert } from '../../store/selectors/alertSelectors';
import { toastShown } from '../../store/slices/feedbackSlice';
import { deleteTrackingHistory } from '../../store/thunks/trackingThunks';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';

interface DeleteHistoryDialogProps {
  onDeleted(): Promise<unknown>;
  onClose(): void;
}

export function DeleteHistoryDialog({
  onDeleted,
  onClose,
}: DeleteHistoryDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasOpenAlert = useAppSelector(selectHasOpenAlert);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<ApiError>();

  async function confirmDeletion(): Promise<void> {
    setIsBusy(true);
    const deletionError = await dispatch(deleteTrackingHistory());
    if (deletionError) {
      setError(deletionError);
      setIsBusy(false);
      return;
    }
    await onDeleted();
    onClose();
    dispatch(toastShown(t('settings.history.deletion.done')));
  }

  if (hasOpenAlert || error?.code === 'alert_open') {
    return (
      <ConfirmDialog
        icon="lock-outline"
        title={t('settings.history.deletion.unavailableTitle')}
        message={t('settings.history.deletion.unavailable')}
        cancelLabel={t('common.close')}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      tone="danger"
      title={t('settings.history.deletion.title')}
      message={t('settings.history.deletion.message')}
      confirmLabel={t(error ? 'common.retry' : 'common.delete')}
      isBusy={isBusy}
      onConfirm={confirmDeletion}
      onClose={() => !isBusy && onClose()}
    >
      {error && (
        <Notice
          icon="cloud-off-outline"
          tone="warning"
          message={t('settings.history.deletion.failed')}
        />
      )}
    </ConfirmDialog>
  );
}
