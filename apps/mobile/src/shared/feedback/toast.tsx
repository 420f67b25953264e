import { motion, radii, sizes, spacing } from '@rosemary/tokens';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { forceLeftToRight } from '../formatting/text';
import { createStyleHook } from '../theme/theme';
import { runWithProgress, useFeedbackStore, type ToastRequest } from './feedback';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;
// Clears the tab bar with its raised button, and a screen's footer.
const BOTTOM_OFFSET = 96;
// With less width beside it, the action goes below the message.
const MIN_MESSAGE_WIDTH = 160;

function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

export function Toast({ toast }: { toast: ToastRequest }): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const { message, action } = toast;
  useEffect(() => {
    // A toast often follows a change of screen, which interrupts a normal announcement on iOS.
    AccessibilityInfo.announceForAccessibilityWithOptions(toast.message, { priority: 'high' });
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      style={[styles.position, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Animated.View entering={FadeIn.duration(motion.standard)} style={styles.toast}>
        <Text role="status" color="background" style={[styles.message, { flexBasis }]}>
          {forceLeftToRight(message)}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              void runWithProgress(action.onPress);
            }}
          >
            <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  position: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    minHeight: sizes.control,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { minHeight: sizes.control, paddingHorizontal: spacing.lg, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
