import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

export function SectionTitle({ title, count }: { title: string; count?: number }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="numeric" color="textSecondary">
          {count.toLocaleString()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.md, flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
});
