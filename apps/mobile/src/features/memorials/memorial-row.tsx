import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatLifeYears, type MemorialSummary } from './memorial';
import { MemorialPortrait } from './memorial-portrait';

/** A row that opens `memorial`. `children` are badges beside the years. */
export function MemorialRow({
  memorial,
  children,
}: PropsWithChildren<{ memorial: MemorialSummary }>): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(`/memorials/${memorial.id}`)} style={styles.row}>
      <MemorialPortrait memorial={memorial} width={52} />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={3}>
          {memorial.fullName}
        </Text>
        <View style={styles.details}>
          <Text variant="numeric" color="textSecondary">
            {formatLifeYears(memorial)}
          </Text>
          {children}
        </View>
      </View>
      <Icon name="forward" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
