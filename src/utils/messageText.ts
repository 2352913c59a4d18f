/** The wording that screens and notifications share. */
import type { TFunction } from 'i18next';
import type { ClientRead, MessageRead } from '../api/generatedApi';

export type MessageTagName = 'critical' | 'warning' | 'info' | 'allClear';

/** An ordinary chat message has no tag. */
export function getTagName(message: MessageRead): MessageTagName | null {
  if (message.kind === 'all_clear') {
    return 'allClear';
  }
  return message.severity !== 'info' || message.kind === 'warning'
    ? message.severity
    : null;
}

export function getTagLabel(t: TFunction, message: MessageRead): string | null {
  const name = getTagName(message);
  if (message.kind === 'reminder') {
    return t('messages.tag.reminder');
  }
  return name && t(`messages.tag.${name}`);
}

export function getThreadTitle(
  t: TFunction,
  { title, threadKind }: Pick<MessageRead, 'title' | 'threadKind'>,
  client: ClientRead | null,
): string {
  return (
    title ??
    (threadKind === 'alert'
      ? t('messages.alertThreadTitle')
      : t('messages.teamName', { clientName: client?.name }))
  );
}

/** The server's standard all-clear is shown in the app's language. */
export function getMessageText(t: TFunction, message: MessageRead): string {
  return message.kind === 'all_clear' && message.senderRole === 'system'
    ? t('messages.allClearText')
    : message.body;
}
