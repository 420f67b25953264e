import { motion, radii, spacing } from '@rosemary/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { resolveUrl } from '../../infrastructure/api/client';
import { getMediaNoun } from '../../infrastructure/api/error-messages';
import { Badge } from '../../shared/components/badge';
import { Notice } from '../../shared/components/notice';
import { Touchable } from '../../shared/components/touchable';
import { formatDuration } from '../../shared/formatting/durations';
import { getAspectRatio, TITLE_BY_KIND, type MediaItem } from '../media/media-item';
import { useAudioLifecycle } from '../player/audio-playback';
import { openPlayer } from '../player/player-navigation';
import { RecordingCard } from '../player/recording-card';

export const PREVIEW_HEIGHT = 264;

interface MediaPreviewProps {
  item: MediaItem;
  section: MediaItem[];
}

export function MediaPreview({ item, section }: MediaPreviewProps): ReactNode {
  const width = useWindowDimensions().width - 2 * spacing.screen;
  const noun = getMediaNoun(item.kind);
  const durationSec = item.durationSec ?? 0;
  useAudioLifecycle();

  if (item.status !== 'ready') {
    return <Notice tone="primary" icon="clock" message={`This ${noun} isn’t ready to show yet.`} />;
  }
  if (!item.image) {
    return (
      <RecordingCard
        uri={resolveUrl(item.url)}
        title={TITLE_BY_KIND.audio}
        durationSec={durationSec}
      />
    );
  }
  const galleryIndex = section.filter(({ status }) => status === 'ready').indexOf(item);
  return (
    <Touchable
      aria-label={`Open this ${noun}`}
      onPress={() => openPlayer(item.memorialId, galleryIndex)}
      style={[styles.frame, fitContainer(getAspectRatio(item), { width, height: PREVIEW_HEIGHT })]}
    >
      <Image
        accessibilityLabel=""
        source={{ uri: resolveUrl(item.image.mediumUrl) }}
        placeholder={{ uri: resolveUrl(item.image.smallUrl) }}
        placeholderContentFit="cover"
        transition={motion.fast}
        style={StyleSheet.absoluteFill}
      />
      {item.kind === 'video' && <Badge icon="play" label={formatDuration(durationSec)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: spacing.sm,
    borderRadius: radii.card,
    alignSelf: 'center',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
});
