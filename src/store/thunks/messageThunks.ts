/** The traveller's actions in a thread. Each takes effect on the phone before it is sent. */
import { v4 as createUuid } from 'uuid';
import type { MessageCreate } from '../../api/generatedApi';
import type { LocalAlert } from '../../utils/localAlert';
import { isUnopened } from '../../utils/messageThreads';
import { formatIsoTime } from '../../utils/time';
import {
  selectCurrentAlert,
  selectOpenAlerts,
} from '../selectors/alertSelectors';
import { selectThread } from '../selectors/messageSelectors';
import { toastShown } from '../slices/feedbackSlice';
import { messagesChanged } from '../slices/messagesSlice';
import { routeRequested } from '../slices/navigationSlice';
import type { AppThunk } from '../types';
import { raiseAlert, reportSafe } from './alertThunks';
import { cancelThreadNotifications } from './messageNotificationThunks';
import { enqueueWrite } from './writeQueueThunks';

export function markThreadOpened(threadId: string): AppThunk {
  return (dispatch, getState) => {
    const thread = selectThread(getState(), threadId);
    if (!thread?.hasUnopenedMessage) {
      return;
    }
    dispatch(
      messagesChanged({
        messages: thread.messages.filter(isUnopened),
        changes: { readAt: formatIsoTime(Date.now()) },
      }),
    );
    dispatch(cancelThreadNotifications(threadId));
    if (thread.lastSequence > 0) {
      const messageReceipt = { sequence: thread.lastSequence };
      dispatch(
        enqueueWrite('markThreadRead', { id: threadId, messageReceipt }),
      );
    }
  };
}

/** Queues the message for HTTP, which also works where a network blocks WebSockets. */
export function sendMessage(
  threadId: string,
  body: string,
  kind: MessageCreate['kind'] = 'text',
): AppThunk {
  return (dispatch, getState) => {
    const answeredSequence =
      selectThread(getState(), threadId)?.lastSequence ?? 0;
    dispatch(
      enqueueWrite('sendMessage', {
        messageCreate: {
          id: createUuid(),
          threadId,
          body,
          kind,
          answeredSequence,
        },
      }),
    );
    dispatch(markThreadOpened(threadId));
  };
}

export function replySafe(threadId: string): AppThunk {
  return (dispatch, getState, { i18n }) => {
    dispatch(sendMessage(threadId, i18n.t('messages.reply.safe'), 'safe'));
    const openAlerts = selectOpenAlerts(getState());
    const threadAlert = openAlerts.find(
      alert => alert.server?.threadId === threadId,
    );
    if (threadAlert) {
      dispatch(reportSafe(threadAlert.id));
    }
    if (openAlerts.length > 0) {
      dispatch(toastShown(i18n.t('messages.reply.alertStaysOpen')));
    }
  };
}

/** Such an alert still escalates, so a second one would only duplicate it. */
function isAwaitingOfficer(alert: LocalAlert): boolean {
  return (
    alert.cancelledAt === null &&
    !alert.isSafeReported &&
    alert.server?.state !== 'acknowledged' &&
    alert.server?.kind !== 'missed_check_in'
  );
}

/** Raises an emergency alert, opens its screen and tells the thread. */
export function replyNeedsHelp(threadId: string): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const openAlert = selectCurrentAlert(getState());
    const title = selectThread(getState(), threadId)?.title;
    const note = title ? i18n.t('messages.reply.alertNote', { title }) : null;
    const alertId =
      openAlert && isAwaitingOfficer(openAlert)
        ? openAlert.id
        : dispatch(raiseAlert(note));
    dispatch(routeRequested({ name: 'Emergency', params: { alertId } }));
    dispatch(
      sendMessage(threadId, i18n.t('messages.reply.needsHelp'), 'needs_help'),
    );
  };
}
