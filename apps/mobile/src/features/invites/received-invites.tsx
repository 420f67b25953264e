import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Arch } from '../../shared/components/arch';
import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { Card } from '../../shared/components/card';
import { Sprig } from '../../shared/components/sprig';
import { Text } from '../../shared/components/text';
import { forceLeftToRight } from '../../shared/formatting/text';
import { playSuccessHaptic } from '../../shared/haptics';
import { useColors } from '../../shared/theme/theme';
import { runAction } from '../requests/run-action';
import { useReceivedInvites, type ReceivedInvite } from './invite-queries';
import { acceptInvite, confirmDeclineInvite } from './recipient-actions';

/** One card for each invite that the user has not answered. */
export function ReceivedInvites(): ReactNode {
  return useReceivedInvites().map((invite) => (
    <ReceivedInviteCard key={invite.id} invite={invite} />
  ));
}

async function joinMemorial(invite: ReceivedInvite): Promise<void> {
  await acceptInvite(invite.token);
  playSuccessHaptic();
  router.navigate(`/memorials/${invite.memorialId}`);
}

function ReceivedInviteCard({ invite }: { invite: ReceivedInvite }): ReactNode {
  const colors = useColors();
  const purpose = invite.role === 'editor' ? 'help look after' : 'see';
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Arch width={52} backgroundColor={colors.accentMuted}>
          <Sprig height={40} color="accentText" />
        </Arch>
        <View style={styles.text}>
          <Text variant="overline" color="accentText">
            Invitation
          </Text>
          <Text variant="heading">{invite.memorialName}</Text>
          <Text variant="caption" color="textSecondary">
            {forceLeftToRight(`${invite.inviterName} has invited you to ${purpose} this memorial.`)}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label="Decline"
          accessibilityLabel={`Decline the invitation for ${invite.memorialName}`}
          variant="secondary"
          onPress={() => confirmDeclineInvite(invite)}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept the invitation for ${invite.memorialName}`}
          onPress={() => runAction(() => joinMemorial(invite))}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
