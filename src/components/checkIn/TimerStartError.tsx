import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UNREACHABLE_ERROR, type ApiError } from '../../api/apiError';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../common/Notice';
import { TimerChangeError } from './TimerChangeError';

interface TimerStartErrorProps {
  error: ApiError;
  /** The deadline of a request that may have reached the server, although no response arrived. */
  unconfirmedDueAt: number | null;
}

export function TimerStartError({
  error,
  unconfirmedDueAt,
}: TimerStartErrorProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (unconfirmedDueAt === null || error.code !== UNREACHABLE_ERROR.code) {
    return (
      <TimerChangeError title={t('extras.checkIn.form.failed')} error={error} />
    );
  }
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t('extras.checkIn.form.unconfirmed')}
      message={t('extras.checkIn.form.unconfirmedDetail', {
        time: formatTime(unconfirmedDueAt),
      })}
    />
  );
}
