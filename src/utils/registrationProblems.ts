import type { TFunction } from 'i18next';
import type { ApiError } from '../api/apiError';

const PROBLEMS_BY_ERROR_CODE = {
  unreachable: 'offline',
  not_found: 'unknown',
  invitation_expired: 'expired',
  invitation_used: 'used',
  client_inactive: 'clientInactive',
  account_conflict: 'accountConflict',
} as const;

type KnownErrorCode = keyof typeof PROBLEMS_BY_ERROR_CODE;

/** A failure that no correction of the input resolves. */
export type RegistrationProblem =
  (typeof PROBLEMS_BY_ERROR_CODE)[KnownErrorCode] | 'unexpected';

export function getRegistrationProblem({
  code,
}: ApiError): RegistrationProblem {
  return PROBLEMS_BY_ERROR_CODE[code as KnownErrorCode] ?? 'unexpected';
}

function describeRateLimit(t: TFunction, retryAfterSeconds = 60): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? t('registration.error.retryInMinutes', { count: minuteCount })
    : t('registration.error.retryInHours', {
        count: Math.ceil(minuteCount / 60),
      });
}

/** The message for the e-mail or code field, or undefined if `error` is a RegistrationProblem. */
export function describeFieldError(
  t: TFunction,
  error: ApiError,
  clientName = '',
): string | undefined {
  switch (error.code) {
    case 'validation_error':
      return t('registration.error.invalidEmail');
    case 'domain_not_allowed':
      return t('registration.error.wrongDomain', { clientName });
    case 'email_mismatch':
      return t('registration.error.wrongAddress');
    case 'invalid_code':
      return t('registration.error.wrongCode');
    case 'code_expired':
      return t('registration.error.expiredCode');
    case 'rate_limited':
      return describeRateLimit(t, error.retryAfterSeconds);
    default:
      return undefined;
  }
}
