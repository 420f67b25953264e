import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormTextField } from '../../shared/components/form-text-field';
import type { TextFieldProps } from '../../shared/components/text-field';
import type { Country } from './address';
import type { AddressValues } from './address-values';

type FieldDefinition = Partial<TextFieldProps> & {
  name: Exclude<keyof AddressValues, 'country' | 'isDefault'>;
  /** A field without a rule is hidden. */
  rule: Country['region'] | undefined;
};

function listVisibleFields(country: Country | undefined): FieldDefinition[] {
  const fields: FieldDefinition[] = [
    { name: 'name', rule: { label: 'Recipient’s name', isRequired: true }, autoComplete: 'name' },
    {
      name: 'line1',
      rule: { label: 'Street address', isRequired: true },
      // On Android, React Native maps `address-line1` and `address-line2` to region and town.
      autoComplete: 'street-address',
      textContentType: 'streetAddressLine1',
    },
    {
      name: 'line2',
      rule: { label: 'Flat, unit or building', isRequired: false },
      autoComplete: 'postal-address-extended',
      textContentType: 'streetAddressLine2',
    },
    {
      name: 'city',
      rule: country?.city,
      autoComplete: 'postal-address-locality',
      textContentType: 'addressCity',
    },
    {
      name: 'region',
      rule: country?.region,
      autoComplete: 'postal-address-region',
      textContentType: 'addressState',
    },
    {
      name: 'postcode',
      rule: country?.postcode,
      autoComplete: 'postal-code',
      autoCapitalize: 'characters',
      // The server inserts the separators, which a number pad lacks.
      inputMode: /^[\d -]+$/.test(country?.postcodeExample ?? '') ? 'numeric' : 'text',
    },
  ];
  return fields.filter(({ rule }) => rule);
}

interface AddressFieldsProps {
  form: UseFormReturn<AddressValues>;
  country: Country | undefined;
}

export function AddressFields({ form, country }: AddressFieldsProps): ReactNode {
  return listVisibleFields(country).map(({ rule, ...fieldProps }, index, fields) => {
    const nextField = fields[index + 1];
    return (
      <FormTextField
        key={fieldProps.name}
        control={form.control}
        label={rule?.isRequired ? rule.label : `${rule?.label} (optional)`}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextField && (() => form.setFocus(nextField.name))}
        {...fieldProps}
      />
    );
  });
}
