import { radii, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';

import { createStyleHook } from '../theme/theme';
import { Touchable, type TouchableProps } from './touchable';

type ChoiceProps = TouchableProps & { label: string; isSelected: boolean };

/** One card of a radio group. */
export function Choice({ label, isSelected, style, ...props }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.choice, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  choice: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    backgroundColor: colors.primaryMuted,
  },
}));
