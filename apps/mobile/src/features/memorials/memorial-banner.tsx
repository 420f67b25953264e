import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard, heroCorners } from '../../shared/components/hero-card';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { formatLifeYears, type MemorialSummary } from './memorial';
import { MemorialPortrait } from './memorial-portrait';

/** Identifies the memorial that a settings screen applies to. */
export function MemorialBanner({ memorial }: { memorial: MemorialSummary }): ReactNode {
  return (
    <HeroCard style={styles.banner}>
      <MemorialPortrait memorial={memorial} width={60} isFramed />
      <View style={styles.text}>
        <Text variant="title" color="onHero" numberOfLines={3}>
          {memorial.fullName}
        </Text>
        <Text variant="numeric" color="onHero">
          {formatLifeYears(memorial)}
        </Text>
      </View>
    </HeroCard>
  );
}

/** The loading state of a screen with a `MemorialBanner` above two cards. */
export function BannerScreenSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={116} {...heroCorners} />
      <Skeleton height={200} />
      <Skeleton height={140} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.lg, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start' },
});
