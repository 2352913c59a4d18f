import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosResponse } from 'axios';
import type { Dependencies } from '../store/Dependencies';
import { clockOffsetMeasured } from '../store/slices/deviceSlice';
import { sessionEnded } from '../store/slices/sessionSlice';
import {
  SESSION_CHANGED_ERROR,
  UNREACHABLE_ERROR,
  type ApiError,
} from './apiError';
import { parseResponse, readServerTime } from './parseResponse';

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
}

/** Resolves to null if the keychain is locked, the session ends first, or no response arrives. */
async function sendRequest(
  { body, headers, ...request }: ApiRequest,
  { config, services, sessionToken }: Dependencies,
): Promise<AxiosResponse<unknown> | null> {
  const { generation } = sessionToken;
  try {
    const token = await sessionToken.readToken();
    if (generation !== sessionToken.generation) {
      return null;
    }
    return await axios.request({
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
      // The API uses no cookies, and axios would delay the request to read one.
      withXSRFToken: false,
    });
  } catch {
    return null;
  }
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, extra },
) => {
  const dependencies = extra as Dependencies;
  const { generation } = dependencies.sessionToken;
  const response = await sendRequest(request, dependencies);
  if (generation !== dependencies.sessionToken.generation) {
    return { error: SESSION_CHANGED_ERROR };
  }
  if (!response) {
    return { error: UNREACHABLE_ERROR };
  }
  const serverTime = readServerTime(response);
  if (serverTime !== null) {
    dispatch(clockOffsetMeasured(serverTime - Date.now()));
  }
  const result = parseResponse(response);
  const code = result.error?.code;
  if (code === 'unauthorized' || code === 'client_inactive') {
    dispatch(sessionEnded(code));
  }
  return result;
};

/** `generatedApi.ts` adds the endpoints. Persistent data is kept in slices, not in this cache. */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: 5,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
