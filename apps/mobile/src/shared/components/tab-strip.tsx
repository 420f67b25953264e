import { sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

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
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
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
