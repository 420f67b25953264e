import { motion, spacing } from '@rosemary/tokens';
import { Image } from 'expo-image';
import { memo, useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';

import { resolveUrl } from '../../infrastructure/api/client';
import { goBack } from '../../shared/navigation';
import { getAspectRatio, type MediaItem } from '../media/media-item';

const DISMISS_DISTANCE = 110;
/** `Gallery` cannot disable its long press, which blocks a swipe or pinch after a resting finger. */
const LONG_PRESS_DURATION_MS = 600_000;
const SNAP_TIMING = { duration: motion.standard };

/** The small rendition lies under the large one: the gallery has cached it, so it shows offline. */
function PhotoPage({ item }: { item: MediaItem }): ReactNode {
  const size = fitContainer(getAspectRatio(item), useWindowDimensions());
  if (!item.image) return null;
  const { smallUrl, largeUrl, placeholder } = item.image;
  const imageProps = { accessibilityLabel: '', style: StyleSheet.absoluteFill };
  return (
    <View style={size}>
      <Image
        {...imageProps}
        source={{ uri: resolveUrl(smallUrl) }}
        placeholder={placeholder ? { blurhash: placeholder } : undefined}
        cachePolicy="memory-disk"
      />
      <Image
        {...imageProps}
        source={{ uri: resolveUrl(largeUrl) }}
        cachePolicy="disk"
        allowDownscaling={false}
        transition={motion.fast}
      />
    </View>
  );
}

function renderPage(item: MediaItem): ReactElement {
  return <PhotoPage item={item} />;
}

interface PhotoPagerProps {
  ref: Ref<GalleryRefType>;
  items: MediaItem[];
  initialIndex: number;
  /** `Gallery` keeps the function of its first render. */
  onIndexChange: (index: number) => void;
  onTap: () => void;
}

/** Photos and video posters with swipe and pinch. A vertical swipe leaves the screen. */
export const PhotoPager = memo(function PhotoPager({ items, ...props }: PhotoPagerProps) {
  const pullDistance = useSharedValue(0);
  const handleVerticalPull = useCallback(
    ({ translateY, released }: VerticalPullOptions) => {
      'worklet';
      // With `released`, this runs on each frame of the return animation, where `translateY` shrinks.
      if (released && pullDistance.get() > DISMISS_DISTANCE) scheduleOnRN(goBack);
      pullDistance.set(released ? 0 : Math.abs(translateY));
    },
    [pullDistance],
  );
  return (
    <Gallery
      {...props}
      data={items}
      renderItem={renderPage}
      keyExtractor={({ id }) => id}
      windowSize={3}
      gap={spacing.lg}
      longPressDuration={LONG_PRESS_DURATION_MS}
      tapOnEdgeToItem={false}
      snapTimingConfig={SNAP_TIMING}
      onVerticalPull={handleVerticalPull}
    />
  );
});
