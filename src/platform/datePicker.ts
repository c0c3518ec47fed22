import type { ComponentType } from 'react';

/** Every date is a calendar date, `YYYY-MM-DD`, whatever the phone's time zone. */
export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  /** The date that is selected when the picker opens. */
  value: string;
  minimumDate: string;
  maximumDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** A modal picker. The caller hides it in `onConfirm` and `onCancel`. */
export type DatePicker = ComponentType<DatePickerProps>;
