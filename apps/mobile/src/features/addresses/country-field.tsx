import { radii, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';

import { Field } from '../../shared/components/field';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { createStyleHook } from '../../shared/theme/theme';

interface CountryFieldProps {
  countryName: string | undefined;
  error: string | undefined;
  onPress: () => void;
}

export function CountryField({
  countryName = 'Choose a country',
  error,
  onPress,
}: CountryFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label="Country" error={error}>
      <Touchable
        aria-label={`Country, ${countryName}`}
        onPress={onPress}
        accessibilityHint={error}
        style={[styles.control, error !== undefined && styles.invalid]}
      >
        <Icon name="globe" size={22} />
        <Text style={styles.name}>{countryName}</Text>
        <Icon name="forward" size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  control: {
    minHeight: sizes.control,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  name: { flex: 1 },
}));
