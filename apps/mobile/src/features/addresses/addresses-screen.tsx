import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { StackHeader } from '../../shared/components/headers';
import { IconButton } from '../../shared/components/icon-button';
import type { ListRowProps } from '../../shared/components/list-row';
import { MessageState } from '../../shared/components/message-state';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenFooter, ScreenScrollView } from '../../shared/components/screen';
import { Touchable } from '../../shared/components/touchable';
import { confirmAction, showActionSheet } from '../../shared/feedback/feedback';
import { AccountGate } from '../accounts/account-gate';
import { setDraft } from '../editor/draft-store';
import { QueryView } from '../requests/query-view';
import { runAction } from '../requests/run-action';
import { formatAddressLines, type Address } from './address';
import { deleteAddress, updateAddress, useAddresses } from './address-queries';
import { AddressSkeleton, AddressText } from './address-text';
import { getAddressDraftKey } from './address-values';

function openEditor(address: Address): void {
  router.navigate(`/addresses/${address.id}/edit`);
}

async function confirmDeletion(address: Address): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this address?',
    message: 'Orders you have already placed will still go there.',
    quotation: [address.name, ...formatAddressLines(address)].join('\n'),
    confirmLabel: 'Delete address',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteAddress(address.id);
  setDraft(getAddressDraftKey(address), undefined);
}

function showAddressActions(address: Address): void {
  const makeDefault: ListRowProps = {
    label: 'Make default',
    icon: 'check',
    onPress: () => runAction(() => updateAddress(address.id, { isDefault: true })),
  };
  showActionSheet({
    title: address.line1,
    actions: [
      { label: 'Edit', icon: 'edit', onPress: () => openEditor(address) },
      ...(address.isDefault ? [] : [makeDefault]),
      {
        label: 'Delete',
        icon: 'delete',
        isDestructive: true,
        onPress: () => runAction(() => confirmDeletion(address)),
      },
    ],
  });
}

export default function AddressesScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Addresses" />
      <AccountGate allowsUnverified>{() => <AddressList />}</AccountGate>
    </Screen>
  );
}

function AddressList(): ReactNode {
  const query = useAddresses();
  const addButton = (
    <Button label="Add an address" icon="add" onPress={() => router.navigate('/addresses/new')} />
  );
  const skeleton = (
    <>
      <AddressSkeleton />
      <AddressSkeleton />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(addresses) =>
        addresses.length === 0 ? (
          <MessageState
            icon="address"
            title="No saved addresses"
            message="Save one now, and it will be ready when you order a plaque."
          >
            {addButton}
          </MessageState>
        ) : (
          <>
            <ScreenScrollView refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
              {addresses.map((address) => (
                <AddressCard key={address.id} address={address} />
              ))}
            </ScreenScrollView>
            <ScreenFooter>{addButton}</ScreenFooter>
          </>
        )
      }
    </QueryView>
  );
}

function AddressCard({ address }: { address: Address }): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Edits this address"
        onPress={() => openEditor(address)}
        style={styles.address}
      >
        <AddressText address={address} />
      </Touchable>
      <IconButton
        icon="more"
        label={`Options for ${address.line1}`}
        onPress={() => showAddressActions(address)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm },
  address: { flex: 1, flexDirection: 'row' },
});
