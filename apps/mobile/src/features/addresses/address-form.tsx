import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ApiError } from '../../infrastructure/api/api-error';
import { Checkbox } from '../../shared/components/checkbox';
import { FormLayout } from '../../shared/components/form-layout';
import { Notice } from '../../shared/components/notice';
import { goBack } from '../../shared/navigation';
import { DraftNotice } from '../editor/draft-notice';
import { useDraftForm } from '../editor/use-draft-form';
import { SubmitButton } from '../requests/submit-button';
import { useSubmit } from '../requests/use-submit';
import type { Address, Country } from './address';
import { AddressFields } from './address-fields';
import { createAddress, updateAddress } from './address-queries';
import {
  clearHiddenFields,
  createAddressSchema,
  createEmptyValues,
  getAddressDraftKey,
  getAddressValues,
  type AddressValues,
} from './address-values';
import { CountryField } from './country-field';
import { CountryPicker } from './country-picker';

export interface CountryPickerState {
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
}

interface AddressFormProps extends CountryPickerState {
  /** Undefined for a new address. */
  address: Address | undefined;
  isFirstAddress: boolean;
  countries: Country[];
}

export function AddressForm({
  address,
  isFirstAddress,
  countries,
  isPickerOpen,
  setIsPickerOpen,
}: AddressFormProps): ReactNode {
  function findCountry(countryCode: string): Country | undefined {
    return countries.find(({ code }) => code === countryCode);
  }

  const navigation = useNavigation();
  const { form, isRestored, discardDraft, markSaved, createOnce } = useDraftForm<AddressValues>(
    getAddressDraftKey(address),
    address ? getAddressValues(address) : createEmptyValues(countries, isFirstAddress),
    (values, ...options) =>
      zodResolver(createAddressSchema(findCountry(values.country)))(values, ...options),
  );
  const countryInput = useController({ control: form.control, name: 'country' });
  const defaultInput = useController({ control: form.control, name: 'isDefault' });
  const country = findCountry(countryInput.field.value);

  const submission = useSubmit(form, async (values) => {
    const body = clearHiddenFields(values, country);
    try {
      if (address) await updateAddress(address.id, body);
      else await createAddress(body, createOnce);
    } catch (error) {
      const isInvalidPostcode =
        error instanceof ApiError && error.fieldErrors.postcode === 'invalid_value';
      if (!isInvalidPostcode || !country?.postcodeExample) throw error;
      const message = `Please check this. It should look like ${country.postcodeExample}.`;
      form.setError('postcode', { message }, { shouldFocus: true });
      return;
    }
    markSaved(values);
    if (navigation.isFocused()) goBack();
  });

  function selectCountry(code: string): void {
    countryInput.field.onChange(code);
    form.clearErrors(['city', 'region', 'postcode']);
    setIsPickerOpen(false);
  }

  if (isPickerOpen) {
    return (
      <CountryPicker
        countries={countries}
        selectedCode={countryInput.field.value}
        onSelect={selectCountry}
      />
    );
  }
  return (
    <FormLayout footer={<SubmitButton label="Save address" submission={submission} />}>
      {isRestored && <DraftNotice onDiscard={discardDraft} />}
      <CountryField
        countryName={country?.name}
        error={countryInput.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <AddressFields form={form} country={country} />
      {address?.isDefault ? (
        <Notice tone="primary" icon="check" message="This is your default address." />
      ) : (
        <Checkbox
          label="Use as my default address"
          isChecked={defaultInput.field.value}
          onChange={defaultInput.field.onChange}
        />
      )}
    </FormLayout>
  );
}
