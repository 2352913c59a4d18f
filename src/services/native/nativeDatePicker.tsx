import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { useTheme } from '../../theme/ThemeContext';
import type { DatePickerProps, DatePickerService } from '../DatePickerService';

/** Opens the dialog once. The library's component resets the selection when a callback changes. */
function AndroidDatePicker({
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const [value] = useState(initialDate);
  const confirmDate = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);

  return null;
}

function IosDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        accentColor={colors.link}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
      />
      <Button
        label={t('stays.datePicker.confirm')}
        onPress={() => onConfirm(date)}
      />
    </BottomSheet>
  );
}

function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

export const nativeDatePicker: DatePickerService = {
  DatePicker: NativeDatePicker,
};

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
