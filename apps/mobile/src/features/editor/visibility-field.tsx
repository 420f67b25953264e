import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Choice } from '../../shared/components/choice';
import { Field } from '../../shared/components/field';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import type { BasicsValues } from './basics-values';

const FIELD_LABEL = 'Who can see it';
const OPTIONS = [
  { value: 'private', label: 'Private', description: 'Only those you invite', icon: 'lock' },
  { value: 'public', label: 'Public', description: 'Anyone can find it', icon: 'globe' },
] as const;

export function VisibilityField({ control }: { control: Control<BasicsValues> }): ReactNode {
  const { field } = useController({ control, name: 'visibility' });
  return (
    <Field label={FIELD_LABEL}>
      <View role="radiogroup" aria-label={FIELD_LABEL} style={styles.options}>
        {OPTIONS.map(({ value, label, description, icon }) => (
          <Choice
            key={value}
            label={`${label}. ${description}`}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
            style={styles.option}
          >
            <View style={styles.title}>
              <Icon name={icon} size={18} color="text" />
              <Text variant="bodyStrong">{label}</Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Choice>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, maxWidth: '100%' },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
