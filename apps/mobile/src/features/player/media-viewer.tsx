import { fixedColors, radii, sizes, spacing, textStyles } from '@rosemary/tokens';
import { useIsFocused } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { resolveUrl } from '../../infrastructure/api/client';
import { Icon } from '../../shared/components/icon';
import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { useAnnouncement } from '../../shared/hooks/use-announcement';
import { goBack } from '../../shared/navigation';
import { describeMediaItem, getAspectRatio, type MediaItem } from '../media/media-item';
import { PhotoPager } from './photo-pager';
import { VideoPlayback } from './video-playback';

const PLAY_BUTTON_SIZE = 76;
const MAX_TITLE_SCALE = 1.3;
const CAPTION_HEIGHT_FRACTION = 0.17;

interface MediaViewerProps {
  title: string;
  /** The loaded pages of the gallery. */
  items: MediaItem[];
  totalCount: number;
  item: MediaItem;
  onIndexChange: (index: number) => void;
}

export function MediaViewer({
  title,
  items,
  totalCount,
  item,
  onIndexChange,
}: MediaViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const pagerRef = useRef<GalleryRefType>(null);
  const index = items.indexOf(item);
  const [initialIndex] = useState(index);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const toggleBars = useCallback(() => setAreBarsHidden((areHidden) => !areHidden), []);
  const [playingId, setPlayingId] = useState<string>();
  // Returning to a video must not start it again.
  if (playingId && (playingId !== item.id || !isFocused)) setPlayingId(undefined);
  const isPlaying = playingId === item.id;
  const hasBars = isPlaying || !areBarsHidden;
  const description = describeMediaItem(item, index);
  useAnnouncement(description);

  function selectIndex(newIndex: number): void {
    pagerRef.current?.setIndex(newIndex);
    onIndexChange(newIndex);
  }

  return (
    <View style={styles.viewer} onAccessibilityEscape={goBack}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={[StyleSheet.absoluteFill, isPlaying && styles.hidden]}
      >
        <PhotoPager
          ref={pagerRef}
          items={items}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
          onTap={toggleBars}
        />
      </View>

      {hasBars && (
        <View style={[styles.bar, styles.row, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton variant="hero" icon="close" label="Close" onPress={goBack} />
          <Text
            variant="heading"
            color="onHero"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
      )}

      <View style={styles.videoArea}>
        {isPlaying && (
          <VideoPlayback
            uri={resolveUrl(item.url)}
            isLandscape={getAspectRatio(item) > 1}
            onEnd={() => setPlayingId(undefined)}
          />
        )}
      </View>
      {item.kind === 'video' && !isPlaying && (
        <Touchable
          aria-label="Play video"
          onPress={() => setPlayingId(item.id)}
          style={styles.playButton}
        >
          <Icon name="play" size={40} color="onHero" />
        </Touchable>
      )}

      {hasBars && (
        <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
          {item.caption !== '' && <Caption key={item.id} text={item.caption} />}
          {totalCount > 1 && (
            <View style={styles.row}>
              <IconButton
                variant="hero"
                icon="previous"
                label="Previous"
                disabled={index === 0}
                onPress={() => selectIndex(index - 1)}
              />
              <Text variant="numeric" color="heroAccent">
                {index + 1} of {totalCount}
              </Text>
              <IconButton
                variant="hero"
                icon="next"
                label="Next"
                disabled={index === items.length - 1}
                onPress={() => selectIndex(index + 1)}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

function Caption({ text }: { text: string }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const lineHeight = textStyles.reading.lineHeight * fontScale;
  // The half line shows that the caption scrolls.
  const lineCount = Math.floor((height * CAPTION_HEIGHT_FRACTION) / lineHeight) + 0.5;
  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight: lineCount * lineHeight }}>
      <Text variant="reading" color="onHero" isCentered>
        {text}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  hidden: { opacity: 0, pointerEvents: 'none' },
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.md,
    backgroundColor: fixedColors.scrim,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flex: 1, marginEnd: sizes.touchTarget + spacing.md },
  videoArea: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  playButton: {
    position: 'absolute',
    top: '50%',
    marginTop: -PLAY_BUTTON_SIZE / 2,
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderWidth: 1,
    borderColor: fixedColors.heroBorder,
    borderRadius: radii.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.scrim,
  },
});
