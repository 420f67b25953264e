import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { Screen } from '../../shared/components/screen';
import { FieldSkeleton } from '../../shared/components/skeleton';
import { useAndroidBack } from '../../shared/hooks/use-android-back';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { QueryView } from '../requests/query-view';
import { AddressForm, type CountryPickerState } from './address-form';
import { useAddresses, useCountries } from './address-queries';

const SKELETON = Array.from({ length: 5 }, (_, index) => <FieldSkeleton key={index} />);

export default function AddressEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useAndroidBack(isPickerOpen, () => setIsPickerOpen(false));
  return (
    <Screen>
      {isPickerOpen ? (
        <StackHeader title="Country" onLeadingPress={() => setIsPickerOpen(false)} />
      ) : (
        <StackHeader title={id ? 'Edit address' : 'New address'} leadingIcon="close" />
      )}
      <AccountGate>
        {() => (
          <AddressEditor
            addressId={id}
            isPickerOpen={isPickerOpen}
            setIsPickerOpen={setIsPickerOpen}
          />
        )}
      </AccountGate>
    </Screen>
  );
}

function AddressEditor({
  addressId,
  ...pickerState
}: CountryPickerState & { addressId: string | undefined }): ReactNode {
  const addressesQuery = useAddresses();
  const countriesQuery = useCountries();
  const address = addressesQuery.data?.find(({ id }) => id === addressId);
  if (addressId && addressesQuery.data && !address) {
    return (
      <MessageState icon="address" title="This address was deleted">
        <Button label="Go back" onPress={goBack} />
      </MessageState>
    );
  }
  return (
    <QueryView query={addressesQuery} skeleton={SKELETON}>
      {(addresses) => (
        <QueryView query={countriesQuery} skeleton={SKELETON}>
          {(countries) => (
            <AddressForm
              address={address}
              isFirstAddress={addresses.length === 0}
              countries={countries}
              {...pickerState}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
