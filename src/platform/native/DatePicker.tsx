import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { useTheme } from '../../theme';
import { fromLocalDate, toLocalDate } from '../../utils/calendarDate';
import type { DatePickerProps } from '../datePicker';
import { styles } from './styles/DatePicker.styles';

function AndroidDatePicker({
  isVisible,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: toLocalDate(minimumDate),
      maximumDate: toLocalDate(maximumDate),
      onValueChange: (_event, date) => onConfirm(fromLocalDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    if (isVisible) {
      openDialog();
    }
  }, [isVisible]);

  return null;
}

function IosDatePicker({
  isVisible,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const selectedDate = pickedDate ?? value;

  return (
    <BottomSheet
      visible={isVisible}
      title={title}
      onClose={onCancel}
      onHidden={() => setPickedDate(null)}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalDate(selectedDate)}
        minimumDate={toLocalDate(minimumDate)}
        maximumDate={toLocalDate(maximumDate)}
        accentColor={colors.primaryText}
        onValueChange={(_event, date) => setPickedDate(fromLocalDate(date))}
        style={styles.calendar}
      />
      <Button label="Set date" onPress={() => onConfirm(selectedDate)} />
    </BottomSheet>
  );
}

export const DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
