import { spacing } from '@rosemary/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { useMemorial } from '../memorials/memorial-queries';
import { ProductGrid } from './product-grid';

// The caption does not scroll, so it must leave most of the screen to the products.
const MAX_CAPTION_SCALE = 1.4;

/** The catalogue as a screen above a memorial, so that Back returns to that memorial. */
export default function MemorialShopScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const memorial = useMemorial(id).data;
  return (
    <Screen>
      <StackHeader title="Choose a plaque" />
      {memorial && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={styles.caption}
        >
          These are examples. Next, you’ll choose the words for {memorial.fullName}.
        </Text>
      )}
      <ProductGrid memorialId={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexShrink: 0,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
});
