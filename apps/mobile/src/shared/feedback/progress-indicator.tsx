import { radii, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../components/text';
import { useAnnouncement } from '../hooks/use-announcement';
import { useHasElapsed } from '../hooks/use-has-elapsed';
import { createStyleHook, useColors } from '../theme/theme';

const DISPLAY_DELAY_MS = 400;
const LABEL = 'One moment';

/** Appears after a delay, so that a fast action shows nothing. It blocks no touches. */
export function ProgressIndicator(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isVisible = useHasElapsed(DISPLAY_DELAY_MS);
  useAnnouncement(isVisible ? LABEL : undefined);

  if (!isVisible) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View accessible role="progressbar" aria-label={LABEL} style={styles.indicator}>
        <ActivityIndicator aria-hidden color={colors.background} />
        <Text color="background">{LABEL}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  indicator: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
