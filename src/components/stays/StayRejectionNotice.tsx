import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalStay } from '../../utils/stays';
import { Notice } from '../common/Notice';

interface StayRejectionNoticeProps {
  stay: LocalStay;
  onDiscard(): void;
}

export function StayRejectionNotice({
  stay,
  onDiscard,
}: StayRejectionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const operation = stay.syncStatus === 'deleteRejected' ? 'delete' : 'save';
  return (
    <Notice
      icon="alert-circle"
      tone="warning"
      title={t(`stays.rejection.${operation}.title`)}
      message={
        stay.rejectionCode === 'stay_limit_reached'
          ? t('stays.rejection.limitReached')
          : t(`stays.rejection.${operation}.message`)
      }
      action={{
        label: t(`stays.rejection.${operation}.discard`),
        onPress: onDiscard,
      }}
    />
  );
}
