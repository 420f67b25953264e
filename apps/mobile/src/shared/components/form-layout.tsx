import { spacing } from '@rosemary/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from './pull-to-refresh';
import { ScreenFooter, useContentPadding } from './screen';

/** Scrolling fields above a footer. The keyboard covers neither the focused field nor the footer. */
export function FormLayout({
  footer,
  onRefresh,
  children,
}: PropsWithChildren<{ footer: ReactNode; onRefresh?: () => Promise<unknown> }>): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[padding, { paddingBottom: spacing.xxl, gap: spacing.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
