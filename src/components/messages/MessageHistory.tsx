import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { spacing } from '../../theme/metrics';
import { isIncoming, type ThreadMessage } from '../../utils/messageThreads';
import { DaySeparator } from './DaySeparator';
import { IncomingBubble, OutgoingBubble } from './MessageBubble';

const PAGE_SIZE = 50;
/** A new message scrolls into view unless the traveller is reading further back than this. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageHistoryProps {
  /** Oldest first. */
  messages: ThreadMessage[];
}

/** Starts at the newest message, and adds a page of older ones at the top. */
export function MessageHistory({
  messages,
}: MessageHistoryProps): ReactElement {
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  // The traveller's own message and a warning scroll into view from any position.
  const revealedMessageId = newestFirst.find(
    message => !isIncoming(message) || message.severity !== 'info',
  )?.id;

  useEffect(() => {
    if (revealedMessageId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [revealedMessageId]);

  function renderMessage({
    item: message,
    index,
  }: ListRenderItemInfo<ThreadMessage>): ReactElement {
    const previous = newestFirst.at(index + 1);
    const Bubble = isIncoming(message) ? IncomingBubble : OutgoingBubble;
    return (
      <View style={styles.item}>
        {(!previous || !isSameDay(previous.sentAt, message.sentAt)) && (
          <DaySeparator time={message.sentAt} />
        )}
        <Bubble message={message} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={newestFirst.slice(0, visibleCount)}
      renderItem={renderMessage}
      onEndReached={() => setVisibleCount(count => count + PAGE_SIZE)}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end is the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
  },
  item: { paddingBottom: spacing.md },
});
