import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DeviceDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

test.each([
  [new Date(1938, 2, 14), new Date(1938, 2, 14, 12)],
  [new Date(1850, 5, 1), new Date(1900, 0, 2, 12)],
])('opens the value %p at %p', async (value, expectedValue) => {
  await render(<DeviceDatePicker value={value} onSelect={jest.fn()} onClose={jest.fn()} />);

  expect(DateTimePicker.mock.lastCall[0].value).toEqual(expectedValue);
});
