import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../common/Notice';

interface RefreshFailureNoticeProps {
  query: { error?: unknown; fulfilledTimeStamp?: number };
}

/** Dates the data on screen after a refresh has failed. */
export function RefreshFailureNotice({
  query: { error, fulfilledTimeStamp },
}: RefreshFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!error || !fulfilledTimeStamp) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off-outline"
      tone="warning"
      message={t('common.offlineAsOf', {
        time: formatDateTime(fulfilledTimeStamp),
      })}
    />
  );
}
