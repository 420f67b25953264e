import type { ReactNode } from 'react';

import { TabHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { CartButton } from '../cart/cart-button';
import { ProductGrid } from './product-grid';

export default function ShopScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader overline="Engraved to order" title="Plaques">
        <CartButton />
      </TabHeader>
      <ProductGrid />
    </Screen>
  );
}
