import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AverageRating } from '../../features/comments/rating';
import type { MemorialDetail } from '../../features/memorials/memorial';
import { MemorialHero } from '../../features/memorials/memorial-hero';
import { refreshMemorial } from '../../features/memorials/memorial-queries';
import { MemorialTopBar, useTopBarHeight } from '../../features/memorials/memorial-top-bar';
import { Story } from '../../features/memorials/story';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { createStyleHook } from '../../shared/theme/theme';
import { HeroActions } from './hero-actions';
import { TopBarActions } from './top-bar-actions';

const OPAQUE_BAR_SCROLL_OFFSET = 24;

interface StoryTabProps {
  memorial: MemorialDetail;
  tabStrip: ReactNode;
}

/** The hero above the story. Once it has scrolled away, the compact header takes over. */
export function StoryTab({ memorial, tabStrip }: StoryTabProps): ReactNode {
  const styles = useStyles();
  const topBarHeight = useTopBarHeight();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isCompact, setIsCompact] = useState(false);

  return (
    <>
      <View style={styles.header}>
        <MemorialTopBar memorial={isCompact ? memorial : undefined} isTransparent={!isScrolled}>
          <TopBarActions memorial={memorial} isCompact={isCompact} />
        </MemorialTopBar>
        {isCompact && tabStrip}
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET);
          setIsCompact(contentOffset.y >= heroHeight - topBarHeight);
        }}
        refreshControl={<PullToRefresh onRefresh={() => refreshMemorial(memorial.id)} />}
        // Pulling down uncovers the hero's colour, and pulling up the page's.
        style={!isScrolled && styles.heroBackground}
        contentContainerStyle={styles.content}
      >
        <View aria-hidden={isCompact}>
          <View onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}>
            <MemorialHero memorial={memorial} caption={<AverageRating memorial={memorial} />}>
              <HeroActions memorial={memorial} />
            </MemorialHero>
          </View>
          {tabStrip}
        </View>
        <Story memorial={memorial} />
      </ScrollView>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  heroBackground: { backgroundColor: colors.hero },
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
