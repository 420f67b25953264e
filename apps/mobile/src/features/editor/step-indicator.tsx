import { radii, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyleHook } from '../../shared/theme/theme';

interface StepIndicatorProps {
  titles: string[];
  currentIndex: number;
  /** Undefined until the memorial exists. */
  onSelect?: (index: number) => void;
}

export function StepIndicator({ titles, currentIndex, onSelect }: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.row}>
      {titles.map((title, index) => (
        <Pressable
          key={title}
          role="tab"
          aria-label={title}
          aria-selected={index === currentIndex}
          disabled={!onSelect}
          onPress={() => onSelect?.(index)}
          style={({ pressed }) => [styles.target, pressed && styles.pressedTarget]}
        >
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  // The negative margins let the touch targets overlap the padding above and below.
  row: {
    zIndex: 1,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    gap: 6,
  },
  target: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  pressedTarget: { opacity: 0.6 },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
}));
