import { sizes, spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowScreen } from '../hooks/use-is-narrow-screen';
import { goBack } from '../navigation';
import { IconButton } from './icon-button';
import { Text } from './text';

// The title has one line between the buttons.
const MAX_BAR_TITLE_SCALE = 1.3;
// A tab's header does not scroll, so it must leave most of the screen to the content.
const MAX_TAB_TITLE_SCALE = 1.15;
const MAX_TAB_OVERLINE_SCALE = 1.4;

interface StackHeaderProps {
  title?: string;
  leadingIcon?: 'back' | 'close';
  onLeadingPress?: () => void;
}

/** The bar of a pushed screen. `children` are its trailing buttons. */
export function StackHeader({
  title,
  leadingIcon = 'back',
  onLeadingPress = goBack,
  children,
}: PropsWithChildren<StackHeaderProps>): ReactNode {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.stackHeader, { paddingTop }]}>
      <IconButton
        variant="plain"
        icon={leadingIcon}
        label={leadingIcon === 'back' ? 'Back' : 'Close'}
        onPress={() => onLeadingPress()}
      />
      {title !== undefined && (
        <Text
          role="heading"
          variant="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_TITLE_SCALE}
          style={styles.barTitle}
        >
          {title}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface PageTitleProps {
  overline: string;
  title: string;
  description?: ReactNode;
}

export function PageTitle({ overline, title, description }: PageTitleProps): ReactNode {
  return (
    <View style={styles.pageTitle}>
      <Text variant="overline" color="primary">
        {overline}
      </Text>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
    </View>
  );
}

/** The large title of a tab. `children` are its trailing buttons. */
export function TabHeader({
  overline,
  title,
  children,
}: PropsWithChildren<{ overline: string; title: string }>): ReactNode {
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={[styles.tabHeader, { paddingTop }]}>
      <Text variant="overline" color="primary" maxFontSizeMultiplier={MAX_TAB_OVERLINE_SCALE}>
        {overline}
      </Text>
      <View style={styles.tabTitleRow}>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_TAB_TITLE_SCALE}
          style={[styles.tabTitle, isNarrowScreen && styles.narrowTabTitle]}
        >
          {title}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stackHeader: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  barTitle: { flex: 1, paddingTop: spacing.xs },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  pageTitle: { gap: 6 },
  tabHeader: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  tabTitleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tabTitle: { flex: 1, paddingTop: 6 },
  narrowTabTitle: { fontSize: 28 },
});
