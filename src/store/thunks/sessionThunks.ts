import { callApi } from '../../api/callApi';
import type { SessionRead } from '../../api/generatedApi';
import {
  accountReceived,
  selectUser,
  sessionStarted,
} from '../slices/sessionSlice';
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
  return async (dispatch, getState, { sessionToken }) => {
    const userBeforeRequest = selectUser(getState());
    const { data } = await dispatch(callApi('refreshSession', undefined));
    if (data?.token && data.user) {
      // An edit that was delivered during the request may be newer than this response.
      const currentUser = selectUser(getState());
      const user =
        currentUser && currentUser !== userBeforeRequest
          ? currentUser
          : data.user;
      dispatch(accountReceived({ user, client: data.client }));
      await sessionToken.renewToken(data.token);
    }
  };
}
