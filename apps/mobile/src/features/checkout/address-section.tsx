import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { ButtonRow } from '../../shared/components/button-row';
import { ListCard } from '../../shared/components/card';
import { Choice } from '../../shared/components/choice';
import { Icon } from '../../shared/components/icon';
import { ListRow } from '../../shared/components/list-row';
import { formatAddressLines } from '../addresses/address';
import { AddressText } from '../addresses/address-text';
import type { AddressSelection } from './use-address-selection';

export function AddressSection({
  addresses,
  selectedAddress,
  selectAddress,
  addAddress,
}: AddressSelection): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!selectedAddress) {
    return (
      <ListCard>
        <ListRow label="Add a delivery address" icon="address" onPress={addAddress} />
      </ListCard>
    );
  }

  const visibleAddresses = isExpanded ? addresses : [selectedAddress];
  return (
    <View style={styles.group}>
      <View role="radiogroup" aria-label="Delivery address" style={styles.group}>
        {visibleAddresses.map((address) => (
          <Choice
            key={address.id}
            label={[address.name, ...formatAddressLines(address)].join(', ')}
            isSelected={address === selectedAddress}
            onPress={() => selectAddress(address.id)}
            style={styles.choice}
          >
            <AddressText address={address} />
            {address === selectedAddress && <Icon name="check" />}
          </Choice>
        ))}
      </View>
      <ButtonRow>
        <Button
          label="Edit"
          accessibilityLabel="Edit this address"
          icon="edit"
          variant="text"
          onPress={() => router.navigate(`/addresses/${selectedAddress.id}/edit`)}
        />
        {visibleAddresses.length < addresses.length ? (
          <Button
            label="Choose another"
            icon="address"
            variant="text"
            onPress={() => setIsExpanded(true)}
            style={styles.wideButton}
          />
        ) : (
          <Button label="New address" icon="add" variant="text" onPress={addAddress} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  wideButton: { paddingHorizontal: spacing.xs },
  choice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    flexDirection: 'row',
    gap: spacing.md,
  },
});
