import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { spacing } from '../../theme/metrics';
import type { StayFormValues } from '../../utils/stayForm';
import { countStayDays } from '../../utils/stays';
import { DateField } from './DateField';

const MIN_FIELD_WIDTH = 160;

interface StayDateFieldsProps {
  control: Control<StayFormValues>;
  /** Called with the fields' offset when the end date's error appears, possibly off screen. */
  onScrollRequest(offsetY: number): void;
}

/** A picked date is complete, so it is validated at once. */
function commitDate(
  field: Pick<ControllerRenderProps, 'onChange' | 'onBlur'>,
  date: string,
): void {
  field.onChange(date);
  field.onBlur();
}

export function StayDateFields({
  control,
  onScrollRequest,
}: StayDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const end = useController({ control, name: 'endDate' });
  const endDate = end.field.value;
  const start = useController({
    control,
    name: 'startDate',
    rules: { deps: endDate ? ['endDate'] : [] },
  });
  const startDate = start.field.value;
  const dayCount =
    startDate && endDate ? countStayDays({ startDate, endDate }) : 0;
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

  function revealEndDateError({ nativeEvent }: LayoutChangeEvent): void {
    // With the keyboard open, the layout changed because another field is being edited.
    if (startDate && end.fieldState.error && !Keyboard.isVisible()) {
      onScrollRequest(nativeEvent.layout.y);
    }
  }

  return (
    <View style={styles.row} onLayout={revealEndDateError}>
      <View style={cellStyle}>
        <DateField
          label={t('stays.form.startDate')}
          value={startDate}
          suggestedDate={endDate}
          error={start.fieldState.error?.message}
          onChange={date => commitDate(start.field, date)}
        />
      </View>
      <View style={cellStyle}>
        <DateField
          label={t('stays.form.endDate')}
          value={endDate}
          suggestedDate={startDate}
          hint={
            dayCount > 0
              ? t('stays.form.duration', { count: dayCount })
              : undefined
          }
          error={end.fieldState.error?.message}
          onChange={date => commitDate(end.field, date)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
