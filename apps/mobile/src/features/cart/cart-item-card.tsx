import { radii, sizes, spacing } from '@rosemary/tokens';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '../../infrastructure/api/error-messages';
import type { Schemas } from '../../infrastructure/api/types';
import { Button } from '../../shared/components/button';
import { IconButton } from '../../shared/components/icon-button';
import { Notice } from '../../shared/components/notice';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { usePendingAction } from '../../shared/hooks/use-pending-action';
import { PlaqueSummary } from '../plaques/plaque-summary';
import { runAction } from '../requests/run-action';
import { addCartItem, deleteCartItem, updateCartItem, type CartItem } from './cart-queries';
import { QuantityStepper } from './quantity-stepper';

const MESSAGE_BY_PROBLEM: Record<Schemas['CartItemProblem'], string> = {
  memorial_unavailable: 'This plaque’s memorial was removed, or is no longer shared with you.',
  product_unavailable: 'We no longer make this plaque.',
  design_invalid: 'This design no longer fits the plaque. Please edit it.',
};

async function restoreCartItem(item: CartItem, idempotencyKey: string): Promise<void> {
  const { productId, memorialId, font, artworkId, engravingText, quantity } = item;
  const body = { productId, memorialId, font, artworkId, engravingText, quantity };
  try {
    await addCartItem(body, { 'Idempotency-Key': idempotencyKey });
  } catch (error) {
    const onPress = (): Promise<void> => restoreCartItem(item, idempotencyKey);
    showToast(describeError(error), { label: 'Retry', onPress });
  }
}

async function removeWithUndo(item: CartItem): Promise<void> {
  await deleteCartItem(item.id);
  showToast('Plaque removed', {
    label: 'Undo',
    onPress: () => restoreCartItem(item, randomUUID()),
  });
}

/** The server would refuse to restore an item that has a `problem`, so there is no Undo. */
async function removeWithConfirmation(item: CartItem): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Remove this plaque?',
    message: 'Its design and words are removed with it.',
    quotation: item.engravingText || undefined,
    confirmLabel: 'Remove plaque',
    isDestructive: true,
  });
  if (isConfirmed) await deleteCartItem(item.id);
}

export function CartItemCard({ item }: { item: CartItem }): ReactNode {
  const { id, problem, product } = item;
  const [removeItem, isRemoving] = usePendingAction(() =>
    runAction(() => (problem ? removeWithConfirmation(item) : removeWithUndo(item))),
  );
  return (
    <PlaqueSummary
      item={item}
      warning={
        problem && <Notice tone="danger" icon="error" message={MESSAGE_BY_PROBLEM[problem]} />
      }
    >
      <View style={styles.controls}>
        {!problem && (
          <QuantityStepper
            quantity={item.quantity}
            onChange={(quantity) => runAction(() => updateCartItem(id, { quantity }))}
          />
        )}
        <View style={styles.actions}>
          {(!problem || problem === 'design_invalid') && (
            <Button
              label="Edit"
              accessibilityLabel={`Edit ${product.name}`}
              variant="secondary"
              onPress={() => router.navigate(`/cart/${id}/edit`)}
              style={styles.editButton}
            />
          )}
          <IconButton
            icon="delete"
            label={`Remove ${product.name}`}
            disabled={isRemoving}
            onPress={removeItem}
          />
        </View>
      </View>
    </PlaqueSummary>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  actions: { marginStart: 'auto', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  editButton: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
});
