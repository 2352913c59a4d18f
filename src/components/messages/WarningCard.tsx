import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MessageRead } from '../../api/generatedApi';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useThreadSummary } from '../../hooks/useThreadSummary';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { MessageThread } from '../../utils/messageThreads';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { SeverityTag } from './SeverityTag';
import { ThreadTime } from './ThreadTime';

function getStatusColor({
  unansweredWarning,
  lastMessage,
}: MessageThread): ColorName {
  if (unansweredWarning) {
    return unansweredWarning.severity === 'critical'
      ? 'dangerText'
      : 'warningText';
  }
  return lastMessage.kind === 'safe' && !lastMessage.write
    ? 'successText'
    : 'text';
}

interface WarningCardProps {
  thread: MessageThread;
  warning: MessageRead;
}

/** A pinned thread. */
export function WarningCard({
  thread,
  warning,
}: WarningCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const ageMs = useCurrentTime() - Date.parse(warning.sentAt);
  const summary = useThreadSummary(thread);
  return (
    <Touchable
      aria-label={summary.accessibilityLabel}
      onPress={summary.openThread}
    >
      <Card>
        <View style={styles.header}>
          <SeverityTag message={warning} />
          <ThreadTime time={formatAge(ageMs)} isUnread={thread.isUnread} />
        </View>
        <View>
          <AppText variant="headline" numberOfLines={3}>
            {summary.title}
          </AppText>
          <AppText color="textSecondary" numberOfLines={3}>
            {warning.body}
          </AppText>
        </View>
        <AppText
          variant="captionStrong"
          color={getStatusColor(thread)}
          numberOfLines={2}
        >
          {thread.unansweredWarning
            ? t('messages.awaitingAnswer')
            : summary.preview}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
