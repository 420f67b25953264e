import type { CreateOnce } from '../../infrastructure/api/use-create-once';
import { addCartItem, updateCartItem } from '../cart/cart-queries';
import { confirmReuse } from '../editor/confirm-reuse';
import type { SubmittedDesign } from './design-draft';
import type { Product } from './product';

/** Adds one cart item for `values`, also after a lost response. */
export async function addToCart(
  product: Product,
  values: SubmittedDesign,
  createOnce: CreateOnce,
): Promise<void> {
  await createOnce({
    postResource: (header) => addCartItem({ ...values, quantity: 1 }, header),
    async reuseResource(item, isRestored) {
      const savedSummary = `${item.product.name}\n${item.engravingText}`;
      const typedSummary = `${product.name}\n${values.engravingText}`;
      if (isRestored && !(await confirmReuse('plaque', savedSummary, typedSummary))) return false;
      await updateCartItem(item.id, values);
      return true;
    },
  });
}
