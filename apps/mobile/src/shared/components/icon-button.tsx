import { fixedColors, radii, sizes } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  variant?: 'tinted' | 'plain' | 'filled' | 'hero' | 'heroSelected';
};

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const variants = {
    tinted: [colors.primaryMuted, 'primary'],
    plain: ['transparent', 'text'],
    filled: [colors.primary, 'onPrimary'],
    hero: [fixedColors.heroOverlay, 'onHero'],
    heroSelected: [colors.heroButton, 'onHeroButton'],
  } as const;
  const [backgroundColor, iconColor] = variants[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }, style]} {...props}>
      <Icon name={icon} size={22} color={iconColor} />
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
