import { radii, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { SprigWatermark } from './sprig';

export const heroCorners = {
  borderTopLeftRadius: radii.small,
  borderTopRightRadius: radii.hero,
  borderBottomRightRadius: radii.small,
  borderBottomLeftRadius: radii.hero,
};

type HeroCardProps = ViewProps & { hasWatermark?: boolean };

/** The one deep green card of a screen. */
export function HeroCard({
  hasWatermark = true,
  style,
  children,
  ...props
}: HeroCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {hasWatermark && <SprigWatermark height={220} rotation={-20} style={styles.watermark} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    ...heroCorners,
    padding: spacing.xl,
    gap: spacing.lg,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  watermark: { top: 4, right: -26 },
}));
