import { router } from 'expo-router';
import { useState } from 'react';

import type { Address } from '../addresses/address';

export interface AddressSelection {
  addresses: Address[];
  selectedAddress: Address | undefined;
  selectAddress: (addressId: string) => void;
  addAddress: () => void;
}

/** Selects the address that was just added, or else the chosen one, or else the default. */
export function useAddressSelection(addresses: Address[]): AddressSelection {
  const [choice, setChoice] = useState<{ addressId?: string; idsBeforeAdding?: string[] }>({});
  const selectedAddress =
    addresses.find(({ id }) => choice.idsBeforeAdding?.includes(id) === false) ??
    addresses.find(({ id }) => id === choice.addressId) ??
    addresses.find(({ isDefault }) => isDefault);

  function addAddress(): void {
    setChoice({ addressId: selectedAddress?.id, idsBeforeAdding: addresses.map(({ id }) => id) });
    router.navigate('/addresses/new');
  }

  return {
    addresses,
    selectedAddress,
    selectAddress: (addressId) => setChoice({ addressId }),
    addAddress,
  };
}
