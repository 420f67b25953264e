import { fixedColors, radii, sizes, spacing, type ColorName } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsBusy } from '../feedback/use-is-busy';
import { usePendingAction } from '../hooks/use-pending-action';
import { useColors } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primaryMuted', content: 'primary' },
  danger: { fill: 'dangerMuted', content: 'danger' },
  text: { fill: null, content: 'primary' },
  hero: { fill: 'heroButton', content: 'onHeroButton' },
  heroOutline: { fill: null, content: 'onHero' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = useIsBusy(isLoading || isPending);
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isLoading ? undefined : handlePress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        variant === 'heroOutline' && styles.outline,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={content} />}
        <Text variant="bodyStrong" color={content} isCentered style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    justifyContent: 'center',
  },
  outline: { borderWidth: 1, borderColor: fixedColors.heroBorder },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
