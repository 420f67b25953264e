import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { forceLeftToRight } from '../formatting/text';
import { useAnnouncement } from '../hooks/use-announcement';
import { Emblem } from './emblem';
import type { IconName } from './icon-symbols';
import { PullToRefresh } from './pull-to-refresh';
import { Text } from './text';

export interface MessageStateProps {
  title: string;
  message?: string;
  /** Replaces the sprig in the illustration. */
  icon?: IconName;
  /** Enables pull to refresh, for the empty state of a list. */
  onRefresh?: () => Promise<unknown>;
}

/** An empty, error or permission state that fills its parent. `children` are its buttons. */
export function MessageState({
  title,
  message,
  icon,
  onRefresh,
  children,
}: PropsWithChildren<MessageStateProps>): ReactNode {
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={onRefresh !== undefined}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Emblem icon={icon} />
      <View style={styles.group}>
        <Text role="heading" variant="title" isCentered>
          {forceLeftToRight(title)}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {forceLeftToRight(message)}
          </Text>
        )}
      </View>
      <View style={styles.group}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.screen,
    paddingBottom: spacing.xxxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
  group: { width: '100%', maxWidth: 320, gap: spacing.sm },
});
