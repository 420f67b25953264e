import { spacing } from '@rosemary/tokens';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/theme';

/** The root of every screen. `hasDarkTop` makes the status bar light while it has focus. */
export function Screen({
  hasDarkTop = false,
  children,
}: PropsWithChildren<{ hasDarkTop?: boolean }>): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {hasDarkTop && isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

/** Returns the padding of a screen's scrolling content, clear of the home indicator. */
export function useContentPadding(): ViewStyle {
  return {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: useSafeAreaInsets().bottom + spacing.xxxl,
  };
}

export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, { flexGrow: 1, gap: spacing.md }, contentContainerStyle]}
      {...props}
    />
  );
}

/** The bar that holds a screen's main buttons. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
