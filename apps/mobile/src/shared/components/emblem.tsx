import { radii, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/use-is-narrow-screen';
import { createStyleHook, useColors } from '../theme/theme';
import { Arch } from './arch';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Sprig } from './sprig';

/**
 * The illustration of a state: `icon` in a circle in front of a sprig, or else the sprig in an arch.
 * An icon is never put in the arch, where it would resemble a headstone.
 */
export function Emblem({ icon }: { icon: IconName | undefined }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const size = useIsNarrowScreen() ? 64 : 96;
  if (!icon) {
    return (
      <Arch width={size} isFramed backgroundColor={colors.primaryMuted}>
        <Sprig height={size * 0.75} color="primary" />
      </Arch>
    );
  }
  return (
    <View style={styles.centered}>
      <View
        style={[styles.sprig, { transform: [{ translateX: size * 0.62 }, { rotate: '32deg' }] }]}
      >
        <Sprig height={size * 1.3} color="primary" />
      </View>
      <View style={styles.frame}>
        <View style={[styles.centered, styles.circle, { width: size, height: size }]}>
          <Icon name={icon} size={Math.round(size * 0.46)} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  sprig: { position: 'absolute', opacity: 0.28 },
  frame: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  circle: { borderRadius: radii.pill, backgroundColor: colors.primaryMuted },
}));
