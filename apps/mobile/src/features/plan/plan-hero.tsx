import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../shared/components/hero-card';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/hooks/use-announcement';

interface PlanHeroProps {
  overline: string;
  message: string;
}

export function PlanHero({
  overline,
  message,
  children,
}: PropsWithChildren<PlanHeroProps>): ReactNode {
  useAnnouncement(`${overline}. ${message}`);
  return (
    <HeroCard>
      <View style={styles.text}>
        <Text variant="overline" color="heroAccent">
          {overline}
        </Text>
        <Text role="heading" variant="display" color="onHero">
          Rosemary Plus
        </Text>
        <Text color="onHero">{message}</Text>
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.sm } });
