import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { createTextSchema } from '../../shared/validation';
import type { Address, Country } from './address';

const MAX_LINE_LENGTH = 120;
const MAX_POSTCODE_LENGTH = 20;

const baseSchema = z.object({
  country: z.string().min(1, 'Choose a country.'),
  name: createTextSchema(MAX_LINE_LENGTH, 'Enter the name of the person receiving it.'),
  line1: createTextSchema(MAX_LINE_LENGTH, 'Enter the street address.'),
  line2: createTextSchema(MAX_LINE_LENGTH),
  city: createTextSchema(MAX_LINE_LENGTH),
  region: z.string(),
  postcode: z.string(),
  isDefault: z.boolean(),
});

export type AddressValues = z.infer<typeof baseSchema>;

function createRuleSchema(rule: Country['region'] | undefined, maxLength: number): z.ZodString {
  // A field without a rule is hidden, so it could not show an error.
  if (!rule) return z.string();
  return createTextSchema(
    maxLength,
    rule.isRequired ? `${rule.label} is needed for delivery.` : undefined,
  );
}

export function createAddressSchema(country: Country | undefined): typeof baseSchema {
  return baseSchema.extend({
    city: createRuleSchema(country?.city, MAX_LINE_LENGTH),
    region: createRuleSchema(country?.region, MAX_LINE_LENGTH),
    postcode: createRuleSchema(country?.postcode, MAX_POSTCODE_LENGTH),
  });
}

export function getAddressValues({ id, userId, countryName, ...values }: Address): AddressValues {
  return values;
}

export function createEmptyValues(countries: Country[], isDefault: boolean): AddressValues {
  const { regionCode } = getLocales()[0];
  const country = countries.find(({ code }) => code === regionCode)?.code ?? '';
  return { country, name: '', line1: '', line2: '', city: '', region: '', postcode: '', isDefault };
}

/** Drops what was typed for an earlier country into fields that `country` does not have. */
export function clearHiddenFields(
  values: AddressValues,
  country: Country | undefined,
): AddressValues {
  return {
    ...values,
    region: country?.region ? values.region : '',
    postcode: country?.postcode ? values.postcode : '',
  };
}

export function getAddressDraftKey(address: Address | undefined): string {
  return `address:${address?.id ?? 'new'}`;
}
