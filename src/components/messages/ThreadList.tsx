import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SectionList,
  StyleSheet,
  View,
  type SectionListRenderItemInfo,
} from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/metrics';
import type { MessageThread } from '../../utils/messageThreads';
import { RowGroupCell } from '../common/RowGroupCell';
import { SectionTitle } from '../common/SectionTitle';
import { ThreadRow } from './ThreadRow';
import { WarningCard } from './WarningCard';

function renderThread({
  item: thread,
  index,
  section,
}: SectionListRenderItemInfo<MessageThread>): ReactElement {
  return thread.pinnedWarning ? (
    <View style={index > 0 && styles.followingCard}>
      <WarningCard thread={thread} warning={thread.pinnedWarning} />
    </View>
  ) : (
    <RowGroupCell index={index} rowCount={section.data.length}>
      <ThreadRow thread={thread} />
    </RowGroupCell>
  );
}

interface ThreadListProps {
  threads: MessageThread[];
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh(): Promise<void>;
}

export function ThreadList({
  threads,
  header,
  emptyState,
  onRefresh,
}: ThreadListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const sections = [
    {
      key: 'warnings',
      title: t('messages.warnings'),
      data: threads.filter(thread => thread.pinnedWarning),
    },
    {
      key: 'conversations',
      title: t('messages.conversations'),
      data: threads.filter(thread => !thread.pinnedWarning),
    },
  ];
  return (
    <SectionList<MessageThread>
      sections={sections.filter(section => section.data.length > 0)}
      renderItem={renderThread}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionTitle}>
          <SectionTitle title={section.title} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.sm, paddingTop: spacing.xs },
  sectionTitle: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  followingCard: { paddingTop: spacing.md },
});
