import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../shared/components/card';
import { RowsSkeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { MEDIA_KINDS } from '../media/media-item';
import { usePlanLimits } from './plan-queries';

const LABEL_BY_KIND = { photo: 'Photos', video: 'Videos', audio: 'Audio' };

export function LimitsTable(): ReactNode {
  const { data: limits, isPending } = usePlanLimits();
  if (!limits) return isPending && <RowsSkeleton rowCount={3} />;
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" color="textSecondary" style={styles.label}>
          In each memorial
        </Text>
        <Text variant="overline" color="textSecondary" style={styles.value}>
          Free
        </Text>
        <Text variant="overline" color="primary" style={styles.value}>
          Plus
        </Text>
      </View>
      {MEDIA_KINDS.map((kind) => (
        <View
          key={kind}
          accessible
          role="group"
          aria-label={`${LABEL_BY_KIND[kind]} in each memorial: ${limits.free[kind]} free, ${limits.plus[kind]} with Plus`}
          style={styles.row}
        >
          <Text style={styles.label}>{LABEL_BY_KIND[kind]}</Text>
          <Text color="textSecondary" style={styles.value}>
            {limits.free[kind]}
          </Text>
          <Text variant="bodyStrong" color="primary" style={styles.value}>
            {limits.plus[kind]}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  value: { minWidth: '24%', textAlign: 'right' },
});
