import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { FieldFrame, FormField } from '../../../components/FormField';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { usePlatform } from '../../../platform';
import type { CalendarDate } from '../../../utils/calendarDate';
import { formatFullDate } from '../../../utils/formatDate';
import { MAX_DATE, MIN_DATE } from '../services/formValidation';
import { styles } from '../styles/DateField.styles';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  error: string | null;
  /** The date that the picker opens on while `value` is null. */
  defaultDate: CalendarDate;
  clearable: boolean;
  onChange: (date: CalendarDate | null) => void;
}

export function DateField({
  label,
  value,
  error,
  defaultDate,
  clearable,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const text = value === null ? 'No date' : formatFullDate(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmDate(date: CalendarDate): void {
    setIsPickerVisible(false);
    onChange(date);
  }

  return (
    <FormField label={label} error={error}>
      <FieldFrame
        focused={isPickerVisible}
        invalid={error !== null}
        style={styles.frame}
      >
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={openPicker}
          style={styles.button}
        >
          <Icon name="calendar-blank-outline" />
          <Typography
            color={value === null ? 'textMuted' : 'text'}
            style={styles.text}
          >
            {text}
          </Typography>
        </Touchable>
        {clearable && value !== null && (
          <IconButton
            icon="close-circle"
            label="Clear date"
            size={20}
            color="textMuted"
            onPress={() => onChange(null)}
          />
        )}
        <DatePicker
          isVisible={isPickerVisible}
          title={label}
          value={value ?? defaultDate}
          minimumDate={MIN_DATE}
          maximumDate={MAX_DATE}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerVisible(false)}
        />
      </FieldFrame>
    </FormField>
  );
}
