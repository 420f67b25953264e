import { fixedColors, radii, sizes } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsBusy } from '../feedback/use-is-busy';
import { usePendingAction } from '../hooks/use-pending-action';
import { useColors } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = Omit<TouchableProps, 'onPress'> & {
  icon: IconName;
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress: () => unknown;
  variant?: 'tinted' | 'plain' | 'filled' | 'hero' | 'heroSelected';
};

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  style,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = useIsBusy(isPending);
  const variants = {
    tinted: [colors.primaryMuted, 'primary'],
    plain: ['transparent', 'text'],
    filled: [colors.primary, 'onPrimary'],
    hero: [fixedColors.heroOverlay, 'onHero'],
    heroSelected: [colors.heroButton, 'onHeroButton'],
  } as const;
  const [backgroundColor, iconColor] = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} size={variant === 'plain' ? 26 : 22} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
