import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import {
  selectTrackingReason,
  selectWaitingPointCount,
} from '../store/selectors/trackingSelectors';
import { HOUR_MS } from '../utils/time';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

/** The line under the tracking switch. */
export function useTrackingSummary(): string {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useCurrentTime();
  const reason = useAppSelector(selectTrackingReason);
  const waitingCount = useAppSelector(selectWaitingPointCount);
  const { lastSharedAt, lastPoint, pendingChanges, hasUploadFailed } =
    useAppSelector(state => state.tracking);

  if (!reason) {
    if (hasUploadFailed && pendingChanges.length > 0) {
      return t('tracking.summary.offUnsent');
    }
    const hasAlertJustEnded =
      lastPoint?.reason === 'emergency' && now - lastPoint.recordedAt < HOUR_MS;
    return t(
      hasAlertJustEnded
        ? 'tracking.summary.offAfterAlert'
        : 'tracking.summary.off',
    );
  }
  return [
    reason === 'emergency' && t('tracking.summary.emergency'),
    lastSharedAt === null
      ? t('tracking.summary.neverShared')
      : t('tracking.summary.lastShared', {
          age: formatAge(now - lastSharedAt),
        }),
    waitingCount > 0 && t('tracking.summary.waiting', { count: waitingCount }),
  ]
    .filter(Boolean)
    .join('\n');
}
