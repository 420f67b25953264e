import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../infrastructure/api/types';
import { Badge } from '../../shared/components/badge';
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
      <Text color="textSecondary">{formatAddressLines(address).join('\n')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
