import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  fetchedAt: number;
}

/** Shows when the cached data was fetched. */
export function OfflineNotice({ fetchedAt }: OfflineNoticeProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormatters().formatDateTime(fetchedAt);
  return (
    <Notice
      icon="cloud-off-outline"
      tone="neutral"
      message={t('common.offlineAsOf', { time })}
    />
  );
}
