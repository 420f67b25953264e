interface PriceOptions {
  /** Formats a whole amount as $129 instead of $129.00. */
  omitsZeroFraction?: boolean;
}

/** Formats `cents`, an amount in the minor unit of `currency`, in the device's locale. */
export function formatPrice(cents: number, currency: string, options: PriceOptions = {}): string {
  const currencyStyle = { style: 'currency', currency } as const;
  const format = new Intl.NumberFormat(undefined, currencyStyle);
  const amount = cents / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2);
  if (!options.omitsZeroFraction || !Number.isInteger(amount)) return format.format(amount);
  return amount.toLocaleString(undefined, {
    ...currencyStyle,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}
