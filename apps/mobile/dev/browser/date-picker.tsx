import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../src/infrastructure/services';
import { useActiveColorScheme } from '../../src/shared/theme/theme';

export function BrowserDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  const colorScheme = useActiveColorScheme();
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={dayjs(value).format('YYYY-MM-DD')}
      onChange={({ target }) => target.value && onSelect(dayjs(target.value).toDate())}
      style={{
        padding: 14,
        border: '1px solid',
        borderRadius: 12,
        font: '16px system-ui',
        colorScheme,
      }}
    />
  );
}
