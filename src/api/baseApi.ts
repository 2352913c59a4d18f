import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios from 'axios';
import type { Dependencies } from '../store/Dependencies';
import { sessionEnded } from '../store/slices/sessionSlice';
import {
  SESSION_CHANGED_ERROR,
  UNREACHABLE_ERROR,
  type ApiError,
} from './apiError';
import { parseResponse, type ApiResult } from './parseResponse';

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
}

async function sendRequest(
  { body, headers, ...request }: ApiRequest,
  { config, services, sessionToken }: Dependencies,
): Promise<ApiResult<object>> {
  const { generation } = sessionToken;
  try {
    const token = await sessionToken.readToken();
    if (generation !== sessionToken.generation) {
      return { error: SESSION_CHANGED_ERROR };
    }
    const response = await axios.request({
      ...request,
      baseURL: config.apiUrl,
      data: body,
      headers: {
        ...headers,
        Authorization: token ? `Bearer ${token}` : undefined,
      },
      adapter: services.network.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
    });
    return generation === sessionToken.generation
      ? parseResponse(response)
      : { error: SESSION_CHANGED_ERROR };
  } catch {
    return { error: UNREACHABLE_ERROR };
  }
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, extra },
) => {
  const result = await sendRequest(request, extra as Dependencies);
  const code = result.error?.code;
  if (code === 'unauthorized' || code === 'client_inactive') {
    dispatch(sessionEnded(code));
  }
  return result;
};

/** `generatedApi.ts` adds the endpoints. Data that must last is kept in slices, not in this cache. */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: 5,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
