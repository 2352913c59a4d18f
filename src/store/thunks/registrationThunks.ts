import { v4 as createUuid } from 'uuid';
import type { ApiError } from '../../api/apiError';
import { callApi } from '../../api/callApi';
import type { EmailCodeCreate } from '../../api/generatedApi';
import { parseInvitationCode } from '../../utils/invitationCode';
import { MINUTE_MS } from '../../utils/time';
import { selectPermission } from '../slices/deviceSlice';
import { toastShown } from '../slices/feedbackSlice';
import {
  registrationChanged,
  selectPendingCode,
  selectRequesterId,
  type CodeRecipient,
} from '../slices/registrationSlice';
import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { startSession } from './sessionThunks';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

export const SETUP_PERMISSION_NAMES = ['notifications', 'location'] as const;

function buildCodeRequest({
  invitation,
  email,
}: CodeRecipient): AppThunk<EmailCodeCreate> {
  return (dispatch, getState) => {
    const requesterId = selectRequesterId(getState()) ?? createUuid();
    dispatch(registrationChanged({ requesterId }));
    return { invitationCode: invitation?.code, email, requesterId };
  };
}

export function requestEmailCode(
  recipient: CodeRecipient,
): AppThunk<Promise<ApiError | undefined>> {
  return async dispatch => {
    const emailCodeCreate = dispatch(buildCodeRequest(recipient));
    const { data, error } = await dispatch(
      callApi('requestEmailCode', { emailCodeCreate }),
    );
    // `resend_too_soon` means that a code was just mailed, as after a lost response.
    if (error && error.code !== 'resend_too_soon') {
      return error;
    }
    const resendAfterSeconds =
      data?.resendAfterSeconds ?? error?.retryAfterSeconds ?? 0;
    const pendingCode = {
      ...recipient,
      resendAt: Date.now() + resendAfterSeconds * 1000,
      expiresAt: Date.now() + CODE_LIFETIME_MS,
    };
    dispatch(registrationChanged({ pendingCode }));
    return undefined;
  };
}

export function verifyEmailCode(
  recipient: CodeRecipient,
  oneTimeCode: string,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const emailCodeVerification = {
      ...dispatch(buildCodeRequest(recipient)),
      oneTimeCode,
    };
    const { data, error } = await dispatch(
      callApi('verifyEmailCode', { emailCodeVerification }),
    );
    if (data) {
      const isPermissionSetupPending = SETUP_PERMISSION_NAMES.some(
        name => selectPermission(getState(), name) !== 'granted',
      );
      dispatch(registrationChanged({ isPermissionSetupPending }));
      await dispatch(startSession(data));
    }
    return error;
  };
}

export function receiveRegistrationLink(url: string): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const code = parseInvitationCode(url);
    // Android delivers the launch link again when it restores the app during the code step.
    if (
      code === null ||
      code === selectPendingCode(getState())?.invitation?.code
    ) {
      return;
    }
    dispatch(
      selectUserId(getState()) === null
        ? registrationChanged({ linkedInvitationCode: code })
        : toastShown(i18n.t('registration.alreadySignedIn')),
    );
  };
}
