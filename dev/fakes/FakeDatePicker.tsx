import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Button } from '../../src/components/common/Button';
import { IconButton } from '../../src/components/common/IconButton';
import { Touchable } from '../../src/components/common/Touchable';
import { useFormatters } from '../../src/hooks/useFormatters';
import type { DatePickerProps } from '../../src/services/DatePickerService';
import { radii, sizes } from '../../src/theme/metrics';
import { useTheme } from '../../src/theme/ThemeContext';

const DAYS_PER_WEEK = 7;
const VISIBLE_WEEK_COUNT = 6;

interface DayButtonProps {
  date: Date;
  isSelected: boolean;
  onPress(): void;
}

function DayButton({
  date,
  isSelected,
  onPress,
}: DayButtonProps): ReactElement {
  const { colors } = useTheme();
  const { formatDatePattern } = useFormatters();
  const idleColor = isToday(date) ? 'link' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDatePattern(date, 'PPP')}
      onPress={onPress}
      style={[styles.day, isSelected && { backgroundColor: colors.primary }]}
    >
      <AppText
        variant={isSelected || isToday(date) ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onFill' : idleColor}
        maxFontSizeMultiplier={1.3}
      >
        {date.getDate()}
      </AppText>
    </Touchable>
  );
}

/** A calendar of plain views, for the preview and for Jest. */
export function FakeDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [month, setMonth] = useState(startOfMonth(initialDate));
  const dates = Array.from(
    { length: DAYS_PER_WEEK * VISIBLE_WEEK_COUNT },
    (_value, index) => addDays(startOfISOWeek(month), index),
  );

  return (
    <BottomSheet title={title} onClose={onCancel}>
      <View style={styles.header}>
        <AppText variant="headline" style={styles.month}>
          {formatDatePattern(month, 'LLLL yyyy')}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="link"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="link"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map(date => (
          <AppText
            key={date.getDay()}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatDatePattern(date, 'EEEEEE')}
          </AppText>
        ))}
        {dates.map(date => (
          <View key={date.getTime()} style={styles.cell}>
            {isSameMonth(date, month) && (
              <DayButton
                date={date}
                isSelected={isSameDay(date, selectedDate)}
                onPress={() => setSelectedDate(date)}
              />
            )}
          </View>
        ))}
      </View>
      <Button
        label={t('stays.datePicker.confirm')}
        onPress={() => onConfirm(selectedDate)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', height: 24 },
  cell: { width: '14.28%', height: sizes.touchTarget, alignItems: 'center' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
