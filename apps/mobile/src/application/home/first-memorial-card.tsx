import { fixedColors, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { openWithVerifiedUser } from '../../features/accounts/auth-navigation';
import { Arch } from '../../shared/components/arch';
import { Button } from '../../shared/components/button';
import { HeroCard } from '../../shared/components/hero-card';
import { Sprig } from '../../shared/components/sprig';
import { Text } from '../../shared/components/text';

// With less width for its text size, the card is compact, so that Begin needs no scrolling.
const MIN_FULL_SIZE_WIDTH = 360;

export function FirstMemorialCard(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isFullSize = width >= MIN_FULL_SIZE_WIDTH * fontScale;
  const archWidth = isFullSize ? 120 : 60;
  return (
    <HeroCard hasWatermark={false}>
      <View style={[styles.content, isFullSize && styles.fullSizeContent]}>
        <Arch width={archWidth} isFramed backgroundColor={fixedColors.heroOverlay}>
          <Sprig height={archWidth * 0.8} color="heroAccent" />
        </Arch>
        <Text
          role="heading"
          variant="title"
          color="onHero"
          isCentered
          style={isFullSize ? styles.fullSizeTitle : styles.compactTitle}
        >
          Create your first memorial
        </Text>
        <Text color="onHero" isCentered>
          Start with a name and two dates.{isFullSize ? '\n' : ' '}The rest can wait until you’re
          ready.
        </Text>
      </View>
      <Button label="Begin" variant="hero" onPress={() => openWithVerifiedUser('/memorials/new')} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm },
  fullSizeContent: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  fullSizeTitle: { marginTop: spacing.lg, maxWidth: 260, fontSize: 28, lineHeight: 32 },
  compactTitle: { marginTop: spacing.xs },
});
