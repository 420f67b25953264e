/** Changes to a cart item, each with its announcement, confirmation or Undo. */
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { describeError } from '../../infrastructure/api/error-messages';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { runAction } from '../requests/run-action';
import { addCartItem, deleteCartItem, updateCartItem, type CartItem } from './cart-queries';

export function changeQuantity(item: CartItem, quantity: number): Promise<void> {
  return runAction(async () => {
    await updateCartItem(item.id, { quantity });
    AccessibilityInfo.announceForAccessibility(`Quantity ${quantity}`);
  });
}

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

export function removeCartItem(item: CartItem): Promise<void> {
  return runAction(() => (item.problem ? removeWithConfirmation(item) : removeWithUndo(item)));
}
