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
import { Sprig } from '../../shared/components/sprig';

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
          <Arch width={HERO_PORTRAIT_WIDTH} isFramed backgroundColor={backgroundColor}>
            <Sprig height={96} color="heroAccent" />
          </Arch>
          <View style={styles.name}>
            <Skeleton width={130} height={12} backgroundColor={backgroundColor} />
            <Skeleton width={200} height={28} backgroundColor={backgroundColor} />
            <Skeleton width={160} height={14} backgroundColor={backgroundColor} />
          </View>
          <View style={styles.buttons}>
            <Skeleton flex={1} height={sizes.control} backgroundColor={backgroundColor} />
            <Skeleton flex={1} height={sizes.control} backgroundColor={backgroundColor} />
          </View>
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
  name: { alignItems: 'center', gap: spacing.md },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.md },
  lines: { padding: spacing.screen, gap: spacing.md },
  topBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
