import { spacing, textStyles } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../theme/theme';

const DOT_SIZE = 11;

interface TimelineRowProps {
  isFirst: boolean;
  isLast: boolean;
  /** Draws a hollow dot, for a step that has not happened yet. */
  isUpcoming?: boolean;
  /** The unscaled height of the first line of `children`, on which the dot is centred. */
  firstLineHeight?: number;
}

/** One entry of a list whose entries are dots joined by a line. Stack rows without a gap. */
export function TimelineRow({
  isFirst,
  isLast,
  isUpcoming,
  firstLineHeight = textStyles.overline.lineHeight,
  children,
}: PropsWithChildren<TimelineRowProps>): ReactNode {
  const styles = useStyles();
  const dotOffset = Math.round((firstLineHeight * useWindowDimensions().fontScale - DOT_SIZE) / 2);
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[{ height: dotOffset }, !isFirst && styles.line]} />
        <View style={[styles.dot, isUpcoming && styles.hollowDot]} />
        {!isLast && <View style={[styles.line, styles.fill]} />}
      </View>
      <View style={[styles.fill, !isLast && styles.separation]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.lg },
  track: { alignItems: 'center' },
  line: { width: 1, backgroundColor: colors.accent },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE,
    backgroundColor: colors.primary,
  },
  hollowDot: { borderWidth: 1.5, borderColor: colors.borderStrong, backgroundColor: 'transparent' },
  fill: { flex: 1 },
  separation: { paddingBottom: spacing.xl },
}));
