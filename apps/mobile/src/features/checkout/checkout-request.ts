import type { Schemas } from '../../infrastructure/api/types';
import type { Cart } from '../cart/cart-queries';

/** Returns what the buyer confirms. The server refuses the order if its cart differs. */
export function listExpectedItems(cart: Cart): Schemas['CheckoutItem'][] {
  return cart.items.map(({ memorialId, productId, font, artworkId, engravingText, quantity }) => ({
    memorialId,
    productId,
    font,
    artworkId,
    engravingText,
    quantity,
  }));
}

export function buildOrderRequest(cart: Cart, addressId: string): Schemas['OrderCreate'] {
  return {
    addressId,
    engravingConfirmed: true,
    expectedItems: listExpectedItems(cart),
    expectedTotalCents: cart.totalCents,
  };
}
