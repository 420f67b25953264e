import type { Offer } from '../../infrastructure/billing';
import { formatCount } from '../../shared/formatting/text';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import type { Plan } from './plan-queries';

export function formatOffer({ displayPrice, periodUnit, periodCount }: Offer): string {
  return periodCount === 1
    ? `${displayPrice} a ${periodUnit}`
    : `${displayPrice} every ${formatCount(periodCount, periodUnit)}`;
}

export function formatPeriodEnd({ periodEnd }: Plan): string {
  return periodEnd ? formatTimestampDate(periodEnd) : 'the last day of the paid period';
}
