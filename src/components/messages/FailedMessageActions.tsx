import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import {
  writeDiscarded,
  writeRetried,
} from '../../store/slices/writeQueueSlice';
import { spacing } from '../../theme/metrics';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { TextLink } from '../common/TextLink';

interface FailedMessageActionsProps {
  writeId: string;
}

export function FailedMessageActions({
  writeId,
}: FailedMessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.row}>
      <TextLink
        label={t('common.delete')}
        color="textSecondary"
        onPress={() => setIsConfirming(true)}
      />
      <TextLink
        label={t('common.retry')}
        onPress={() => dispatch(writeRetried(writeId))}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-can-outline"
          tone="danger"
          title={t('messages.discard.title')}
          message={t('messages.discard.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(writeDiscarded(writeId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xl,
    padding: spacing.xs,
  },
});
