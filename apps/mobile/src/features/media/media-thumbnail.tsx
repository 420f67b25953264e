import { fixedColors, motion, radii, spacing } from '@rosemary/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveUrl } from '../../infrastructure/api/client';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { formatDuration } from '../../shared/formatting/durations';
import { createStyleHook } from '../../shared/theme/theme';
import { TITLE_BY_KIND, type MediaItem } from './media-item';

export const TILE_GAP = spacing.xs;
export const TILE_RADIUS = 6;
/** A tile has a fixed size. Its accessibility label repeats its text. */
export const MAX_TILE_TEXT_SCALE = 1.2;

/** Fills its parent with the small rendition of `item`, or with a recording's caption. */
export function MediaThumbnail({ item }: { item: MediaItem }): ReactNode {
  const styles = useStyles();
  const duration = formatDuration(item.durationSec ?? 0);
  if (item.kind === 'audio' && item.status === 'ready') {
    return (
      <View style={[styles.tile, styles.recording]}>
        <View style={styles.recordingHeader}>
          <Icon name="microphone" size={22} color="accentText" />
          <Text variant="numeric" color="accentText" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
            {duration}
          </Text>
        </View>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
          {item.caption || TITLE_BY_KIND.audio}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.tile}>
      {item.image && (
        <Image
          accessible={false}
          accessibilityLabel=""
          source={{ uri: resolveUrl(item.image.smallUrl) }}
          placeholder={item.image.placeholder ? { blurhash: item.image.placeholder } : undefined}
          recyclingKey={item.id}
          cachePolicy="memory-disk"
          transition={motion.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
      {item.kind === 'video' && item.status === 'ready' && (
        <View style={styles.durationBadge}>
          <Icon name="play" size={14} color="onHero" />
          <Text variant="numeric" color="onHero" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
            {duration}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flex: 1,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  recording: {
    padding: spacing.sm,
    justifyContent: 'space-between',
    backgroundColor: colors.accentMuted,
  },
  recordingHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  durationBadge: {
    position: 'absolute',
    start: 6,
    bottom: 6,
    paddingStart: 6,
    paddingEnd: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    backgroundColor: fixedColors.scrim,
  },
}));
