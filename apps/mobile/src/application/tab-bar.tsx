import { radii, spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../shared/components/icon';
import type { IconName } from '../shared/components/icon-symbols';
import { Text } from '../shared/components/text';
import { Touchable } from '../shared/components/touchable';
import { createStyleHook } from '../shared/theme/theme';
import { useShowsWelcome } from './home/use-shows-welcome';

interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

export const TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'search', label: 'Search', icon: 'search' },
  { routeName: 'shop', label: 'Shop', icon: 'shop' },
  { routeName: 'account', label: 'Account', icon: 'account' },
];

// Five labels share the width of the screen.
const MAX_LABEL_SCALE = 1.2;
const SCAN_BUTTON_SIZE = 64;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const showsWelcome = useShowsWelcome();
  const activeRouteName = state.routes[state.index]?.name;
  if (showsWelcome && activeRouteName === 'index') return null;

  function renderTab({ routeName, label, icon }: Tab): ReactNode {
    const isActive = routeName === activeRouteName;
    const route = state.routes.find(({ name }) => name === routeName);
    return (
      <Touchable
        key={routeName}
        aria-label={label}
        accessibilityState={{ selected: isActive }}
        onPress={() => route && navigateToTab(route.key)}
        style={styles.item}
      >
        <Icon name={icon} size={26} color={isActive ? 'primary' : 'textSecondary'} />
        <TabLabel label={label} isActive={isActive} />
      </Touchable>
    );
  }

  const middleIndex = Math.ceil(TABS.length / 2);
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.slice(0, middleIndex).map(renderTab)}
      <Touchable aria-label="Scan" onPress={() => router.navigate('/scan')} style={styles.scanItem}>
        <View style={styles.scanButton}>
          <Icon name="scan" size={28} color="onPrimary" />
        </View>
        <TabLabel label="Scan" isActive={false} />
      </Touchable>
      {TABS.slice(middleIndex).map(renderTab)}
    </View>
  );
}

function TabLabel({ label, isActive }: { label: string; isActive: boolean }): ReactNode {
  return (
    <Text
      variant="caption"
      color={isActive ? 'primary' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={{ fontSize: 13, fontWeight: isActive ? '600' : '400' }}
    >
      {label}
    </Text>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: { flex: 1, paddingTop: 10, alignItems: 'center', gap: 2 },
  scanItem: { flex: 1, marginTop: -26, alignItems: 'center' },
  scanButton: {
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    borderWidth: 5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
