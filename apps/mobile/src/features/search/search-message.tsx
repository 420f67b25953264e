import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../shared/components/card';
import { ScreenScrollView } from '../../shared/components/screen';
import { SprigDivider } from '../../shared/components/sprig';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';

/** Starts at the top, unlike `MessageState`, so that it is readable above the keyboard. */
export function SearchMessage({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  useAnnouncement(title);
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <Card style={styles.card}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <SprigDivider />
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
        {children}
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xl, gap: spacing.md } });
