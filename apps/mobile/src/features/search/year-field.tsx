import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TextField } from '../../shared/components/text-field';
import { normalizeDigits } from '../../shared/formatting/text';

/** Returns `undefined` for an incomplete year, so that typing one does not empty the results. */
export function parseYear(text: string): number | undefined {
  const digits = normalizeDigits(text).trim();
  return /^[1-9]\d{3}$/.test(digits) ? Number(digits) : undefined;
}

interface YearFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function YearField(props: YearFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { length } = props.value.trim();
  const isInvalid = parseYear(props.value) === undefined && length >= (isFocused ? 4 : 1);
  return (
    <View style={{ flex: 1 }}>
      <TextField
        {...props}
        placeholder="Any year"
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        error={isInvalid ? 'Use four digits.' : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}
