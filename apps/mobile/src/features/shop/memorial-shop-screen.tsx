import { spacing } from '@rosemary/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { useMemorial } from '../memorials/memorial-queries';
import { ProductGrid } from './product-grid';

/** The catalogue as a screen above a memorial, so that Back returns to that memorial. */
export default function MemorialShopScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const memorial = useMemorial(id).data;
  return (
    <Screen>
      <StackHeader title="Choose a plaque" />
      {memorial && (
        <Text
          variant="numeric"
          color="textSecondary"
          isCentered
          numberOfLines={1}
          style={styles.name}
        >
          for {memorial.fullName}
        </Text>
      )}
      <ProductGrid memorialId={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: {
    flexShrink: 0,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
});
