import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import {
  formatCalendarDate,
  parseCalendarDate,
  type CalendarDate,
} from '../../utils/calendarDate';
import type { FieldDescription } from '../common/FieldFrame';
import { PickerField } from '../common/PickerField';

interface DateFieldProps extends FieldDescription {
  /** Empty while no date is selected. */
  value: CalendarDate;
  /** The picker opens on this date while `value` is empty, and on today if both are. */
  suggestedDate: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function DateField({
  value,
  suggestedDate,
  onChange,
  ...description
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const { DatePicker } = useRuntime().services.datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const date = parseCalendarDate(
    value || suggestedDate || formatCalendarDate(Date.now()),
  );

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(selectedDate: Date): void {
    setIsOpen(false);
    onChange(formatCalendarDate(selectedDate));
  }

  return (
    <>
      <PickerField
        {...description}
        valueText={
          value ? formatDatePattern(date, t('common.format.date')) : undefined
        }
        placeholder={t('stays.form.datePlaceholder')}
        onPress={openPicker}
      />
      {isOpen && (
        <DatePicker
          title={description.label}
          initialDate={date}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
