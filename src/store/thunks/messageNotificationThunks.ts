import type { MessageRead } from '../../api/generatedApi';
import { resolveLanguage } from '../../locales/createI18n';
import { createFormatters } from '../../utils/formatters';
import {
  getMessageText,
  getTagLabel,
  getThreadTitle,
} from '../../utils/messageText';
import {
  compareUrgency,
  isUnopened,
  SEVERITY_RANKS,
} from '../../utils/messageThreads';
import { MINUTE_MS } from '../../utils/time';
import { selectHasOpenAlert } from '../selectors/alertSelectors';
import { selectThreads } from '../selectors/messageSelectors';
import { selectIsForeground } from '../slices/deviceSlice';
import { selectClient } from '../slices/sessionSlice';
import type { AppThunk, RootState } from '../types';

const MIN_DISPLAYED_AGE_MS = 5 * MINUTE_MS;
/** Android drops an app's notifications beyond a few dozen. */
const MAX_NOTIFICATION_COUNT = 5;

/** A message replaces its thread's notification of the same severity, never a more severe one. */
function getNotificationId(threadId: string, severity: string): string {
  return `thread/${threadId}/${severity}`;
}

export function cancelThreadNotifications(threadId: string): AppThunk {
  return (_dispatch, _getState, { services: { notifications } }) => {
    for (const severity of Object.keys(SEVERITY_RANKS)) {
      notifications.cancelNotification(getNotificationId(threadId, severity));
    }
  };
}

/** The most urgent of `newMessages` in each thread. A warning that has ended is left out. */
function selectNotifiedMessages(
  state: RootState,
  newMessages: MessageRead[],
): MessageRead[] {
  const newIds = new Set(newMessages.map(message => message.id));
  return selectThreads(state)
    .flatMap(({ messages, unansweredWarning }) =>
      messages
        .filter(message => newIds.has(message.id) && isUnopened(message))
        .filter(message => message.severity === 'info' || unansweredWarning)
        .sort(compareUrgency)
        .slice(0, 1),
    )
    .sort(compareUrgency);
}

/** During an alert the traveller may be hiding, so only a critical message makes a sound. */
function canPlaySound(state: RootState, message: MessageRead): boolean {
  return (
    message.severity === 'critical' ||
    (message.threadKind !== 'alert' && !selectHasOpenAlert(state))
  );
}

/** In the background, displays notifications for `newMessages`, with one sound at most. */
export function notifyAboutMessages(
  newMessages: MessageRead[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, i18n }) => {
    newMessages
      .filter(message => message.kind === 'all_clear' && isUnopened(message))
      .forEach(({ threadId }) => dispatch(cancelThreadNotifications(threadId)));
    const state = getState();
    if (selectIsForeground(state)) {
      return;
    }
    const { t } = i18n;
    const { formatAge } = createFormatters(
      t,
      resolveLanguage([i18n.language]),
      services.locale.getLocale(),
    );
    const messages = selectNotifiedMessages(state, newMessages);
    const audibleMessage = messages.find(entry => canPlaySound(state, entry));
    // The notification that is displayed last is listed first.
    for (const message of messages.slice(0, MAX_NOTIFICATION_COUNT).reverse()) {
      const { threadId, severity } = message;
      const ageMs = Date.now() - Date.parse(message.sentAt);
      const text = getMessageText(t, message);
      await services.notifications.displayNotification({
        id: getNotificationId(threadId, severity),
        title: [
          getTagLabel(t, message),
          getThreadTitle(t, message, selectClient(state)),
        ]
          .filter(Boolean)
          .join(': '),
        body:
          ageMs < MIN_DISPLAYED_AGE_MS ? text : `${formatAge(ageMs)} · ${text}`,
        channel: message === audibleMessage ? severity : 'silent',
        target: { name: 'Thread', params: { threadId } },
      });
    }
  };
}
