/** Opens other apps. These need no connection and no session. */
import { buildAlertSmsBody } from '../../utils/alertSms';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import type { LocalAlert } from '../../utils/localAlert';
import { buildCallUrl, buildSmsUrl } from '../../utils/phoneUrls';
import {
  handOffFailed,
  toastShown,
  type HandOffFallback,
} from '../slices/feedbackSlice';
import { selectLastKnownPosition } from '../slices/positionSlice';
import { selectClient, selectUser } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Opens the first of `urls` that an app handles, or shows `fallback` if none does. */
export function openHandOff(
  urls: string[],
  fallback: HandOffFallback,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    for (const url of urls) {
      try {
        return await services.links.openUrl(url);
      } catch {
        continue;
      }
    }
    dispatch(handOffFailed(fallback));
  };
}

/** A `url` that is not allowed is only shown, for copying. */
export function openLink(
  url: string,
  { isAllowed }: { isAllowed: boolean },
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { i18n }) =>
    dispatch(
      openHandOff(isAllowed ? [url] : [], {
        title: i18n.t('common.handOff.linkTitle'),
        message: i18n.t('common.handOff.linkMessage'),
        text: url,
      }),
    );
}

export function callNumber(phoneNumber: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { i18n }) =>
    dispatch(
      openHandOff([buildCallUrl(phoneNumber)], {
        title: i18n.t('common.handOff.callTitle'),
        message: i18n.t('common.handOff.callMessage'),
        text: formatPhoneNumber(phoneNumber),
      }),
    );
}

export function callHotline(): AppThunk {
  return (dispatch, getState) => {
    const client = selectClient(getState());
    if (client) {
      dispatch(callNumber(client.hotlineNumber));
    }
  };
}

export function composeAlertSms(alert: LocalAlert): AppThunk {
  return (dispatch, getState, { i18n, services }) => {
    const client = selectClient(getState());
    const user = selectUser(getState());
    if (!client || !user) {
      return;
    }
    const phoneNumber = client.smsNumber ?? client.hotlineNumber;
    const position = selectLastKnownPosition(getState());
    const body = buildAlertSmsBody(
      i18n.t,
      alert,
      user.name ?? user.email,
      position,
    );
    dispatch(
      openHandOff(
        [buildSmsUrl(services.links.getPlatform(), phoneNumber, body)],
        {
          title: i18n.t('emergency.sms.fallbackTitle'),
          message: i18n.t('emergency.sms.fallbackMessage', {
            phoneNumber: formatPhoneNumber(phoneNumber),
          }),
          text: body,
        },
      ),
    );
  };
}

export function copyText(text: string): AppThunk {
  return (dispatch, _getState, { i18n, services }) => {
    services.clipboard.writeText(text);
    dispatch(toastShown(i18n.t('common.copied')));
  };
}
