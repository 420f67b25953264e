import { sizes, spacing } from '@rosemary/tokens';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { forceLeftToRight } from '../formatting/text';
import { runWithProgress, useFeedbackStore, type ToastRequest } from './feedback';
import { ToastFrame } from './toast-frame';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;
// With less width beside it, the action goes below the message.
const MIN_MESSAGE_WIDTH = 160;

function hideToast(): void {
  useFeedbackStore.setState({ toast: null });
}

export function Toast({ toast }: { toast: ToastRequest }): ReactNode {
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const { message, action } = toast;
  useEffect(() => {
    // A toast often follows a change of screen, which interrupts a normal announcement on iOS.
    AccessibilityInfo.announceForAccessibilityWithOptions(toast.message, { priority: 'high' });
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastFrame isInteractive={action !== undefined}>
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
    </ToastFrame>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: { minHeight: sizes.control, paddingHorizontal: spacing.lg, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
