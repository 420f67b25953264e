import { spacing } from '@rosemary/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../shared/components/text';
import { formatLifeYears, type MemorialSummary } from '../memorials/memorial';
import { MemorialPortrait } from '../memorials/memorial-portrait';

/** A memorial as a read-only row. `children` say what a deletion does to it. */
export function MemorialStatusRow({
  memorial,
  children,
}: PropsWithChildren<{ memorial: MemorialSummary }>): ReactNode {
  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <MemorialPortrait memorial={memorial} width={52} />
        <View style={styles.text}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {memorial.fullName}
          </Text>
          <Text variant="numeric" color="textSecondary">
            {formatLifeYears(memorial)}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg, gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
