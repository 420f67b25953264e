import { radii, sizes, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeErrorCode } from '../../infrastructure/api/error-messages';
import type { Schemas } from '../../infrastructure/api/types';
import { Button } from '../../shared/components/button';
import { IconButton } from '../../shared/components/icon-button';
import { Notice } from '../../shared/components/notice';
import { PlaqueSummary } from '../plaques/plaque-summary';
import { changeQuantity, removeCartItem } from './cart-actions';
import type { CartItem } from './cart-queries';
import { QuantityStepper } from './quantity-stepper';

const MESSAGE_BY_PROBLEM: Record<Schemas['CartItemProblem'], string> = {
  memorial_unavailable: 'This plaque’s memorial was removed, or is no longer shared with you.',
  product_unavailable: describeErrorCode('product_unavailable'),
  design_invalid: 'This design no longer fits the plaque. Please edit it.',
};

export function CartItemCard({ item }: { item: CartItem }): ReactNode {
  const { id, problem, product } = item;
  const removeLabel = `Remove ${product.name}`;
  return (
    <PlaqueSummary
      item={item}
      currency={product.currency}
      warning={
        problem && <Notice tone="danger" icon="error" message={MESSAGE_BY_PROBLEM[problem]} />
      }
    >
      <View style={styles.controls}>
        {!problem && (
          <QuantityStepper
            quantity={item.quantity}
            onChange={(quantity) => changeQuantity(item, quantity)}
          />
        )}
        <View style={styles.actions}>
          {(!problem || problem === 'design_invalid') && (
            <Button
              label="Edit"
              accessibilityLabel={`Edit ${product.name}`}
              variant="secondary"
              onPress={() => router.navigate(`/cart/${id}/edit`)}
              style={styles.button}
            />
          )}
          {problem ? (
            <Button
              label="Remove"
              accessibilityLabel={removeLabel}
              icon="delete"
              variant="danger"
              onPress={() => removeCartItem(item)}
              style={styles.button}
            />
          ) : (
            <IconButton icon="delete" label={removeLabel} onPress={() => removeCartItem(item)} />
          )}
        </View>
      </View>
    </PlaqueSummary>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  actions: { marginStart: 'auto', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
});
