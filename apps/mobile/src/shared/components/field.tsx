import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './field-error';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  labelAccessory?: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  labelAccessory,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {labelAccessory}
      </View>
      {children}
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
