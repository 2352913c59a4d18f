import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { DistanceOriginResult } from '../../hooks/useDistanceOrigin';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocateAction } from '../../hooks/useLocateAction';
import { Notice } from '../common/Notice';

/** Names the `origin` of the distances, unless it is the current and precise position. */
export function OriginNotice({
  origin,
  isLocating,
}: DistanceOriginResult): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatters();
  const now = useCurrentTime();
  const { label, isBusy, requestPosition } = useLocateAction();
  const isWaiting = isLocating || isBusy;

  function describeOrigin(): string {
    if (!origin) {
      return t('places.origin.none');
    }
    return origin.source === 'stay'
      ? t('places.origin.stay', { city: origin.point.city })
      : t('places.origin.stalePosition', {
          age: formatAge(now - origin.point.recordedAt),
        });
  }

  if (origin?.source === 'position') {
    return null;
  }
  if (origin?.source === 'approximatePosition') {
    return (
      <Notice
        icon="crosshairs-question"
        tone="warning"
        title={t('places.origin.approximateTitle')}
        message={t('places.origin.approximatePosition', {
          distance: formatDistance(origin.point.accuracyM),
        })}
      />
    );
  }
  return (
    <Notice
      icon="crosshairs-question"
      tone={isWaiting ? 'info' : 'warning'}
      title={t(isWaiting ? 'places.locate.busy' : 'places.origin.title')}
      message={describeOrigin()}
      action={isWaiting ? undefined : { label, onPress: requestPosition }}
    />
  );
}
