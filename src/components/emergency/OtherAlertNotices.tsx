import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectOpenAlerts } from '../../store/selectors/alertSelectors';
import { getAlertPhase } from '../../utils/alertPhase';
import { Notice } from '../common/Notice';

interface OtherAlertNoticesProps {
  displayedAlertId: string;
  now: number;
}

/** Each hold raises its own alert, and a cancellation or a reply applies to one of them only. */
export function OtherAlertNotices({
  displayedAlertId,
  now,
}: OtherAlertNoticesProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  return useAppSelector(selectOpenAlerts)
    .filter(alert => alert.id !== displayedAlertId)
    .map(alert => (
      <Notice
        key={alert.id}
        icon="alarm-light"
        tone="warning"
        title={t('emergency.otherAlert.title', {
          time: formatTime(alert.createdAt),
        })}
        message={t(`emergency.title.${getAlertPhase(alert, now)}`)}
        action={{
          label: t('emergency.otherAlert.action'),
          onPress: () =>
            navigation.navigate('Emergency', { alertId: alert.id }),
        }}
      />
    ));
}
