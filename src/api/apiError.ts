import type { ErrorResponse } from './generatedApi';

/** `status` is null when our API did not answer, as after a timeout or behind a captive portal. */
export interface ApiError extends ErrorResponse {
  status: number | null;
  retryAfterSeconds?: number;
}

export const UNREACHABLE_ERROR: ApiError = {
  status: null,
  code: 'unreachable',
  message: 'The API did not answer.',
};

export const SESSION_CHANGED_ERROR: ApiError = {
  status: null,
  code: 'session_changed',
  message: 'The session changed while the request was in flight.',
};

export const NOT_MODIFIED_ERROR: ApiError = {
  status: 304,
  code: 'not_modified',
  message: 'The cached copy is current.',
};

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether our API refused the request itself, so that sending it again cannot succeed. */
export function isPermanentError({ status, code }: ApiError): boolean {
  return (
    status !== null &&
    status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status) &&
    code !== 'client_inactive'
  );
}
