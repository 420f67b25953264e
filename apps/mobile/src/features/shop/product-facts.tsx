import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import type { Product } from './product';

export function ProductFacts({ product }: { product: Product }): ReactNode {
  const textByLabel = {
    Material: product.description,
    Mounting: product.mounting,
    Delivery: `Made to order. It usually arrives in ${product.deliveryEstimate}.`,
  };
  return (
    <ListCard>
      {Object.entries(textByLabel).map(([label, text]) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="overline" color="primary">
            {label}
          </Text>
          <Text>{text}</Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: spacing.lg, gap: spacing.xs } });
