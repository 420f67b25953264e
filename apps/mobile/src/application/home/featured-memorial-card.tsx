import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatLifeYears, type MemorialListItem } from '../../features/memorials/memorial';
import { MemorialPortrait } from '../../features/memorials/memorial-portrait';
import { Button } from '../../shared/components/button';
import { HeroCard } from '../../shared/components/hero-card';
import { HeroSkeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatCount } from '../../shared/formatting/text';
import { useIsNarrowScreen } from '../../shared/hooks/use-is-narrow-screen';

// With less width beside the portrait, the name goes below it instead of breaking inside a word.
const MIN_NAME_WIDTH = 145;

function usePortraitWidth(): number {
  return useIsNarrowScreen() ? 64 : 96;
}

export function FeaturedMemorialCard({ memorial }: { memorial: MemorialListItem }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const openMemorial = (): void => router.navigate(`/memorials/${memorial.id}`);
  return (
    <HeroCard>
      <Touchable onPress={openMemorial} style={styles.summary}>
        <MemorialPortrait memorial={memorial} width={usePortraitWidth()} isFramed />
        <View style={[styles.summaryText, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text
            variant="title"
            color="onHero"
            numberOfLines={3}
            style={!isNarrowScreen && styles.largeName}
          >
            {memorial.fullName}
          </Text>
          <Text variant="numeric" color="onHero">
            {formatLifeYears(memorial)}
          </Text>
          <Text variant="caption" color="onHero" style={styles.status}>
            {memorial.visibility === 'public' ? 'Public' : 'Private'}
            {memorial.photoCount > 0 && ` · ${formatCount(memorial.photoCount, 'photo')}`}
          </Text>
        </View>
      </Touchable>
      {memorial.pendingCommentCount ? (
        <Button
          label={`${formatCount(memorial.pendingCommentCount, 'tribute')} to review`}
          variant="hero"
          onPress={() => router.navigate(`/memorials/${memorial.id}/moderation`)}
        />
      ) : (
        <Button label="Open memorial" variant="hero" onPress={openMemorial} />
      )}
    </HeroCard>
  );
}

export function FeaturedMemorialSkeleton(): ReactNode {
  return <HeroSkeleton portraitWidth={usePortraitWidth()} hasButton />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  summaryText: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  largeName: { fontSize: 28, lineHeight: 32 },
  status: { marginTop: spacing.sm },
});
