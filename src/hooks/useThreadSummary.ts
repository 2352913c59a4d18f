import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectClient } from '../store/slices/sessionSlice';
import {
  getMessageText,
  getTagLabel,
  getThreadTitle,
} from '../utils/messageText';
import { isIncoming, type MessageThread } from '../utils/messageThreads';
import { useCurrentTime } from './useCurrentTime';
import { useDeliveryState } from './useDeliveryState';
import { useFormatters } from './useFormatters';

const MAX_PREVIEW_LENGTH = 200;

interface ThreadSummary {
  title: string;
  /** The last message, on one line. */
  preview: string;
  time: string;
  accessibilityLabel: string;
  openThread(): void;
}

/** What a list shows of `thread`. */
export function useThreadSummary(thread: MessageThread): ThreadSummary {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatDate, formatDatePattern } = useFormatters();
  const client = useAppSelector(selectClient);
  const now = useCurrentTime();
  const { lastMessage, pinnedWarning } = thread;
  const deliveryState = useDeliveryState(lastMessage);

  function formatLastMessageTime(): string {
    const { sentAt } = lastMessage;
    const dayCount = differenceInCalendarDays(now, sentAt);
    if (dayCount < 1) {
      return formatTime(sentAt);
    }
    return dayCount < 7 ? formatDatePattern(sentAt, 'EEE') : formatDate(sentAt);
  }

  function getStateLabel(): string | null {
    if (deliveryState !== 'delivered') {
      return t(`messages.delivery.${deliveryState}`);
    }
    if (pinnedWarning || !thread.endReason) {
      return null;
    }
    return t(
      thread.endReason === 'expired'
        ? 'messages.expired'
        : 'messages.tag.allClear',
    );
  }

  const title = getThreadTitle(t, thread.messages[0], client);
  const text = getMessageText(t, lastMessage)
    .slice(0, MAX_PREVIEW_LENGTH)
    .replace(/\s+/g, ' ');
  const preview = [
    getStateLabel(),
    isIncoming(lastMessage) ? text : t('messages.ownPreview', { text }),
  ]
    .filter(Boolean)
    .join(' · ');
  const time = formatLastMessageTime();
  return {
    title,
    preview,
    time,
    accessibilityLabel: [
      thread.isUnread && t('messages.unread'),
      pinnedWarning && getTagLabel(t, pinnedWarning),
      title,
      preview,
      time,
      thread.unansweredWarning && t('messages.awaitingAnswer'),
    ]
      .filter(Boolean)
      .join(', '),
    openThread: () => navigation.navigate('Thread', { threadId: thread.id }),
  };
}
