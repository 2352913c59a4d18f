import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '../store/types';
import { SESSION_CHANGED_ERROR, type ApiError } from './apiError';
import { api } from './generatedApi';
import type { ApiResult } from './parseResponse';

type Endpoints = typeof api.endpoints;
export type EndpointName = keyof Endpoints;
export type EndpointArgument<Name extends EndpointName> =
  Endpoints[Name]['Types']['QueryArg'];
/** `etag` is the response's ETag header, where it has one. */
export type EndpointResponse<Name extends EndpointName> =
  Endpoints[Name]['Types']['ResultType'] & { etag?: string };

/** What query and mutation endpoints have in common. */
type Initiate<Data> = (
  argument: object,
  options: { subscribe: false; track: false },
) => AppThunk<Promise<{ data?: Data; error?: Partial<ApiError> }>>;

/** Sends one request from a thunk or listener. The promise never rejects. */
export function callApi<Name extends EndpointName>(
  name: Name,
  argument: EndpointArgument<Name>,
): AppThunk<Promise<ApiResult<EndpointResponse<Name>>>> {
  return async dispatch => {
    const initiate = api.endpoints[name].initiate as unknown as Initiate<
      EndpointResponse<Name>
    >;
    // A unique cache key stops RTK Query from joining an earlier request that may be hanging.
    const { data, error } = await dispatch(
      initiate(
        { ...(argument as object), cacheKey: nanoid() },
        { subscribe: false, track: false },
      ),
    );
    // Signing out resets the API state, which aborts requests without an API error.
    return data && !error
      ? { data }
      : { error: { ...SESSION_CHANGED_ERROR, ...error } };
  };
}
