import { spacing } from '@rosemary/tokens';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from './pull-to-refresh';
import { ScreenFooter, useContentPadding } from './screen';

interface FormLayoutProps<Item> {
  footer: ReactNode;
  /** A virtualised list below the fields. */
  list?: Pick<FlatListProps<Item>, 'data' | 'renderItem'>;
  onRefresh?: () => Promise<unknown>;
}

/** Scrolling fields above a footer. The keyboard covers neither the focused field nor the footer. */
export function FormLayout<Item>({
  footer,
  list,
  onRefresh,
  children,
}: PropsWithChildren<FormLayoutProps<Item>>): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = { ...useContentPadding(), paddingBottom: spacing.xxl };
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomOffset = footerHeight - insets.bottom + spacing.xxxl;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    refreshControl: onRefresh && <PullToRefresh onRefresh={onRefresh} />,
  } as const;
  return (
    <>
      {list ? (
        <FlatList
          {...list}
          {...scrollProps}
          // On Android, a clipped input loses focus.
          removeClippedSubviews={false}
          renderScrollComponent={(props): ReactElement => (
            <KeyboardAwareScrollView {...props} bottomOffset={bottomOffset} />
          )}
          ListHeaderComponent={<>{children}</>}
          ListHeaderComponentStyle={[styles.fields, styles.listHeader]}
          contentContainerStyle={padding}
        />
      ) : (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={bottomOffset}
          contentContainerStyle={[padding, styles.fields]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  listHeader: { paddingBottom: spacing.lg },
});
