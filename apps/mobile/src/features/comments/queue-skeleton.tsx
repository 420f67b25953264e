import { radii, sizes, spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/card';
import { Skeleton } from '../../shared/components/skeleton';

export function QueueSkeleton(): ReactNode {
  const card = (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={40} height={40} borderRadius={radii.pill} />
        <Skeleton width={120} height={20} />
      </View>
      <Skeleton height={20} />
      <Skeleton width="60%" height={20} />
      <View style={styles.row}>
        <Skeleton flex={1} height={sizes.control} />
        <Skeleton flex={1} height={sizes.control} />
      </View>
    </Card>
  );
  return (
    <>
      <Skeleton width="85%" height={20} marginTop={spacing.sm} marginBottom={spacing.xxl} />
      {card}
      {card}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
