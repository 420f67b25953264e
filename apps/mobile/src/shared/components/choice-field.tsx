import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Choice } from './choice';
import { Field } from './field';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon: IconName;
  description?: string;
}

interface ChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  label: string;
  options: readonly ChoiceOption<FieldPathValue<Values, Name>>[];
  /** Gives each option a full row. Otherwise the options share a row while they fit. */
  isStacked?: boolean;
}

/** A radio group of cards, bound to react-hook-form. */
export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label: fieldLabel,
  options,
  isStacked,
}: ChoiceFieldProps<Values, Name>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={fieldLabel} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={fieldLabel} style={styles.options}>
        {options.map(({ value, label, description, icon }) => (
          <Choice
            key={label}
            label={description ? `${label}. ${description}` : label}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
            style={[styles.option, isStacked && styles.stackedOption]}
          >
            <View style={styles.title}>
              <Icon name={icon} size={18} color="text" />
              <Text variant="bodyStrong" style={styles.label}>
                {label}
              </Text>
            </View>
            {description !== undefined && (
              <Text variant="caption" color="textSecondary">
                {description}
              </Text>
            )}
          </Choice>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  stackedOption: { width: '100%' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
