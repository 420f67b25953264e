import { radii } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';
import { usePendingAction } from '../../shared/hooks/use-pending-action';
import { createStyleHook, useColors } from '../../shared/theme/theme';

const MAX_QUANTITY = 10;

interface QuantityStepperProps {
  quantity: number;
  onChange: (quantity: number) => Promise<void>;
}

export function QuantityStepper({ quantity, onChange }: QuantityStepperProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [decreaseQuantity, isDecreasing] = usePendingAction(() => onChange(quantity - 1));
  const [increaseQuantity, isIncreasing] = usePendingAction(() => onChange(quantity + 1));
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon="minus"
        label="Decrease quantity"
        disabled={quantity <= 1 || isIncreasing}
        onPress={decreaseQuantity}
      />
      <View style={styles.value}>
        {isDecreasing || isIncreasing ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Text aria-label={`Quantity ${quantity}`} variant="bodyStrong">
            {quantity}
          </Text>
        )}
      </View>
      <IconButton
        variant="plain"
        icon="add"
        label="Increase quantity"
        disabled={quantity >= MAX_QUANTITY || isDecreasing}
        onPress={increaseQuantity}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  value: { minWidth: 24, alignItems: 'center' },
}));
