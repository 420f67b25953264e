import { spacing } from '@rosemary/tokens';
import dayjs from 'dayjs';
import { useRef, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInputInstance,
} from 'react-native';

import { getServices } from '../../infrastructure/services';
import { Checkbox } from '../../shared/components/checkbox';
import { Field } from '../../shared/components/field';
import { IconButton } from '../../shared/components/icon-button';
import { Input, type InputProps } from '../../shared/components/input';
import { useIsNarrowScreen } from '../../shared/hooks/use-is-narrow-screen';
import {
  completeMonthName,
  convertToDateParts,
  parseDateParts,
  type DateParts,
} from './date-parts';

/** The widths of "Day", "September" and a year at a font scale of 1. */
const TEXT_WIDTH_BY_PART = { day: 32, month: 86, year: 44 };
const INPUT_PADDING = 14;
const NARROW_INPUT_PADDING = spacing.sm;

interface DateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, DateParts>;
  label: string;
  /** Shown until a year is typed. */
  hint?: string;
}

/** Day, month and year inputs, with a calendar as the alternative. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: DateFieldProps<Values>): ReactNode {
  const { DatePicker } = getServices();
  const { field, fieldState } = useController({ control, name });
  const { fontScale } = useWindowDimensions();
  const paddingHorizontal = useIsNarrowScreen() ? NARROW_INPUT_PADDING : INPUT_PADDING;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const monthInput = useRef<TextInputInstance>(null);
  const yearInput = useRef<TextInputInstance>(null);
  const { ref: dayInput, onChange } = field;
  const parts: DateParts = field.value;
  const parsedDate = parseDateParts(parts);

  function getInputProps(part: 'day' | 'month' | 'year'): InputProps {
    return {
      'aria-label': `${label}, ${part}`,
      accessibilityHint: fieldState.error?.message ?? hint,
      value: parts[part],
      onChangeText: (text) => onChange({ ...parts, [part]: text }),
      isInvalid: fieldState.invalid,
      inputMode: part === 'month' ? 'text' : 'numeric',
      enterKeyHint: part === 'year' ? 'done' : 'next',
      submitBehavior: part === 'year' ? 'blurAndSubmit' : 'submit',
      autoComplete: 'off',
      autoCorrect: false,
      style: {
        width: TEXT_WIDTH_BY_PART[part] * fontScale + 2 * paddingHorizontal,
        paddingHorizontal,
        flexGrow: part === 'month' ? 6 : 1,
      },
    };
  }

  function selectCalendarDate(selectedDate: Date): void {
    const date = dayjs(selectedDate).format('YYYY-MM-DD');
    onChange(convertToDateParts({ date, precision: 'day', approximate: parts.approximate }));
  }

  return (
    <Field
      label={label}
      hint={parts.year === '' ? hint : undefined}
      error={fieldState.error?.message}
    >
      <View style={styles.row}>
        <Input
          {...getInputProps('day')}
          ref={dayInput}
          placeholder="Day"
          onSubmitEditing={() => monthInput.current?.focus()}
        />
        <Input
          {...getInputProps('month')}
          ref={monthInput}
          placeholder="Month"
          onBlur={() => onChange({ ...parts, month: completeMonthName(parts.month) })}
          onSubmitEditing={() => yearInput.current?.focus()}
        />
        <Input {...getInputProps('year')} ref={yearInput} placeholder="Year" />
        <IconButton
          icon={isCalendarOpen ? 'check' : 'calendar'}
          label={`${label}, calendar`}
          aria-expanded={isCalendarOpen}
          onPress={() => {
            Keyboard.dismiss();
            setIsCalendarOpen(!isCalendarOpen);
          }}
        />
      </View>
      {isCalendarOpen && (
        <DatePicker
          value={dayjs('error' in parsedDate ? undefined : parsedDate.date).toDate()}
          onSelect={selectCalendarDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      {(parts.approximate || (parts.year !== '' && parts.day === '')) && (
        <Checkbox
          label="This date is approximate"
          isChecked={parts.approximate}
          onChange={(approximate) => onChange({ ...parts, approximate })}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
