import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { StayFormValues } from '../../utils/stayForm';
import { countStayDays } from '../../utils/stays';
import { DateField } from './DateField';

const MIN_FIELD_WIDTH = 160;

interface StayDateFieldsProps {
  control: Control<StayFormValues>;
}

export function StayDateFields({ control }: StayDateFieldsProps): ReactElement {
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

  return (
    <View style={styles.row}>
      <View style={cellStyle}>
        <DateField
          label={t('stays.form.startDate')}
          value={startDate}
          suggestedDate={endDate}
          error={start.fieldState.error?.message}
          onChange={start.field.onChange}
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
          onChange={end.field.onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
