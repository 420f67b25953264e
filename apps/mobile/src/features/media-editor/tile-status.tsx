import { fixedColors, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import type { IconName } from '../../shared/components/icon-symbols';
import { Text } from '../../shared/components/text';
import { useColors } from '../../shared/theme/theme';
import { MAX_TILE_TEXT_SCALE, TILE_RADIUS } from '../media/media-thumbnail';
import { ProgressBar } from '../media/progress-bar';

export interface TileStatusProps {
  label: string;
  icon?: IconName;
  percentage?: number;
  isError?: boolean;
}

export const TILE_STATUSES = {
  draft: { label: 'Review', icon: 'microphone' },
  queued: { label: 'Waiting', icon: 'clock' },
  blocked: { label: 'No room', icon: 'lock' },
  processing: { label: 'Preparing', percentage: 100 },
  retryable: { label: 'Retry', icon: 'retry', isError: true },
  failed: { label: 'Not added', icon: 'error', isError: true },
} satisfies Record<string, TileStatusProps>;

/** Covers the tile of a file that is not ready. */
export function TileStatus({ label, icon, percentage, isError }: TileStatusProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isError ? fixedColors.dangerScrim : fixedColors.scrim;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor }]}>
      {icon && <Icon name={icon} color="onHero" />}
      <Text
        variant="label"
        color="onHero"
        isCentered
        maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {percentage !== undefined && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={percentage / 100}
            color={colors.onHero}
            trackColor={fixedColors.heroBorder}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    borderRadius: TILE_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { fontWeight: '600' },
  progress: { width: '62%' },
});
