import { motion, radii, sizes, spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/theme';

// Clears the tab bar with its raised button, and a screen's footer.
const BOTTOM_OFFSET = 96;

/** A bar near the bottom of the screen. Unless `isInteractive`, touches pass through it. */
export function ToastFrame({
  isInteractive,
  children,
}: PropsWithChildren<{ isInteractive?: boolean }>): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <KeyboardStickyView
      style={[styles.position, { bottom, pointerEvents: isInteractive ? 'auto' : 'none' }]}
    >
      <Animated.View entering={FadeIn.duration(motion.standard)} style={styles.bar}>
        {children}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  position: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  bar: {
    minHeight: sizes.control,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
}));
