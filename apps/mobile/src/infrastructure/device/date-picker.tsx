import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useActiveColorScheme, useColors } from '../../shared/theme/theme';
import type { DatePickerProps } from '../services';

// Android's picker stops at 1970 without a minimum, and can crash on a date before 1900.
const MINIMUM_DATE = new Date(1900, 0, 2);

/** A dialog on Android, which closes on selection; an inline calendar on iOS. */
export function DeviceDatePicker({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  const [today] = useState(() => new Date());
  const time = Math.min(Math.max(value.getTime(), MINIMUM_DATE.getTime()), today.getTime());
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      themeVariant={useActiveColorScheme()}
      accentColor={useColors().primary}
      value={new Date(time)}
      minimumDate={MINIMUM_DATE}
      maximumDate={today}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onSelect(date);
      }}
    />
  );
}
