import type { ReactNode } from 'react';

import { openWithVerifiedUser } from '../../features/accounts/auth-navigation';
import { CartButton } from '../../features/cart/cart-button';
import { useIsInForeground } from '../../infrastructure/connectivity';
import { TabHeader } from '../../shared/components/headers';
import { IconButton } from '../../shared/components/icon-button';

export function HomeHeader({ hasCreateButton }: { hasCreateButton: boolean }): ReactNode {
  // Renders again when the app returns to the foreground, which can be on a later day.
  useIsInForeground();
  const today = new Date().toLocaleDateString(undefined, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  return (
    <TabHeader overline={today} title="My memorials">
      {hasCreateButton && (
        <IconButton
          icon="add"
          label="New memorial"
          onPress={() => openWithVerifiedUser('/memorials/new')}
        />
      )}
      <CartButton />
    </TabHeader>
  );
}
