import { sizes, spacing } from '@rosemary/tokens';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

// At this scale, four tabs still fit the width of most phones.
const MAX_LABEL_SCALE = 1.3;

interface TabStripProps<Key extends string> {
  tabs: readonly { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** Underlined tabs inside a screen. They scroll sideways when large text does not fit. */
export function TabStrip<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabStripProps<Key>): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = Math.max(0, contentWidth - useWindowDimensions().width);
  // The first tab scrolls to the start, the last to the end, and the others in proportion.
  const scrollOffset =
    (overflowWidth * tabs.findIndex(({ key }) => key === selectedKey)) / (tabs.length - 1);
  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollView}
        horizontal
        onContentSizeChange={(width) => setContentWidth(width)}
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map(({ key, label }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === selectedKey}
            onPress={() => onSelect(key)}
            style={[styles.tab, key === selectedKey && styles.selectedTab]}
          >
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              color={key === selectedKey ? 'primary' : 'textSecondary'}
              style={key !== selectedKey && styles.unselectedLabel}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedTab: { borderBottomColor: colors.primary },
  unselectedLabel: { fontWeight: '500' },
}));
