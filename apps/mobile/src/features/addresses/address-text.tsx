import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../infrastructure/api/types';
import { Badge } from '../../shared/components/badge';
import { Card } from '../../shared/components/card';
import { Skeleton } from '../../shared/components/skeleton';
import { Text } from '../../shared/components/text';
import { formatAddressLines } from './address';

/** An address that fills the remaining width of a row. */
export function AddressText({
  address,
}: {
  address: Schemas['AddressSnapshot'] & { isDefault?: boolean };
}): ReactNode {
  return (
    <View style={styles.address}>
      <View style={styles.name}>
        <Text variant="bodyStrong">{address.name}</Text>
        {address.isDefault && <Badge label="Default" tone="accent" />}
      </View>
      <Text color="textSecondary" style={styles.lines}>
        {formatAddressLines(address).join('\n')}
      </Text>
    </View>
  );
}

export function AddressSkeleton(): ReactNode {
  return (
    <Card style={{ gap: spacing.sm }}>
      <Skeleton width="40%" height={20} />
      <Skeleton width="65%" height={16} />
      <Skeleton width="55%" height={16} />
      <Skeleton width="45%" height={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1, gap: 2 },
  // Right-to-left lines stay under the name.
  lines: { alignSelf: 'flex-start' },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
