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

/** The server sets it on every response. A captive portal or a proxy's error page lacks it. */
export const SERVER_TIME_HEADER = 'x-havenline-time';

/** In milliseconds since the epoch, or null if `response` is not from our API. */
export function readServerTime({ headers }: AxiosResponse): number | null {
  return Date.parse(headers[SERVER_TIME_HEADER]) || null;
}

/** A response that is not from our API counts as no answer, whatever its status and body. */
export function parseResponse(
  response: AxiosResponse<unknown>,
): ApiResult<object> {
  const { status, data, headers } = response;
  // Some reverse proxies remove custom headers from a 304.
  if (status === 304) {
    return { error: NOT_MODIFIED_ERROR };
  }
  if (readServerTime(response) === null) {
    return { error: UNREACHABLE_ERROR };
  }
  if (status === 204) {
    return { data: {} };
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
