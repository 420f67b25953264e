import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../components/text';
import { useAnnouncement } from '../hooks/use-announcement';
import { useHasElapsed } from '../hooks/use-has-elapsed';
import { useColors } from '../theme/theme';
import { ToastFrame } from './toast-frame';

const DISPLAY_DELAY_MS = 400;
const LABEL = 'One moment';

/** Appears after a delay, so that a fast action shows nothing. */
export function ProgressIndicator(): ReactNode {
  const colors = useColors();
  const isVisible = useHasElapsed(DISPLAY_DELAY_MS);
  useAnnouncement(isVisible ? LABEL : undefined);

  if (!isVisible) return null;
  return (
    <ToastFrame>
      <View accessible role="progressbar" aria-label={LABEL} style={styles.indicator}>
        <ActivityIndicator aria-hidden color={colors.background} />
        <Text color="background">{LABEL}</Text>
      </View>
    </ToastFrame>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
