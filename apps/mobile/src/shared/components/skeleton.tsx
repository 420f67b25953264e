import { fixedColors, radii, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../theme/theme';
import { Arch } from './arch';
import { ListCard } from './card';
import { HeroCard } from './hero-card';

/** A block that stands in for content while it loads. Its props are its style. */
export function Skeleton(style: ViewStyle): ReactNode {
  const colors = useColors();
  return (
    <View style={{ borderRadius: radii.card, backgroundColor: colors.surfaceMuted, ...style }} />
  );
}

/** The placeholder of a `PageTitle`. */
export function TitleSkeleton(): ReactNode {
  return (
    <View style={styles.title}>
      <Skeleton width={104} height={14} />
      <Skeleton width="60%" height={30} />
    </View>
  );
}

/** The placeholder of a `Field` whose control has the given `height`. */
export function FieldSkeleton({ height = sizes.control }: { height?: number }): ReactNode {
  return (
    <View style={styles.field}>
      <Skeleton width={88} height={14} />
      <Skeleton height={height} borderRadius={radii.control} />
    </View>
  );
}

export function PortraitSkeleton({ width }: { width: number }): ReactNode {
  return <Arch width={width} backgroundColor={useColors().surfaceMuted} />;
}

interface RowsSkeletonProps {
  rowCount: number;
  hasPortraits?: boolean;
}

/** The placeholder of a `ListCard`. */
export function RowsSkeleton({ rowCount, hasPortraits }: RowsSkeletonProps): ReactNode {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, styles.listRow]}>
          {hasPortraits && <PortraitSkeleton width={52} />}
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '65%' : '50%'} height={18} />
            <Skeleton width="35%" height={14} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

interface HeroSkeletonProps {
  /** Without it, the card has no portrait. */
  portraitWidth?: number;
  hasButton?: boolean;
}

/** The placeholder of a `HeroCard`. */
export function HeroSkeleton({ portraitWidth, hasButton }: HeroSkeletonProps): ReactNode {
  const backgroundColor = fixedColors.heroOverlay;
  return (
    <HeroCard hasWatermark={false}>
      <View style={[styles.row, styles.heroRow]}>
        {portraitWidth !== undefined && (
          <Arch width={portraitWidth} isFramed backgroundColor={backgroundColor} />
        )}
        <View style={styles.lines}>
          <Skeleton width="70%" height={26} backgroundColor={backgroundColor} />
          <Skeleton width="45%" height={14} backgroundColor={backgroundColor} />
        </View>
      </View>
      {hasButton && <Skeleton height={sizes.control} backgroundColor={backgroundColor} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.xs, gap: spacing.md },
  field: { paddingTop: spacing.sm, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  listRow: { paddingVertical: spacing.md },
  heroRow: { minHeight: 80 },
  lines: { flex: 1, gap: spacing.sm },
});
