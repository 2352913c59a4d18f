import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  /** Only its day in the phone's time zone is significant, as for the confirmed date. */
  initialDate: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}

export interface DatePickerService {
  /** A modal calendar that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
