import { radii, spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import type { IconName } from '../../shared/components/icon-symbols';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { useIsBusy } from '../../shared/feedback/use-is-busy';
import { usePendingAction } from '../../shared/hooks/use-pending-action';
import { createStyleHook, useColors } from '../../shared/theme/theme';

const MIN_BUTTON_WIDTH = 64;

export function ToolRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

interface ToolButtonProps {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** A button with its icon above its label. Four fit in a `ToolRow`. */
export function ToolButton({
  label,
  icon,
  accessibilityLabel = label,
  isDisabled,
  onPress,
}: ToolButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const minWidth = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = useIsBusy(isPending);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, { minWidth }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon name={icon} />
      )}
      <Text variant="label" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flex: 1,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.card,
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primaryMuted,
  },
  spinner: { height: 24 },
  label: { fontWeight: '600' },
}));
