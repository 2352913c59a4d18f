import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/metrics';
import { formatCalendarDate } from '../../utils/calendarDate';
import { groupStays, type LocalStay, type StayPeriod } from '../../utils/stays';
import { RowGroupCell } from '../common/RowGroupCell';
import { SectionTitle } from '../common/SectionTitle';
import { StayRow } from './StayRow';
import { StaysOfflineNotice } from './StaysOfflineNotice';
import { StaysPlaceholder } from './StaysPlaceholder';
import { StaySummary } from './StaySummary';

const PERIODS: StayPeriod[] = ['now', 'upcoming', 'past'];

interface StayListProps {
  stays: LocalStay[];
  onRefresh(): Promise<unknown>;
}

export function StayList({ stays, onRefresh }: StayListProps): ReactElement {
  const { t } = useTranslation();
  const today = formatCalendarDate(useCurrentTime());
  const refreshControl = useRefreshControl(onRefresh);
  const sections = useMemo(() => {
    const groups = groupStays(stays, today);
    return PERIODS.map(key => ({ key, data: groups[key] })).filter(
      section => section.data.length > 0,
    );
  }, [stays, today]);

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionTitle title={t(`stays.period.${section.key}`)} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <RowGroupCell index={index} rowCount={section.data.length}>
          {section.key === 'now' ? (
            <StaySummary stay={item} today={today} />
          ) : (
            <StayRow stay={item} isPast={section.key === 'past'} />
          )}
        </RowGroupCell>
      )}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      ListHeaderComponent={StaysOfflineNotice}
      ListEmptyComponent={<StaysPlaceholder onRetry={onRefresh} />}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  sectionHeader: { paddingBottom: spacing.sm },
  sectionFooter: { height: spacing.md },
});
