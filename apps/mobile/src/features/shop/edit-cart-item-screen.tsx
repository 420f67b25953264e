import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { goBack } from '../../shared/navigation';
import { AccountRequiredState } from '../accounts/account-gate';
import { updateCartItem, useCart } from '../cart/cart-queries';
import { DesignerFallback, DesignerLoader } from './designer-loader';
import { PlaqueDesigner } from './plaque-designer';

export default function EditCartItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useCurrentUser() ? (
    <Screen>
      <CartItemEditor itemId={id} />
    </Screen>
  ) : (
    <Screen>
      <StackHeader leadingIcon="close" />
      <AccountRequiredState />
    </Screen>
  );
}

function CartItemEditor({ itemId }: { itemId: string }): ReactNode {
  const query = useCart();
  if (!query.data) return <DesignerFallback query={query} />;

  const item = query.data.items.find(({ id }) => id === itemId);
  if (!item?.memorial) {
    return (
      <>
        <StackHeader leadingIcon="close" />
        <MessageState icon="cart" title="This plaque can no longer be changed">
          <Button label="Go to the cart" onPress={() => router.dismissTo('/cart')} />
        </MessageState>
      </>
    );
  }
  return (
    <DesignerLoader productId={item.productId} defaultMemorial={item.memorial}>
      {(source) => (
        <PlaqueDesigner
          {...source}
          draftKey={`cart-item:${itemId}`}
          savedValues={item}
          submitLabel="Save changes"
          saveDesign={(values) => updateCartItem(itemId, values)}
          onSaved={goBack}
        />
      )}
    </DesignerLoader>
  );
}
