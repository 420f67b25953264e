import { radii, sizes, spacing, textStyles } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { forceLeftToRight } from '../formatting/text';
import { useColors } from '../theme/theme';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon-symbols';
import { LineIcon } from './line-icon';
import { Text } from './text';
import { tones, type Tone } from './tones';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
}

export function Notice({
  message,
  icon = 'info',
  tone = 'accent',
  action,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { fill, content } = tones[tone];
  const variant = action ? 'body' : 'caption';
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <View style={styles.row}>
        <LineIcon name={icon} size={textStyles[variant].lineHeight} color={content} />
        <Text variant={variant} color={content} style={styles.message}>
          {forceLeftToRight(message)}
        </Text>
      </View>
      {action && (
        <Button
          variant="text"
          style={{ minHeight: sizes.touchTarget, backgroundColor: colors.surface }}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control, gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
