import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasOpenAlert } from '../../store/selectors/alertSelectors';
import {
  unregisterAccount,
  type UnregistrationFailure,
} from '../../store/thunks/unregistrationThunks';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';

const DELETED_ITEMS = [
  { name: 'positions', icon: 'map-marker-outline' },
  { name: 'account', icon: 'account-outline' },
  { name: 'phone', icon: 'cellphone' },
] as const;

function DeletedItemList(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.list, { backgroundColor: colors.background }]}>
      <AppText variant="captionStrong" color="textSecondary">
        {t('settings.unregister.deleted.title')}
      </AppText>
      {DELETED_ITEMS.map(({ name, icon }) => (
        <View key={name} style={styles.item}>
          <Icon name={icon} size={20} color="textSecondary" />
          <AppText style={styles.itemText}>
            {t(`settings.unregister.deleted.${name}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('settings.unregister.deleted.alerts')}
      </AppText>
    </View>
  );
}

interface UnregisterDialogProps {
  onClose(): void;
}

export function UnregisterDialog({
  onClose,
}: UnregisterDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasOpenAlert = useAppSelector(selectHasOpenAlert);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<UnregistrationFailure | null>(null);

  async function confirmUnregistration(): Promise<void> {
    setIsBusy(true);
    setFailure(await dispatch(unregisterAccount()));
    setIsBusy(false);
  }

  // Closing cannot recall the request, so the dialog stays open to show its outcome.
  const sharedProps = {
    isBusy,
    onConfirm: confirmUnregistration,
    onClose: () => !isBusy && onClose(),
  };
  if (failure) {
    const canRetry = failure !== 'signedInElsewhere';
    return (
      <ConfirmDialog
        {...sharedProps}
        icon={canRetry ? 'cloud-off-outline' : 'cellphone-link'}
        tone="warning"
        title={t(`settings.unregister.failure.${failure}.title`)}
        message={t(`settings.unregister.failure.${failure}.message`)}
        confirmLabel={canRetry ? t('common.retry') : undefined}
        cancelLabel={t('common.close')}
      />
    );
  }
  return (
    <ConfirmDialog
      {...sharedProps}
      icon="account-remove-outline"
      tone="danger"
      title={t('settings.unregister.title')}
      message={t('settings.unregister.message')}
      confirmLabel={t('settings.unregister.confirm')}
    >
      {hasOpenAlert && (
        <Notice
          icon="alarm-light"
          tone="danger"
          title={t('settings.unregister.openAlertTitle')}
          message={t('settings.unregister.openAlert')}
        />
      )}
      <DeletedItemList />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.control,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  itemText: { flex: 1 },
});
