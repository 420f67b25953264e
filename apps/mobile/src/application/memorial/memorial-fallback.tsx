import { fixedColors, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemorialErrorState } from '../../features/memorials/memorial-error-state';
import { HERO_PORTRAIT_WIDTH, HeroSurface } from '../../features/memorials/memorial-hero';
import { MemorialTopBar } from '../../features/memorials/memorial-top-bar';
import { Arch } from '../../shared/components/arch';
import { StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';

interface MemorialFallbackProps {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

/** The Memorial view without a memorial: its error, or else its skeleton. */
export function MemorialFallback({ error, onRetry }: MemorialFallbackProps): ReactNode {
  if (error) {
    return (
      <Screen>
        <StackHeader />
        <MemorialErrorState error={error} onRetry={onRetry} />
      </Screen>
    );
  }
  const backgroundColor = fixedColors.heroOverlay;
  return (
    <Screen hasDarkTop>
      <View accessible role="progressbar" aria-label="Loading">
        <HeroSurface>
          <Arch width={HERO_PORTRAIT_WIDTH} isFramed backgroundColor={backgroundColor} />
          <Skeleton width={180} height={48} backgroundColor={backgroundColor} />
          <Skeleton width={230} height={20} backgroundColor={backgroundColor} />
          <Skeleton width="100%" height={sizes.control} backgroundColor={backgroundColor} />
        </HeroSurface>
        <View style={styles.lines}>
          <Skeleton height={20} />
          <Skeleton height={20} />
          <Skeleton height={20} width="60%" />
        </View>
      </View>
      <View style={styles.topBar}>
        <MemorialTopBar isTransparent />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { padding: spacing.screen, gap: spacing.md },
  topBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
