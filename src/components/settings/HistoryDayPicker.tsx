import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HistoryDay } from '../../api/generatedApi';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { spacing } from '../../theme/metrics';
import { Chip } from '../common/Chip';

interface HistoryDayPickerProps {
  days: HistoryDay[];
  selectedDate: string;
  onSelect(date: string): void;
}

export function HistoryDayPicker({
  days,
  selectedDate,
  onSelect,
}: HistoryDayPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  return (
    <View role="radiogroup" aria-label={t('settings.history.day')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {days.map(({ date }) => (
          <Chip
            key={date}
            label={formatDay(parseISO(date))}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
