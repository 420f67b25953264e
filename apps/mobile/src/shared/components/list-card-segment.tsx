import { radii, spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/theme';

/** One row of a virtualised list whose rows together look like a `ListCard`. */
export function ListCardSegment({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      <View style={index > 0 && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
