import type { Schemas } from '../../infrastructure/api/types';
import { formatPrice } from '../../shared/formatting/prices';

export type Product = Schemas['ProductResponse'];

export function formatProductSize({ widthMm, heightMm }: Product): string {
  return `${widthMm} × ${heightMm} mm`;
}

export function formatProductPrice({ priceCents, currency }: Product): string {
  return formatPrice(priceCents, currency, { omitsZeroFraction: true });
}
