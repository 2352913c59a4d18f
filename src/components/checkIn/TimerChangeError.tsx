import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/apiError';
import { Notice } from '../common/Notice';

const EXPLAINED_ERROR_CODES = [
  'unreachable',
  'feature_disabled',
  'timer_running',
  'timer_ended',
  'validation_error',
] as const;

interface TimerChangeErrorProps {
  title: string;
  error: ApiError;
}

export function TimerChangeError({
  title,
  error,
}: TimerChangeErrorProps): ReactElement {
  const { t } = useTranslation();
  const code = EXPLAINED_ERROR_CODES.find(entry => entry === error.code);
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={t(
        code ? `extras.checkIn.error.${code}` : 'common.error.unexpected',
      )}
    />
  );
}
