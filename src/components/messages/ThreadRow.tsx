import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThreadSummary } from '../../hooks/useThreadSummary';
import { spacing } from '../../theme/metrics';
import type { MessageThread } from '../../utils/messageThreads';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { TAG_APPEARANCES, type Appearance } from './tagAppearance';
import { ThreadTime } from './ThreadTime';

const THREAD_APPEARANCES = {
  conversation: { icon: 'shield-account', tone: 'info' },
  alert: { icon: 'alarm-light', tone: 'danger' },
  warning: TAG_APPEARANCES.info,
  allClear: TAG_APPEARANCES.allClear,
  expired: { icon: 'clock-outline', tone: 'neutral' },
} satisfies Record<string, Appearance>;

interface ThreadRowProps {
  thread: MessageThread;
}

export function ThreadRow({ thread }: ThreadRowProps): ReactElement {
  const summary = useThreadSummary(thread);
  const appearance = thread.pinnedWarning
    ? TAG_APPEARANCES[thread.pinnedWarning.severity]
    : THREAD_APPEARANCES[thread.endReason ?? thread.kind];
  return (
    <Touchable
      aria-label={summary.accessibilityLabel}
      onPress={summary.openThread}
      style={styles.row}
    >
      <IconTile {...appearance} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
            {summary.title}
          </AppText>
          <ThreadTime time={summary.time} isUnread={thread.isUnread} />
        </View>
        <AppText
          variant="caption"
          color={
            thread.lastMessage.write?.isRejected
              ? 'dangerText'
              : 'textSecondary'
          }
          numberOfLines={1}
        >
          {summary.preview}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1 },
});
