import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '../../shared/components/button-row';
import { Card } from '../../shared/components/card';
import { Avatar } from '../../shared/components/initial';
import { Text } from '../../shared/components/text';
import { forceLeftToRight } from '../../shared/formatting/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';

interface OwnershipCardProps {
  overline: string;
  title: string;
  message: string;
  /** The other party's name, shown as an avatar. With it, the card is a status and is announced. */
  memberName?: string;
}

/** One state of an offer or a succession. `children` are its buttons. */
export function OwnershipCard({
  overline,
  title,
  message,
  memberName,
  children,
}: PropsWithChildren<OwnershipCardProps>): ReactNode {
  useAnnouncement(memberName && `${overline}. ${title}`);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="overline" color="accentText">
            {overline}
          </Text>
          <Text role="heading" variant="title">
            {forceLeftToRight(title)}
          </Text>
        </View>
        {memberName !== undefined && <Avatar name={memberName} size={44} />}
      </View>
      <Text color="textSecondary" style={styles.message}>
        {forceLeftToRight(message)}
      </Text>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  message: { marginBottom: spacing.sm },
});
