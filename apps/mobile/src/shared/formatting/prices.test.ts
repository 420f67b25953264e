import { formatPrice } from './prices';

test.each([
  [12900, 'USD', {}, '$129.00'],
  [12900, 'USD', { omitsZeroFraction: true }, '$129'],
  [12950, 'USD', { omitsZeroFraction: true }, '$129.50'],
  [900, 'JPY', {}, '¥900'],
])('formats %i %s with options %j as %s', (cents, currency, options, expected) => {
  expect(formatPrice(cents, currency, options).replace(/^[A-Z]+/, '')).toBe(expected);
});
