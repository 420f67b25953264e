import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../shared/components/hero-card';
import { HeroSkeleton, RowsSkeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { formatLifeYears, type MemorialSummary } from './memorial';
import { MemorialPortrait } from './memorial-portrait';

const PORTRAIT_WIDTH = 60;

/** Identifies the memorial that a settings screen applies to. */
export function MemorialBanner({ memorial }: { memorial: MemorialSummary }): ReactNode {
  return (
    <HeroCard style={styles.banner}>
      <MemorialPortrait memorial={memorial} width={PORTRAIT_WIDTH} isFramed />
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
      <HeroSkeleton portraitWidth={PORTRAIT_WIDTH} />
      <RowsSkeleton rowCount={3} />
      <RowsSkeleton rowCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.lg, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start' },
});
