import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  handOffFallbackClosed,
  selectHandOffFallback,
} from '../../store/slices/feedbackSlice';
import { copyText } from '../../store/thunks/handOffThunks';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';

/** Shows the number, text or address that no other app would open. */
export function HandOffFallbackDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const fallback = useAppSelector(selectHandOffFallback);
  return (
    fallback && (
      <ConfirmDialog
        // A hand-off can start in a sheet, which then stays open.
        isUrgent
        icon="cellphone-off"
        tone="warning"
        title={fallback.title}
        message={fallback.message}
        confirmLabel={t('common.copy')}
        cancelLabel={t('common.close')}
        onConfirm={() => {
          dispatch(copyText(fallback.text));
          dispatch(handOffFallbackClosed());
        }}
        onClose={() => dispatch(handOffFallbackClosed())}
      >
        <Card style={{ backgroundColor: colors.background }}>
          <AppText selectable variant="headline" align="center">
            {fallback.text}
          </AppText>
        </Card>
      </ConfirmDialog>
    )
  );
}
