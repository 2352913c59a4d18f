import type { AxiosResponse } from 'axios';
import {
  NOT_MODIFIED_ERROR,
  UNREACHABLE_ERROR,
  type ApiError,
} from './apiError';

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Our API answers with a JSON object, or with 204 or 304 and no body. Anything else comes from a
 * captive portal or a proxy and counts as no answer, whatever its status.
 */
export function parseResponse({
  status,
  data,
  headers,
}: AxiosResponse<unknown>): ApiResult<object> {
  if (status === 204) {
    return { data: {} };
  }
  if (status === 304) {
    return { error: NOT_MODIFIED_ERROR };
  }
  if (!isJsonObject(data)) {
    return { error: UNREACHABLE_ERROR };
  }
  if (status >= 200 && status < 300) {
    return { data: headers.etag ? { ...data, etag: headers.etag } : data };
  }
  const { code, message } = data;
  if (typeof code !== 'string' || typeof message !== 'string') {
    return { error: UNREACHABLE_ERROR };
  }
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return { error: { status, code, message, retryAfterSeconds } };
}
