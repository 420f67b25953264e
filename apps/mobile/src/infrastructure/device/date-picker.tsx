import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useActiveColorScheme, useColors } from '../../shared/theme/theme';
import type { DatePickerProps } from '../services';

// Android's picker stops at 1970 without a minimum, and can crash on a date before 1900.
const MINIMUM_DATE = new Date(1900, 0, 2);

/** A dialog on Android, which closes on selection; an inline calendar on iOS. */
export function DeviceDatePicker({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  const [maximumDate] = useState(() => dayjs().endOf('day').toDate());
  const time = Math.min(Math.max(value.getTime(), MINIMUM_DATE.getTime()), maximumDate.getTime());
  // The picker keeps this time of day. Near midnight, a historical UTC offset on which it and the
  // JavaScript engine disagree would shift the date.
  const noon = dayjs(time).startOf('day').hour(12).toDate();
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={useActiveColorScheme()}
      accentColor={useColors().primary}
      value={noon}
      startOnYearSelection
      minimumDate={MINIMUM_DATE}
      maximumDate={maximumDate}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onSelect(date);
      }}
    />
  );
}
