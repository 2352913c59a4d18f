/** Groups messages into threads, and decides what is unread and what is pinned. */
import type { MessageRead, Severity, ThreadKind } from '../api/generatedApi';

export const SEVERITY_RANKS: Record<Severity, number> = {
  info: 0,
  warning: 1,
  critical: 2,
};

export interface ThreadMessage extends MessageRead {
  /** Set while the traveller's message is in the write queue. */
  write?: { id: string; isRejected: boolean };
}

type ThreadMessages = [ThreadMessage, ...ThreadMessage[]];

export interface MessageThread {
  id: string;
  kind: ThreadKind;
  title: string | null;
  /** Oldest first, with the queued messages last. */
  messages: ThreadMessages;
  lastMessage: ThreadMessage;
  /** The sequence number of the newest message that the server has. */
  lastSequence: number;
  endReason: ThreadEnd['reason'] | null;
  /** The most severe, then newest, warning that waits for the traveller's answer. */
  unansweredWarning: MessageRead | undefined;
  /** The warning for which the thread is pinned. */
  pinnedWarning: MessageRead | undefined;
  hasUnopenedMessage: boolean;
  isUnread: boolean;
}

export function isIncoming(message: MessageRead): boolean {
  return message.senderRole !== 'traveller';
}

export function isUnopened(message: MessageRead): boolean {
  return isIncoming(message) && message.readAt === null;
}

/** Sorts the most severe message first, and the newest among equals. */
export function compareUrgency(
  first: MessageRead,
  second: MessageRead,
): number {
  return (
    SEVERITY_RANKS[second.severity] - SEVERITY_RANKS[first.severity] ||
    second.sequence - first.sequence
  );
}

function getAnsweredSequence(messages: ThreadMessage[]): number {
  return messages
    .filter(message => !isIncoming(message) && !message.write?.isRejected)
    .map(reply => reply.answeredSequence ?? reply.sequence)
    .reduce((first, second) => Math.max(first, second), -1);
}

interface ThreadEnd {
  reason: 'allClear' | 'expired';
  time: number;
}

function getThreadEnd(messages: ThreadMessages, now: number): ThreadEnd | null {
  const allClear = messages.find(message => message.kind === 'all_clear');
  if (allClear) {
    return { reason: 'allClear', time: Date.parse(allClear.sentAt) };
  }
  const { expiresAt } = messages[0];
  return expiresAt && Date.parse(expiresAt) <= now
    ? { reason: 'expired', time: Date.parse(expiresAt) }
    : null;
}

function buildThread(messages: ThreadMessages, now: number): MessageThread {
  const { threadId: id, threadKind: kind, title } = messages[0];
  const end = getThreadEnd(messages, now);
  // An officer can warn again in a thread that has ended.
  const activeWarnings = messages
    .filter(message => isIncoming(message) && message.severity !== 'info')
    .filter(
      message =>
        !end ||
        (message.kind === 'text' && Date.parse(message.sentAt) > end.time),
    )
    .sort(compareUrgency);
  const answeredSequence = getAnsweredSequence(messages);
  // A reminder repeats the thread's first warning, so any reply answers it.
  const unansweredWarning = activeWarnings.find(
    ({ kind: messageKind, sequence }) =>
      messageKind === 'reminder'
        ? answeredSequence < 0
        : sequence > answeredSequence,
  );
  const hasUnopenedMessage = messages.some(isUnopened);
  return {
    id,
    kind,
    title,
    messages,
    lastMessage: messages.at(-1) ?? messages[0],
    lastSequence: messages.filter(({ write }) => !write).at(-1)?.sequence ?? 0,
    endReason: end?.reason ?? null,
    unansweredWarning,
    pinnedWarning:
      unansweredWarning ?? (kind === 'warning' ? activeWarnings[0] : undefined),
    hasUnopenedMessage,
    isUnread: hasUnopenedMessage || unansweredWarning !== undefined,
  };
}

/** Returns the threads of `messages` at time `now`, the most recently active first. */
export function buildThreads(
  messages: ThreadMessage[],
  now: number,
): MessageThread[] {
  const messagesByThreadId = new Map<string, ThreadMessages>();
  for (const message of messages) {
    const threadMessages = messagesByThreadId.get(message.threadId);
    threadMessages?.push(message);
    // A Map iterates in insertion order, so this moves the thread to the end.
    messagesByThreadId.delete(message.threadId);
    messagesByThreadId.set(message.threadId, threadMessages ?? [message]);
  }
  return [...messagesByThreadId.values()]
    .reverse()
    .map(threadMessages => buildThread(threadMessages, now));
}
