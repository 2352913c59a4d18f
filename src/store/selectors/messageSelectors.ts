import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { MessageRead } from '../../api/generatedApi';
import {
  buildThreads,
  compareUrgency,
  isIncoming,
  isUnopened,
  SEVERITY_RANKS,
  type MessageThread,
  type ThreadMessage,
} from '../../utils/messageThreads';
import { formatIsoTime } from '../../utils/time';
import {
  selectExpiryCheckedAt,
  selectMessageChunks,
  selectMessageCursor,
} from '../slices/messagesSlice';
import { isWriteTo, type QueuedWrite } from '../slices/writeQueueSlice';
import type { RootState } from '../types';
import { selectOwnWrites } from './writeQueueSelectors';

function buildQueuedMessage(write: QueuedWrite<'sendMessage'>): ThreadMessage {
  const { messageCreate } = write.argument;
  const threadId = messageCreate.threadId ?? write.userId;
  return {
    kind: 'text',
    answeredSequence: null,
    ...messageCreate,
    threadId,
    // A thread takes its kind from its first message, which in a warning's thread is the warning.
    threadKind: threadId === write.userId ? 'conversation' : 'alert',
    title: null,
    expiresAt: null,
    sequence: 0,
    senderRole: 'traveller',
    senderName: null,
    severity: 'info',
    sentAt: formatIsoTime(write.queuedAt),
    receivedAt: null,
    readAt: null,
    write: { id: write.id, isRejected: write.rejection !== null },
  };
}

/** In sequence order. */
const selectStoredMessages = createSelector([selectMessageChunks], chunks =>
  Object.values(chunks).flatMap(chunk => chunk.messages),
);

/** Keeps its reference while only other writes change, so that the threads are not rebuilt. */
const selectMessageWrites = createSelector(
  [selectOwnWrites],
  writes => writes.filter(write => isWriteTo(write, 'sendMessage')),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** The most recently active first. */
export const selectThreads = createSelector(
  [selectStoredMessages, selectMessageWrites, selectExpiryCheckedAt],
  (storedMessages, writes, now) => {
    // The socket can confirm a message before its HTTP response dequeues it.
    const queuedMessages = writes
      .map(buildQueuedMessage)
      .filter(({ id }) => !storedMessages.some(message => message.id === id));
    return buildThreads([...storedMessages, ...queuedMessages], now);
  },
  { memoize: lruMemoize },
);

function getPinRank({ pinnedWarning }: MessageThread): number {
  return SEVERITY_RANKS[pinnedWarning?.severity ?? 'info'];
}

/** Critical warnings, then other warnings, then the remaining threads. */
export const selectThreadsPinnedFirst = createSelector(
  [selectThreads],
  threads =>
    [...threads].sort(
      (first, second) => getPinRank(second) - getPinRank(first),
    ),
);

export function selectThread(
  state: RootState,
  threadId: string | null | undefined,
): MessageThread | undefined {
  return selectThreads(state).find(thread => thread.id === threadId);
}

export const selectUnreadThreadCount = createSelector(
  [selectThreads],
  threads => threads.filter(thread => thread.isUnread).length,
);

/** The newest critical message that is neither opened, dismissed nor answered. */
export const selectPopUpMessage = createSelector([selectThreads], threads =>
  threads
    .flatMap(thread => thread.unansweredWarning ?? [])
    .filter(message => message.severity === 'critical' && isUnopened(message))
    .sort(compareUrgency)
    .at(0),
);

/** The messages that a receipt for the current cursor would confirm. */
export const selectUnconfirmedMessages = createSelector(
  [selectStoredMessages, selectMessageCursor],
  (messages, cursor) =>
    messages.filter(
      message =>
        isIncoming(message) &&
        message.receivedAt === null &&
        message.sequence <= cursor,
    ),
);

/** The earliest `expiresAt` that the threads do not reflect yet, or Infinity. */
export const selectNextExpiryTime = createSelector([selectThreads], threads =>
  threads
    .filter(thread => thread.endReason === null)
    .flatMap(thread => thread.messages[0].expiresAt ?? [])
    .reduce((earliest, time) => Math.min(earliest, Date.parse(time)), Infinity),
);

export function selectLatestOfficerMessage(
  state: RootState,
  threadId: string | null | undefined,
): MessageRead | undefined {
  return selectThread(state, threadId)
    ?.messages.filter(message => message.senderRole === 'officer')
    .at(-1);
}
