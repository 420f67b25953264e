import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { User } from '../../infrastructure/session/session-store';
import { HeroCard } from '../../shared/components/hero-card';
import { Avatar } from '../../shared/components/initial';
import { Text } from '../../shared/components/text';
import { useIsNarrowScreen } from '../../shared/hooks/use-is-narrow-screen';

// With less width beside the avatar, the text goes below it.
const MIN_TEXT_WIDTH = 170;

export function ProfileCard({ user }: { user: User }): ReactNode {
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const avatarSize = useIsNarrowScreen() ? 48 : 64;
  return (
    <HeroCard style={styles.card}>
      <Avatar name={user.displayName} size={avatarSize} />
      <View style={[styles.text, { flexBasis }]}>
        <Text variant="title" color="onHero" numberOfLines={3}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="onHero" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
