import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectTrackingReason } from '../../store/selectors/trackingSelectors';
import { AppText } from '../common/AppText';

export function TrackingIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useAppSelector(selectTrackingReason);
  return (
    reason && (
      <AppText variant="captionStrong" color="onFill">
        {t('tracking.sharing')}
      </AppText>
    )
  );
}
