import { callApi } from '../../api/callApi';
import type { SessionRead } from '../../api/generatedApi';
import { accountReceived, sessionStarted } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

export function startSession({
  token,
  user,
  client,
}: SessionRead): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessionToken }) => {
    await sessionToken.beginSession(token);
    dispatch(sessionStarted({ user, client }));
  };
}

/** Renews the token, and refreshes the profile, the hotline numbers and the feature flags. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessionToken }) => {
    const { data } = await dispatch(callApi('refreshSession', undefined));
    if (data?.token && data.user) {
      dispatch(accountReceived({ user: data.user, client: data.client }));
      await sessionToken.renewToken(data.token);
    }
  };
}
