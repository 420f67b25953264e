import { radii, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';
import { formatCount } from '../../shared/formatting/text';
import { createStyleHook } from '../../shared/theme/theme';
import { useCart } from './cart-queries';

export function CartButton(): ReactNode {
  const styles = useStyles();
  const itemCount = useCart().data?.itemCount ?? 0;
  return (
    <View>
      <IconButton
        icon="cart"
        label={itemCount > 0 ? `Cart, ${formatCount(itemCount, 'plaque')}` : 'Cart'}
        onPress={() => router.navigate('/cart')}
      />
      {itemCount > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {itemCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  count: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));
