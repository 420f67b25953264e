import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../shared/components/badge';
import { Icon } from '../../shared/components/icon';
import { Avatar } from '../../shared/components/initial';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import type { MemorialDetail } from '../memorials/memorial';
import { showInviteMenu } from './invite-menu';
import type { SentInvite } from './invite-queries';
import { OPTION_BY_ROLE } from './invite-roles';

const BADGE_BY_STATUS = {
  pending: { label: 'Pending', icon: 'clock', tone: 'accent' },
  accepted: { label: 'Accepted', icon: 'check', tone: 'primary' },
  // `revoked` also covers a recipient who declined or left.
  revoked: { label: 'No longer active', tone: 'neutral' },
} as const;

interface SentInviteRowProps {
  invite: SentInvite;
  memorial: MemorialDetail;
}

export function SentInviteRow({ invite, memorial }: SentInviteRowProps): ReactNode {
  const name = invite.displayName ?? invite.email;
  return (
    <Touchable onPress={() => showInviteMenu(invite, memorial)} style={styles.row}>
      <Avatar name={name} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={invite.displayName ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {invite.displayName
            ? invite.email
            : `Sent ${formatTimestampDate(invite.lastSentAt ?? invite.createdAt)}`}
        </Text>
        <View style={styles.badges}>
          <Badge {...BADGE_BY_STATUS[invite.status]} />
          {invite.status !== 'revoked' && (
            <Badge label={OPTION_BY_ROLE[invite.role].label} tone="neutral" />
          )}
        </View>
      </View>
      <Icon name="more" size={22} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  badges: { marginTop: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
