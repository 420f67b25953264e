import { spacing, sprig, type ColorName } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyleHook, useColors } from '../theme/theme';

interface SprigProps {
  height: number;
  color?: ColorName;
}

export function Sprig({ height, color = 'accent' }: SprigProps): ReactNode {
  const colors = useColors();
  const width = (height * sprig.width) / sprig.height;
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${sprig.width} ${sprig.height}`}>
      <Path d={sprig.path} fill={colors[color]} />
    </Svg>
  );
}

interface SprigWatermarkProps {
  height: number;
  rotation: number;
  style: StyleProp<ViewStyle>;
}

/** A faint sprig on a hero surface. `style` positions it; `rotation` is in degrees. */
export function SprigWatermark({ height, rotation, style }: SprigWatermarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.watermark, { transform: [{ rotate: `${rotation}deg` }] }, style]}>
      <Sprig height={height} color="onHero" />
    </View>
  );
}

export function SprigDivider(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Sprig height={26} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  watermark: { position: 'absolute', opacity: 0.07, pointerEvents: 'none' },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
